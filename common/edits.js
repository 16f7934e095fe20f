import equal from 'fast-deep-equal';
import { mixed } from 'yup';
import { record } from './schemas/fields.js';

// How two people's edits of one thing combine. The form and the server both go by
// this, with each `field` taken from the thing's schema.

const mapFields = (schema, map) =>
  Object.fromEntries(
    Object.entries(schema.fields).map(([name, field]) => [name, map(field)]),
  );

/** A list or an object where the `field` takes none is emptied, since it could be vast. */
function pruned(field, value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return field.innerType
      ? value.map(one => pruned(field.innerType, one))
      : [];
  return Object.fromEntries(
    Object.entries(field.fields ? value : {}).map(([name, one]) => [
      name,
      pruned(field.fields[name], one),
    ]),
  );
}

/**
 * An edit's schema, which may also say what each field `was` when its sender saw
 * it. That is tidied but never judged: a stored value may break a newer rule.
 */
export const withWas = schema =>
  schema.shape({
    was: record(
      mapFields(schema, field =>
        mixed()
          .nullable()
          .transform((value, _, __, { context }) =>
            pruned(field, field.cast(value, { assert: false, context })),
          ),
      ),
    ).default(undefined),
  });

/** A value in the one form that a typed, a sent and a stored one share. */
export function plain(field, value) {
  const tidied = field ? field.cast(value ?? null, { assert: false }) : value;
  const comparedBy = field?.meta()?.comparedBy;
  return comparedBy && typeof tidied === 'string'
    ? comparedBy(tidied)
    : (tidied ?? null);
}

const keyOf = field => field?.meta()?.uniqueBy;

const byKey = (field, items) =>
  new Map(items.map(item => [item && keyOf(field)(item), item]));

const areLists = (field, values) => keyOf(field) && values.every(Array.isArray);

/** The order of a list's items makes no difference, at any depth. */
export function isSame(field, one, other) {
  if (one === other) return true;
  if (field?.fields && one && other) {
    return Object.entries(field.fields).every(([name, inner]) =>
      isSame(inner, one[name], other[name]),
    );
  }
  if (!areLists(field, [one, other]))
    return equal(plain(field, one), plain(field, other));

  const others = byKey(field, other);
  return (
    one.length === other.length &&
    [...byKey(field, one)].every(
      ([key, item]) =>
        others.has(key) && isSame(field.innerType, item, others.get(key)),
    )
  );
}

/**
 * Combines two edits of what a field `was`, a list item by item. Where they
 * `clash`, the outcome differs by whose stands: `mine` or `theirs`.
 */
export function combine(field, { was, mine, theirs }) {
  const agreed = value => ({ mine: value, theirs: value, clash: false });
  if (isSame(field, theirs, was) || isSame(field, theirs, mine))
    return agreed(mine);
  if (isSame(field, mine, was)) return agreed(theirs);
  if (!areLists(field, [was, mine, theirs]))
    return { mine, theirs, clash: true };

  const [old, my, their] = [was, mine, theirs].map(list => byKey(field, list));
  const items = [...new Set([...their.keys(), ...my.keys()])].map(key =>
    combine(field.innerType, {
      was: old.get(key),
      mine: my.get(key),
      theirs: their.get(key),
    }),
  );
  const kept = side =>
    items.map(item => item[side]).filter(item => item !== undefined);
  return {
    mine: kept('mine'),
    theirs: kept('theirs'),
    clash: items.some(({ clash }) => clash),
  };
}
