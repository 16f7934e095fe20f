import { follows, returnsIn, standingOf } from '../../common/membership.js';
import { Refusal } from '../../common/Refusal.js';
import { shiftDate } from '../../common/time.js';

const problem = (field, name) =>
  Refusal.ofFields({ [field]: { code: `membership.${name}` } });

const laterOf = (date, other) => (date > other ? date : other);

const upTo = (periods, lastDay) =>
  periods
    .filter(({ from }) => from <= lastDay)
    .map(period =>
      period.to === null || period.to > lastDay
        ? { ...period, to: lastDay }
        : period,
    );

/** From this day on, they are of this kind. */
function becoming(periods, kind, from) {
  const earlier = upTo(periods, shiftDate(from, -1));
  const last = earlier.at(-1);
  return last?.kind === kind && follows(last, { from })
    ? earlier.with(-1, { ...last, to: null })
    : [...earlier, { kind, from, to: null }];
}

function joining(periods, joinedOn) {
  const [firstReturn] = returnsIn(periods);
  const [first, ...rest] = periods.filter(
    ({ to, endUnknown }) => to === null || endUnknown || to >= joinedOn,
  );
  if (!first || first === firstReturn || joinedOn >= firstReturn?.from)
    throw problem('joinedOn', 'joinsAfterLeaving');
  return [{ ...first, from: joinedOn }, ...rest];
}

function leaving(periods, given, today) {
  const { kind, joinedOn, rejoinedOn } = standingOf(periods);
  if (given > today) throw problem('leftOn', 'leavesInFuture');
  if (given < (rejoinedOn ?? joinedOn) && given < today)
    throw problem('leftOn', 'leavesBeforeJoining');

  const to = given ?? today;
  // Someone who withdraws before their first day keeps it, in a period of no days.
  if (to < joinedOn) return [{ kind, from: joinedOn, to }];
  const kept = upTo(periods, to);
  return to < rejoinedOn
    ? kept
    : kept.with(-1, { ...kept.at(-1), to, endUnknown: false });
}

function rejoining(periods, kind, given, today) {
  const { from, to } = periods.at(-1);
  if (given < laterOf(from, to) && given < today)
    throw problem('rejoinedOn', 'rejoinsBeforeLeaving');
  return becoming(periods, kind, laterOf(given ?? today, from));
}

function movingReturn(periods, rejoinedOn, today) {
  const lastReturn = returnsIn(periods).at(-1);
  if (!lastReturn) throw problem('rejoinedOn', 'neverLeft');
  if (rejoinedOn > lastReturn.to)
    throw problem('rejoinedOn', 'joinsAfterLeaving');
  const at = periods.indexOf(lastReturn);
  const moved = rejoining(
    periods.slice(0, at),
    lastReturn.kind,
    rejoinedOn,
    today,
  );
  return [
    ...moved.with(-1, { ...moved.at(-1), to: lastReturn.to }),
    ...periods.slice(at + 1),
  ];
}

/**
 * A person's periods after any of `active`, `kind`, `joinedOn`, `leftOn` and
 * `rejoinedOn` are set. A value that is so already, or blank, changes nothing.
 */
export function changedPeriods(before, changes, today) {
  const was = standingOf(before);
  const {
    active = was.active,
    kind,
    joinedOn,
    leftOn,
    rejoinedOn,
  } = Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) => value !== null && value !== was[field],
    ),
  );
  if (active && leftOn) throw problem('leftOn', 'hasNotLeft');
  if (kind && !active && !was.active) throw problem('kind', 'kindOfFormer');

  let periods = before;
  if (active && !was.active)
    periods = rejoining(periods, kind ?? was.kind, rejoinedOn, today);
  else if (rejoinedOn) periods = movingReturn(periods, rejoinedOn, today);
  // Opened first, so that both ends of a past membership can move at once.
  if (leftOn) periods = periods.with(-1, { ...periods.at(-1), to: null });
  if (joinedOn) periods = joining(periods, joinedOn);
  if (kind && was.active)
    periods = becoming(periods, kind, laterOf(today, periods.at(-1).from));
  return !active && (was.active || leftOn)
    ? leaving(periods, leftOn, today)
    : periods;
}

/** With no join date, they join today, or on the day that they left. */
export function firstPeriods(facts, today) {
  const { kind = 'member', active = true, leftOn = null, joinedOn } = facts;
  const from = joinedOn ?? leftOn ?? today;
  return changedPeriods([{ kind, from, to: null }], { active, leftOn }, today);
}
