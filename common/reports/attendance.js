import { markSigns, marksReader } from '../marks.js';
import { describePeriod } from '../periods.js';
import { hasRows, rateCell } from './description.js';
import { exceptionsOf } from './exceptions.js';
import {
  dayCell,
  gapNotes,
  headingOf,
  linesOf,
  meetingCells,
  tableOf,
  unclosedSection,
} from './parts.js';

const COUNTS = ['present', 'absent', 'madeUp', 'excused'];
const SHARE = ['counted', 'attended', 'credited', 'rateOnTheDay', 'rateAfter'];
const MEMBER_COLUMNS = [
  'name',
  'kana',
  ...COUNTS,
  'rate',
  'exempt',
  'perfect',
  'honorary',
  'clubCounted',
  'clubCredited',
];

const say = ({ t }, key, values) => t(`attendance.report.${key}`, values);

const shareOf = ({ counted, credited }) => ({
  clubCounted: counted,
  clubCredited: credited,
});

const pooledRates = (words, { clubRate, clubRateOnTheDay }) => ({
  rateOnTheDay: rateCell(words, clubRateOnTheDay),
  rateAfter: rateCell(words, clubRate),
});

/** All of a report's records as a book totals them, where each has one mark. */
export function markTotals({ members }) {
  const [present, absent, madeUp, excused] = COUNTS.map(count =>
    members.reduce((sum, member) => sum + member[count], 0),
  );
  const totals = { present, madeUp, notMadeUp: absent - madeUp, excused };
  return Object.fromEntries(
    Object.entries(totals).map(([mark, value]) => [
      mark,
      { text: value.toLocaleString('en'), value },
    ]),
  );
}

const summary = (words, report) => ({
  key: 'summary',
  title: say(words, 'summary'),
  rows: linesOf(words, {
    meetingsHeld: report.meetingsHeld,
    clubRate: rateCell(words, report.clubRate),
    clubRateOnTheDay: rateCell(words, report.clubRateOnTheDay),
    ...markTotals(report),
  }),
});

const byMonth = (words, { months }) => ({
  key: 'months',
  title: say(words, 'byMonth'),
  ...tableOf(
    words,
    ['month', 'meetingsHeld', ...SHARE],
    months.map(month => ({
      ...month,
      month: {
        text: words.format.month(`${month.month}-01`),
        value: month.month,
      },
      ...pooledRates(words, month),
    })),
  ),
});

function byMember(words, report) {
  const exceptionCells = member =>
    exceptionsOf(member).map(exception => [
      exception.reason,
      say(words, exception.throughout ? 'yes' : 'atSome', exception),
    ]);
  const members = report.members.map(member => ({
    ...member,
    rate: rateCell(words, member.rate),
    exempt: null,
    honorary: null,
    ...Object.fromEntries(exceptionCells(member)),
    perfect: member.perfect ? say(words, 'yes') : null,
    ...shareOf(member),
  }));
  const club = {
    name: say(words, 'columns.clubRate'),
    rate: rateCell(words, report.clubRate),
    ...shareOf(report),
  };
  return {
    key: 'members',
    title: say(words, 'views.members'),
    ...tableOf(words, MEMBER_COLUMNS, members, [club]),
  };
}

function byMeeting(words, report) {
  const { meetings, meetingsUnseen: count } = report;
  return {
    key: 'meetings',
    title: say(words, 'views.meetings'),
    ...tableOf(
      words,
      ['date', 'title', ...COUNTS, ...SHARE],
      [
        ...meetings.map(meeting => meetingCells(words, meeting)),
        ...(count > 0 ? [{ title: say(words, 'unseen', { count }) }] : []),
      ],
      [{ date: say(words, 'total'), ...pooledRates(words, report) }],
    ),
  };
}

/** Those with perfect attendance, the longest run first. */
export const perfectAmong = members =>
  members
    .filter(member => member.perfect)
    .sort((a, b) => b.perfectYears - a.perfectYears);

function perfect(words, report) {
  const members = perfectAmong(report.members);
  const years = members.some(member => member.perfectYears)
    ? ['perfectYears']
    : [];
  return {
    key: 'perfect',
    title: say(words, 'views.perfect'),
    ...tableOf(words, ['name', 'present', 'madeUp', ...years], members),
  };
}

const drifting = (words, report) => ({
  key: 'drifting',
  title: say(words, 'views.drifting'),
  ...tableOf(
    words,
    ['name', 'absentSince', 'absencesRunning'],
    report.drifting.map(member => ({
      ...member,
      absentSince: dayCell(words, member.absentSince),
    })),
  ),
});

/** A cell is blank where the member was not on that meeting's sheet. */
function grid(words, { members, meetings, marks }) {
  const names = new Map(
    Object.keys(markSigns).map(mark => [
      mark,
      words.t(`attendance.result.${mark}`),
    ]),
  );
  const marksOf = marksReader(marks, meetings);
  return {
    key: 'grid',
    title: say(words, 'byMeeting'),
    headings: [
      headingOf(words, 'name'),
      ...meetings.map(({ startsAt }) => dayCell(words, startsAt)),
      headingOf(words, 'rate'),
    ],
    rows: members.map(({ memberId, name, rate }) => [
      name,
      ...marksOf(memberId).map(mark => names.get(mark) ?? null),
      rateCell(words, rate),
    ]),
  };
}

/** @returns {import('./description.js').Description} */
export const describeAttendance = (words, club, report) => ({
  title: say(words, 'title'),
  club: club.name,
  period: describePeriod(words, report),
  fileName: say(words, 'fileName', report),
  notes: gapNotes(words, report),
  sections: [
    ...[summary, unclosedSection, byMonth]
      .map(of => of(words, report))
      .filter(hasRows),
    byMember(words, report),
    byMeeting(words, report),
    ...[perfect, drifting].map(of => of(words, report)).filter(hasRows),
    ...(report.marks ? [grid(words, report)] : []),
  ],
});

/** @returns {import('./description.js').Description} */
export function describeBookFile(words, club, report) {
  const { t } = words;
  const rates = [...report.meetings.map(({ rate }) => rate), report.clubRate];
  const totals = [
    [t('attendance.book.club'), ...rates.map(rate => rateCell(words, rate))],
  ];
  return {
    title: t('attendance.book.title'),
    club: club.name,
    period: describePeriod(words, report),
    fileName: t('attendance.book.fileName', report),
    notes: gapNotes(words, report),
    sections: [
      summary(words, report),
      unclosedSection(words, report),
      { ...grid(words, report), totals },
    ],
  };
}
