import { excerpt, isJapanese } from './cells.js';

/** Family name first in Japanese, and last otherwise. */
export function joinName({ family, given, middle, suffix }) {
  const parts = isJapanese(`${family}${given}`)
    ? [family, middle, given]
    : [given, middle, family, suffix];
  return parts.filter(Boolean).join(' ');
}

const SAMPLE_NAMES = 8;

/** The first names that would look different in another encoding, for a person to judge. */
export const encodingSample = names =>
  [...new Set(names.filter(name => /\P{ASCII}/u.test(name)))]
    .slice(0, SAMPLE_NAMES)
    .map(excerpt);
