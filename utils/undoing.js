import { describeRateChanges } from './membership.js';

// What a preview says will happen, as a list of sentences.

const present = lines => lines.filter(Boolean);

export const describeRun = ({ t, format }, { meetings }) =>
  present([
    meetings.length > 1 &&
      t('undoing.run', {
        from: format.fullDay(meetings[0].before.startsAt),
        to: format.fullDay(meetings.at(-1).before.startsAt),
      }),
  ]);

const DOUBLES_NAMED = 3;

export function describeRestoring({ t, format }, { meetings }) {
  const each = meetings.map(({ before, effects }) => ({
    ...effects,
    day: format.day(before.startsAt),
  }));
  const times = present(each.map(({ invitesAt }) => invitesAt));
  const doubled = each.flatMap(({ doubles, day }) =>
    doubles.map(title => t('undoing.restore.doubled', { title, day })),
  );
  return present([
    t('undoing.restore.stands'),
    times.length > 0 &&
      t('undoing.restore.invitesAt', {
        count: times.length,
        time: format.dayTime(times[0]),
      }),
    ...each.map(
      ({ deadlinePassed, day }) =>
        deadlinePassed && t('undoing.restore.deadlinePassed', { day }),
    ),
    ...doubled.slice(0, DOUBLES_NAMED),
    doubled.length > DOUBLES_NAMED &&
      t('series.andMore', { count: doubled.length - DOUBLES_NAMED }),
  ]);
}

export const describeDeleting = ({ t }, { meetings }) =>
  present([
    t('undoing.delete.leaves', { count: meetings.length }),
    ...['replies', 'records', 'documents', 'polls'].map(tie => {
      const count = meetings.reduce(
        (sum, { effects }) => sum + effects[tie],
        0,
      );
      return count > 0 && t(`undoing.delete.${tie}`, { count });
    }),
  ]);

export const describeReopening = (words, event, { makeups, years }) => [
  words.t('undoing.reopen.sheetStays'),
  ...(event.countsForAttendance
    ? present([
        words.t('undoing.reopen.leavesRates'),
        makeups > 0 && words.t('undoing.reopen.makeups', { count: makeups }),
        ...describeRateChanges(words, years),
      ])
    : []),
  ...(event.countsAsMakeup
    ? [words.t('counting.takenBack'), ...describeRateChanges(words, years)]
    : []),
];

export function describeSettling(words, double, { meetings, years }) {
  const { t, format } = words;
  const entry = ({ visitedClub: club, status }) =>
    t('makeups.double.entry', { club, status: t(`makeups.status.${status}`) });
  const uncovered = meetings.map(({ startsAt }) =>
    t('makeups.double.uncovers', { day: format.date(startsAt) }),
  );
  return [
    t('makeups.double.entries', {
      day: format.date(double.date),
      first: entry(double.original),
      second: entry(double),
    }),
    t('makeups.double.rejectsSecond'),
    ...(uncovered.length > 0 ? uncovered : [t('makeups.double.noRateChange')]),
    ...describeRateChanges(words, years),
  ];
}
