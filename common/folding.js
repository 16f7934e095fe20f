import { toHiragana } from 'wanakana';

/** What was typed, whatever its case, spacing or character width. */
export const foldTyped = text =>
  text.normalize('NFKC').replace(/\s/g, '').toLowerCase();

/** A name as it is searched and sorted: accents and kana script don't count. */
export const foldName = text =>
  toHiragana(foldTyped(text.replace(/['’‘ʼ`´＇]/g, '')), {
    passRomaji: true,
    convertLongVowelMark: false,
  })
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

export const phoneDigits = text => foldTyped(text).replace(/\D/g, '');
