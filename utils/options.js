/** Choices for `values`, each labelled by its message under `key`. */
export const optionsOf = (t, key, values) =>
  values.map(value => ({ value, label: t(`${key}.${value}`) }));
