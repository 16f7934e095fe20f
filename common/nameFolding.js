import { toHiragana } from 'wanakana';
import { foldTyped } from './folding.js';
import { inUsualForms } from './variants.js';

// Accents, the selectors of a character's shape, and marks of no width.
const ORNAMENTS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|[\u200b-\u200f]/gu;

/** As `foldTyped`, and whatever its accents, kana script or character forms. For people, see `names.js`. */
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
