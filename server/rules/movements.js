import { attends, follows, hasDays } from '../../common/membership.js';
import { isWithin } from '../../common/periods.js';

// A spell in the club's count is from an `entry` to an `exit`, each a `date` and any
// `reason`. Every figure of a month is read off those two dates, so the figures add up.

function entryOf(period, earlier) {
  const last = earlier.at(-1);
  const date = period.from;
  if (last && follows(last, period)) return { date, reason: last.kind };
  return { date, reason: earlier.some(attends) ? 'rejoined' : null };
}

function exitOf(period, next) {
  if (period.to === null) return null;
  // Dated by its own day, a change of kind on the 1st leaves the month before as it was.
  if (next && follows(period, next))
    return { date: next.from, reason: next.kind };
  return { date: period.to, reason: period.endUnknown ? 'undated' : null };
}

function spellsOf({ periods, ...person }) {
  const real = periods.filter(period => hasDays(period) || period.endUnknown);
  return real.flatMap((period, i) =>
    period.kind === 'member' && hasDays(period)
      ? {
          person,
          entry: entryOf(period, real.slice(0, i)),
          exit: exitOf(period, real.slice(i + 1).find(hasDays)),
        }
      : [],
  );
}

/** Whether the leaving date that nobody gave could change this month's figures. */
const isInDoubt = ({ kind, endUnknown, from, to, goneBy }, month) =>
  kind === 'member' &&
  endUnknown &&
  from <= month.to &&
  to <= month.to &&
  (goneBy === null || goneBy > month.from);

/** How the number of members moved in a month, from everyone's `periods`. */
export function movementsIn(month, people) {
  const spells = people.flatMap(spellsOf);
  const countWhen = isPast =>
    spells.filter(
      ({ entry, exit }) => isPast(entry.date) && !(exit && isPast(exit.date)),
    ).length;
  const listAt = end =>
    spells
      .filter(spell => spell[end] && isWithin(month, spell[end].date))
      .map(spell => ({ ...spell.person, ...spell[end] }))
      // Two periods as a member, with no day between them, are one.
      .filter(({ reason }) => reason !== 'member')
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(one => (one.reason === 'undated' ? { ...one, date: null } : one));

  return {
    membersAtStart: countWhen(date => date < month.from),
    joined: listAt('entry'),
    left: listAt('exit'),
    membersAtEnd: countWhen(date => date <= month.to),
    undatedLeavers: people
      .filter(({ periods }) => periods.some(one => isInDoubt(one, month)))
      .map(({ periods, ...person }) => person),
  };
}
