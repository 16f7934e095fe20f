import { attends } from '../../../common/membership.js';
import { groupBy } from '../groups.js';
import { newMember, withPeriods } from '../members.js';
import { joinUp } from '../periodCorrection.js';

const IGNORING = { value: 'ignore', code: 'book.choices.ignoreMarks' };

const dateOf = cell => cell?.day.date;
const written = cells => cells.filter(({ mark }) => mark);

const holds = ({ from, to }, date) =>
  from <= date && (to === null || date <= to);

const isMemberOn = (periods, date) =>
  periods.some(period => holds(period, date) && attends(period));

/** The ways to take in `cells` that lie just before the period `next`, as choices with their `change`. */
function movesFor(cells, periods, next, today) {
  const [earlier, later] = [periods[next - 1], periods[next]];
  const marked = written(cells);
  const last = dateOf(marked.at(-1) ?? cells.at(-1));
  const move = (value, date, at, change) => ({
    choice: {
      value,
      date,
      code: `book.choices.${value}On`,
      forAll: `book.choices.${value}`,
    },
    at,
    change,
  });
  const start = (value, from) =>
    move(value, from, next, {
      from,
      ...(later.to !== null && later.to < last && { to: last }),
    });

  // A start that is still ahead would bring invitations with it, so it is not moved here.
  const canStart = later && attends(later) && later.from <= today;
  return [
    earlier && attends(earlier) && move('leaves', last, next - 1, { to: last }),
    canStart && marked.length > 0 && start('joins', dateOf(marked[0])),
    canStart &&
      !earlier &&
      !cells[0].mark &&
      start('joinsWithBook', dateOf(cells[0])),
  ].filter(Boolean);
}

/** A member's periods, once each stretch of marks outside them has been asked about. */
function askedPeriods(
  member,
  cells,
  { meaningOf, isRecorded, nameOf, today },
  ask,
) {
  const { id, periods } = member;
  const outside = cells.filter(
    cell => !isMemberOn(periods, dateOf(cell)) && !isRecorded(id, dateOf(cell)),
  );
  // In a book of absences, someone who never missed has no mark at all.
  const cameAlways =
    outside.length === cells.length && meaningOf('') === 'present';
  const stretches = groupBy(outside, cell =>
    periods.some(period => holds(period, dateOf(cell)))
      ? 'staff'
      : periods.filter(({ from }) => from <= dateOf(cell)).length,
  );

  let revised = periods;
  stretches.forEach((own, next) => {
    const [first] = cameAlways ? own : written(own);
    if (!first) return;
    const isStaff = next === 'staff' || !periods.some(attends);
    const moves = isStaff ? [] : movesFor(own, periods, next, today);
    const when = next === 0 ? 'beforeJoining' : 'afterLeaving';
    const answer = ask({
      key: `membership:${id}:${next}`,
      line: first.line,
      detail: first.sheet,
      code: `book.doubts.${isStaff ? 'staff' : when}`,
      name: nameOf(member),
      date: next === 0 && !isStaff ? periods[0].from : dateOf(first),
      choices: [...moves.map(({ choice }) => choice), IGNORING],
    });
    const move = moves.find(({ choice }) => choice.value === answer);
    if (move)
      revised = revised.with(move.at, { ...revised[move.at], ...move.change });
  });
  return revised === periods ? periods : revised.reduce(joinUp, []);
}

function formerMember({ name }, cells, today) {
  const span = written(cells).length > 0 ? written(cells) : cells;
  const [joinedOn, leftOn] = [span[0], span.at(-1)].map(dateOf);
  return newMember({ name, active: false, joinedOn, leftOn }, today);
}

/**
 * Holds `cells`, which are in order of date, against each person's membership. Gives the
 * roster's `changes`, each person's id, and the cells that count. A blank on a day
 * when someone was no member says nothing.
 */
export function fitMemberships(cells, facts, ask) {
  const changes = [];
  const ids = new Map();
  const counted = [];
  groupBy(cells, ({ person }) => person.member ?? person).forEach(
    (own, who) => {
      const before = own[0].person.member;
      const after = before
        ? withPeriods(before, askedPeriods(before, own, facts, ask))
        : formerMember(who, own, facts.today);
      if (after.periods !== before?.periods) changes.push({ before, after });
      ids.set(who, after.id);
      counted.push(
        own.filter(
          cell =>
            isMemberOn(after.periods, dateOf(cell)) ||
            (cell.mark && facts.isRecorded(after.id, dateOf(cell))),
        ),
      );
    },
  );
  return {
    changes,
    // Emptied, or `idOf` would keep every cell alive.
    counted: counted.splice(0).flat(),
    idOf: person => ids.get(person.member ?? person),
  };
}
