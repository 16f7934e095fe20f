import { expectationOf } from '../../../common/expectation.js';
import { describeOrder, describeParts } from '../../../common/mealWords.js';
import { valueOf } from '../../../common/questions.js';
import { sum } from './measures.js';

const ROOM_FOR_VISITORS = 6;

const box = ticked => ({ text: ticked ? '✓' : '', look: 'box' });

const replyCell = (t, person) => ({
  text: t(`attendance.door.state.${expectationOf(person)}`),
  look: person.expected ? 'plain' : 'quiet',
});

function answerCell(t, question, { answers }) {
  const given = answers ? valueOf(question, answers) : '';
  return given === undefined
    ? { text: t('paper.door.notGiven'), look: 'quiet' }
    : { text: given, look: 'plain' };
}

function countLines(t, { people, visitors }, meals) {
  const members = people.filter(({ expected }) => expected);
  const assumed = members.filter(({ answer }) => !answer).length;
  const parts = {
    members: members.length,
    guests: sum(people.map(({ guests }) => guests)),
    visitors: visitors.length,
  };
  const line = (label, ...facts) => [
    t(label),
    facts.filter(Boolean).join(t('paper.between')),
  ];
  return [
    line(
      'attendance.door.state.expected',
      describeParts(t, parts),
      assumed > 0 && t('meals.assumed', { count: assumed }),
    ),
    meals &&
      line(
        'meals.title',
        t(
          meals.extra > 0 ? 'paper.door.mealsWithExtra' : 'paper.door.meals',
          meals,
        ),
        describeOrder(t, meals),
      ),
  ].filter(Boolean);
}

const totalLine = (t, { kind, label, choices, total }) => [
  label,
  (kind === 'number'
    ? [{ label: t('questions.total'), count: total }]
    : choices
  )
    .map(choice =>
      t('paper.door.total', { label: choice.label, total: choice.count }),
    )
    .join(t('paper.between')),
];

/** It lies open at the door, so it has no comments. `meals` are for a reader of the tally. */
export function describeDoorList({ t, format }, club, door, meals) {
  const { event, people, visitors, questions } = door;
  return {
    title: t('paper.door.title'),
    club: club.name,
    period: [format.fullDayTime(event.startsAt), format.eventName(event)].join(
      t('paper.between'),
    ),
    notes: event.status === 'held' ? [t('attendance.door.heading.held')] : [],
    sections: [
      {
        key: 'counts',
        rows: [
          ...countLines(t, door, meals),
          ...questions.map(question => totalLine(t, question)),
        ],
      },
      {
        key: 'people',
        headings: [
          t('spreadsheets.replyHeadings.arrived'),
          t('members.name'),
          t('members.kana'),
          t('spreadsheets.replyHeadings.answer'),
          t('spreadsheets.replyHeadings.guests'),
          ...questions.map(({ label }) => label),
        ],
        rows: people.map(person => [
          box(person.arrived),
          person.name,
          person.kana,
          replyCell(t, person),
          { text: person.guests || '', look: 'figure' },
          ...questions.map(question => answerCell(t, question, person)),
        ]),
      },
      {
        key: 'visitors',
        title: t('attendance.visitors.title'),
        headings: [
          t('members.name'),
          t('paper.homeClub'),
          t('attendance.visitors.paid'),
        ],
        widths: [310, 310, 80],
        rows: visitors.map(({ name, club: from, paid }) => [
          name,
          from,
          box(paid),
        ]),
        blankRows: ROOM_FOR_VISITORS,
      },
    ],
  };
}
