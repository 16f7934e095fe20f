/** These fields of `values`, with null for any that it lacks. */
export const pick = (values, names) =>
  Object.fromEntries(names.map(name => [name, values[name] ?? null]));
