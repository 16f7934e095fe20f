import { excerpt, isJapanese } from './cells.js';

/** Family name first in Japanese, and last otherwise. */
export function joinName({ family, given, middle, suffix }) {
  const parts = isJapanese(`${family}${given}`)
    ? [family, middle, given]
    : [given, middle, family, suffix];
  return parts.filter(Boolean).join(' ');
}

// "君" ends some given names too, so it goes only when it stands apart.
const HONORIFIC = /(?<=.{3})( ?(様|さん|殿)| (君|氏|先生))$/u;

export const withoutHonorific = name => name.replace(HONORIFIC, '');

const SAMPLE_NAMES = 8;

/** The first names that would look different in another encoding, for a person to judge. */
export const encodingSample = names =>
  [...new Set(names.filter(name => /\P{ASCII}/u.test(name)))]
    .slice(0, SAMPLE_NAMES)
    .map(excerpt);
