const LATIN = /^[A-Za-zÀ-ɏ]/;
const ASIDE = /(\S)\s*[(（].*$/u;

/** "Aiko Mori" is AM, whatever follows in brackets; 架空 太郎 is 架. */
export function initialsOf(name) {
  const [first, ...rest] = name
    .replace(ASIDE, '$1')
    .split(/\s+/)
    .map(([letter]) => letter);
  return (LATIN.test(name) ? first + (rest.at(-1) ?? '') : first).toUpperCase();
}
