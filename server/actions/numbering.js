import { isAfter } from '../../common/time.js';
import {
  findLastNumbered,
  lockCount,
  saveOrdinals,
} from '../queries/numbering.js';
import { may } from '../rights.js';
import {
  takesPlace,
  withAdded,
  withMoves,
  withNumber,
  withStatus,
} from '../rules/numbering.js';

// Call each of these before the change that it answers is written. None sends a message.
// What they have `renumbered` is a list of `{id, before, after}`.

/** Saves what `recount` makes of the meetings in an event's count. */
async function keepCount(db, member, { event, recount, ...reach }, now) {
  const meetings = (await lockCount(db, event, reach)).map(meeting => ({
    ...meeting,
    managed: may(member, 'events.manage', meeting),
  }));
  const counted = new Map(recount(meetings).map(one => [one.id, one]));
  const changed = meetings
    .map(was => ({ ...was, ...counted.get(was.id), was }))
    .filter(({ ordinal, was }) => ordinal !== was.ordinal);
  if (changed.length > 0) await saveOrdinals(db, changed, now);

  const renumbered = changed
    .filter(one => takesPlace(one) && takesPlace(one.was))
    .map(({ id, was, ordinal }) => ({
      id,
      before: was.ordinal,
      after: ordinal,
    }));
  return { counted, renumbered };
}

/** The `number` that an event would take, and the `last` meeting that it follows. */
export async function readNextNumber(db, member, event, now) {
  const last = await findLastNumbered(db, member, event, now);
  return { number: last && last.number + 1, last };
}

/** New `events` with their numbers, which count from the first one's. */
export async function numberNew(db, member, drafts, now) {
  const [event] = drafts;
  const { number } =
    !event.number && event.takesNextNumber
      ? await readNextNumber(db, member, event, now)
      : event;
  if (!number) return { events: drafts, renumbered: [] };

  const recount = meetings => withAdded(meetings, drafts, number);
  const plan = { event, from: event.startsAt, recount };
  const { counted, renumbered } = await keepCount(db, member, plan, now);
  const events = drafts.map(draft => ({
    ...draft,
    number: counted.get(draft.id).ordinal,
  }));
  return { events, renumbered };
}

export async function renumberForStatus(db, member, events, status, now) {
  const [event] = events;
  if (!event) return [];
  const ids = events.map(({ id }) => id);
  const recount = meetings => withStatus(meetings, ids, status);
  const plan = { event, from: event.startsAt, recount };
  return (await keepCount(db, member, plan, now)).renumbered;
}

/** Follows the moves among `edits`, and any `number` that the first of them is given. */
export async function renumberForEdits(db, member, edits, wish, now) {
  const [first] = edits;
  const { number = first.before.number } = wish;
  const corrects = number !== first.before.number;
  const moves = edits.some(
    ({ before, after }) => before.number && before.startsAt !== after.startsAt,
  );
  if (!corrects && !moves) return [];

  const afters = edits.map(({ after }) => after);
  const ids = afters.map(({ id }) => id);
  const plan = {
    event: corrects && number ? first.after : first.before,
    from: edits
      .flatMap(({ before, after }) => [before.startsAt, after.startsAt])
      .reduce((earliest, time) => (isAfter(earliest, time) ? time : earliest)),
    withUnnumbered: corrects,
    recount(meetings) {
      const moved = withMoves(meetings, afters);
      return corrects ? [...moved, ...withNumber(moved, ids, wish)] : moved;
    },
  };
  return (await keepCount(db, member, plan, now)).renumbered;
}

/** `edits` as a preview wants them: each with its new number, and the first with all of them. */
export const withRenumbered = (edits, renumbered) =>
  edits.map((edit, i) => {
    const own = renumbered.find(({ id }) => id === edit.after.id);
    return {
      ...edit,
      ...(own && { after: { ...edit.after, number: own.after } }),
      ...(i === 0 && { renumbered }),
    };
  });
