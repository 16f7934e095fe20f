import { dateOf } from '../../../common/time.js';
import { groupBy } from '../groups.js';
import { asker } from '../tables/doubts.js';
import { askMeanings, gatherDays, marksOn, whyLeftOut } from './days.js';
import { limitBook } from './limits.js';
import { isRegular, meetingsOn } from './meetings.js';
import { fitMemberships } from './membership.js';
import { matchPeople } from './people.js';
import { planRecords } from './records.js';

/** What the club's events say about a date. */
function calendarOf({ events, today }) {
  const byDate = groupBy(events, ({ startsAt }) => dateOf(startsAt));
  const eventsOn = date => byDate.get(date) ?? [];
  return {
    eventsOn,
    isRecorded: (memberId, date) =>
      eventsOn(date).some(({ results }) => results.has(memberId)),
    isAhead: ({ date }) =>
      date > today || eventsOn(date).find(isRegular)?.started === false,
  };
}

/** These days with their `marks` by member and their `meeting`, or else `why` they have none. */
function settleDays(days, facts, ask) {
  const whys = new Map(days.map(day => [day, whyLeftOut(day, facts, ask)]));
  const cells = days.flatMap(day =>
    whys.get(day)
      ? []
      : day.cells.filter(
          ({ person, mark }) =>
            (person.member || person.isNew) && facts.meaningOf(mark) !== 'none',
        ),
  );
  const { changes, counted, idOf } = fitMemberships(cells, facts, ask);
  const cellsOf = groupBy(counted, ({ day }) => day);
  const marked = days.map(day => ({
    ...day,
    why: whys.get(day),
    marks: marksOn(cellsOf.get(day) ?? [], { ...facts, idOf }, ask),
  }));

  const meetings = new Map(
    [
      ...groupBy(
        marked.filter(({ marks }) => marks.size > 0),
        ({ date }) => date,
      ),
    ].flatMap(([date, own]) => [
      ...meetingsOn(own, { ...facts, events: facts.eventsOn(date) }, ask),
    ]),
  );
  return {
    changes,
    idOf,
    // Their cells are done with, and would hold much memory.
    days: marked.map(day => ({
      ...day,
      cells: undefined,
      meeting: meetings.get(day),
    })),
  };
}

/**
 * What importing a book would do to a club, of which this much is `known`: its `roster`,
 * the `events` of the book's dates and its approved `makeups`. It stands only once there
 * are no `problems`, and all `doubts` are answered.
 */
export function planBook({ tables, isOwnGrid, ...book }, known, answers) {
  const { ask, doubts } = asker(answers);
  const { people, skipped } = matchPeople(tables, known, { ask, answers });
  const gathered = gatherDays(tables, people);
  const { meaningOf, problems } = askMeanings(gathered, known.today, ask);
  const { days, changes, idOf } = settleDays(
    // Handed over, so that their cells can be freed.
    gathered.splice(0).filter(({ date }) => date),
    { ...known, ...calendarOf(known), meaningOf, isOwnGrid },
    ask,
  );
  const held = days.filter(({ meeting }) => meeting);
  const records = planRecords(held, known.makeups, known.club);
  // The stored records are done with too.
  for (const day of held) day.meeting = { ...day.meeting, results: undefined };
  limitBook({ makeups: records.makeups.added.length });

  if (tables.length > 0 && people.length === 0)
    problems.push({
      line: tables[0].columns[0].line,
      code: 'book.problems.nobody',
    });
  return {
    ...records,
    days,
    changes,
    skipped,
    people: people.map(person => ({
      ...person,
      memberId: person.member?.id ?? idOf(person),
    })),
    meetings: held.map(({ meeting }) => meeting),
    problems: [...book.problems, ...problems],
    doubts: [...book.doubts, ...doubts()],
  };
}

/** How much a plan changes. If these are all 0, the club has the whole book already. */
export const countsOf = ({
  meetings,
  records,
  replaced,
  makeups,
  changes,
}) => ({
  meetingsAdded: meetings.filter(({ isNew }) => isNew).length,
  meetingsClosed: meetings.filter(({ status }) => status === 'scheduled')
    .length,
  recordsAdded: records.filter(({ stored }) => !stored).length,
  recordsReplaced: replaced.length,
  makeupsAdded: makeups.added.length,
  peopleAdded: changes.filter(({ before }) => !before).length,
  datesMoved: changes.filter(({ before }) => before).length,
});

/** From a plan's first meeting to its last. */
export const periodOf = ({ days }) => ({
  from: days.find(({ meeting }) => meeting)?.date,
  to: days.findLast(({ meeting }) => meeting)?.date,
});
