import { describePeriod } from '../../common/periods.js';
import { exceptionsOf } from '../../common/report.js';
import { dateOf } from '../../common/time.js';
import { wordsFor } from '../../common/words.js';

const COUNTS = ['present', 'absent', 'madeUp', 'excused'];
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
const MEETING_COLUMNS = [
  'date',
  'title',
  ...COUNTS,
  'counted',
  'attended',
  'credited',
  'rateOnTheDay',
  'rateAfter',
];

function headingOf(say, column) {
  const heading = say(`columns.${column}`);
  return column.startsWith('rate') ? say('inPercent', { heading }) : heading;
}

const tableOf = (say, columns, lines) => [
  columns.map(column => headingOf(say, column)),
  ...lines.map(line => columns.map(column => line[column] ?? null)),
];

const shareOf = ({ counted, credited }) => ({
  clubCounted: counted,
  clubCredited: credited,
});

function memberRows(say, report) {
  const exceptionCells = member =>
    exceptionsOf(member).map(exception => [
      exception.reason,
      say(exception.throughout ? 'yes' : 'atSome', exception),
    ]);
  return tableOf(say, MEMBER_COLUMNS, [
    ...report.members.map(member => ({
      ...member,
      exempt: null,
      honorary: null,
      ...Object.fromEntries(exceptionCells(member)),
      perfect: member.perfect ? say('yes') : null,
      ...shareOf(member),
    })),
    { name: say('clubRate'), rate: report.clubRate, ...shareOf(report) },
  ]);
}

const meetingRows = (
  say,
  { meetings, meetingsUnseen: count, clubRate, clubRateOnTheDay },
  { eventName },
) =>
  tableOf(say, MEETING_COLUMNS, [
    ...meetings.map(meeting => ({
      ...meeting,
      date: dateOf(meeting.startsAt),
      title: eventName(meeting),
      rateAfter: meeting.rate,
    })),
    ...(count > 0 ? [{ title: say('unseen', { count }) }] : []),
    { date: say('total'), rateOnTheDay: clubRateOnTheDay, rateAfter: clubRate },
  ]);

/** A cell is blank where the member was not on that meeting's sheet. */
const gridRows = (say, { members, meetings, marks }, nameOf) => [
  [
    headingOf(say, 'name'),
    ...meetings.map(({ startsAt }) => dateOf(startsAt)),
    headingOf(say, 'rate'),
  ],
  ...members.map(({ memberId, name, rate }) => [
    name,
    ...meetings.map(({ id }) => nameOf(marks[memberId]?.[id])),
    rate,
  ]),
];

/** The attendance report as a file's `name` and `sheets`. */
export function reportWorkbook(report, club, language) {
  const words = wordsFor(language);
  const say = (key, values) => words.t(`attendance.report.${key}`, values);
  const markName = mark => (mark ? words.t(`attendance.result.${mark}`) : null);
  const title = `${describePeriod(words, report)} ${club.name}`;
  const sheet = (key, rows) => ({ name: say(key), title, rows });
  return {
    name: say('fileName', { from: report.from, to: report.to }),
    sheets: [
      sheet('views.members', memberRows(say, report)),
      sheet('views.meetings', meetingRows(say, report, words.format)),
      sheet('byMeeting', gridRows(say, report, markName)),
    ],
  };
}
