import { combine } from '../../common/edits.js';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/accept.js';
import { bytesIn } from '../../common/bytes.js';

function refuseOversized(schema, stored, changes) {
  const names = Object.keys(changes).filter(
    name =>
      typeof changes[name] === 'string' &&
      bytesIn(changes[name]) > limits.textBytes,
  );
  if (names.length > 0) accept(schema.pick(names), changes, { stored });
}

/**
 * The changes that an edit makes to a thing as it is `stored`, which the caller
 * has locked. Refuses if someone else has changed a field since the sender saw it.
 */
export function settleEdit(schema, stored, { was = {}, ...changes }) {
  const outcomes = Object.keys(was)
    .filter(name => changes[name] !== undefined && name in stored)
    .map(name => ({
      name,
      ...combine(schema.fields[name], {
        was: was[name],
        mine: changes[name],
        theirs: stored[name],
      }),
    }));

  const clashes = outcomes.filter(({ clash }) => clash);
  if (clashes.length > 0) {
    throw Object.assign(new Refusal('editedMeanwhile'), {
      current: Object.fromEntries(
        clashes.map(({ name }) => [name, stored[name]]),
      ),
    });
  }

  const combined = Object.fromEntries(
    outcomes.map(({ name, mine }) => [name, mine]),
  );
  // Two lists that were each within a limit may pass it together.
  const lists = Object.keys(combined).filter(name =>
    Array.isArray(combined[name]),
  );
  accept(schema.pick(lists), combined);
  refuseOversized(schema, stored, changes);
  return { ...changes, ...combined };
}
