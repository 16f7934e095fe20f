const LATIN = /^[A-Za-zÀ-ɏ]/;

/** "Aiko Mori" is AM; 架空 太郎 is 架. */
export function initialsOf(name) {
  const [first, ...rest] = name.split(/\s+/).map(([letter]) => letter);
  return (LATIN.test(name) ? first + (rest.at(-1) ?? '') : first).toUpperCase();
}
