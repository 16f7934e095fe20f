import { combine, isSame, plain } from '../common/edits.js';
import { pick } from '../common/pick.js';

const tidied = (schema, values) => schema.cast(values, { assert: false });

export function changedNames(schema, before, after) {
  const [one, other] = [before, after].map(values => tidied(schema, values));
  return Object.keys(schema.fields).filter(
    name => !isSame(schema.fields[name], one[name], other[name]),
  );
}

/** What was changed since `seen`, with what it `was`. The `always` go regardless. */
export function editOf(schema, seen, values, always) {
  const changed = changedNames(schema, seen, values).filter(
    name => !always.includes(name),
  );
  return {
    ...pick(tidied(schema, values), [...changed, ...always]),
    was: pick(tidied(schema, seen), changed),
  };
}

/**
 * A form brought up to a `fresh` read. A field that both have changed stays as it
 * was seen, so that saving it brings up the choice.
 */
export function catchUp(schema, { seen, values }, fresh) {
  const next = { seen: { ...fresh }, values: { ...values } };
  Object.keys({ ...seen, ...fresh }).forEach(name => {
    const { mine, clash } = combine(schema.fields[name], {
      was: seen[name],
      mine: values[name],
      theirs: fresh[name],
    });
    if (clash) next.seen[name] = seen[name];
    else next.values[name] = mine;
  });
  return next;
}

/** For each field that the server says is `current`ly otherwise, the two outcomes. */
export const clashesOf = (schema, { seen, values }, current) =>
  Object.entries(current).map(([name, value]) => {
    const field = schema.fields[name];
    const stored = plain(field, value);
    const edits = { was: seen[name], mine: values[name], theirs: stored };
    return { name, stored, ...combine(field, edits) };
  });

/** A form's mutation. One that began without an `id` gets it with a correction. */
export const createOrEdit =
  (knownId, create, edit) =>
  ({ id = knownId, ...fields }) =>
    id ? edit(id, fields) : create(fields);
