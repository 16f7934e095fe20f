import { isJapanese } from './cells.js';

/** Family name first in Japanese, and last otherwise. */
export function joinName({ family, given, middle, suffix }) {
  const parts = isJapanese(`${family}${given}`)
    ? [family, middle, given]
    : [given, middle, family, suffix];
  return parts.filter(Boolean).join(' ');
}
