/** The entry of a message that was sent by hand, if it went to anyone. */
export const sentTo = (count, { about, ...entry }) =>
  count > 0 ? [{ ...entry, about: { ...about, count } }] : [];
