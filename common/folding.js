import { toHiragana } from 'wanakana';
import { inUsualForms } from './variants.js';

// Normalising sorts a run of accents in quadratic time, so a megabyte of them would
// stop the server for minutes. No language needs more than Unicode's bound of 30.
const ENDLESS_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

// Accents, the selectors of a character's shape, and marks of no width.
const ORNAMENTS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|[\u200b-\u200f]/gu;

export const foldWidth = text =>
  text.replace(ENDLESS_MARKS, '$1').normalize('NFKC');

/** What was typed, whatever its case, spacing or character width. */
export const foldTyped = text =>
  foldWidth(text).replace(/\s/g, '').toLowerCase();

/** Nor do accents, kana script or a character's form count. For people, see `names.js`. */
export const foldName = text =>
  inUsualForms(
    toHiragana(foldTyped(text.replace(/['’‘ʼ`´＇\s]/g, '')), {
      passRomaji: true,
      convertLongVowelMark: false,
    })
      .normalize('NFD')
      .replace(ORNAMENTS, '')
      .normalize('NFC'),
  );

export const phoneDigits = text => foldTyped(text).replace(/\D/g, '');
