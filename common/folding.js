import { toHiragana } from 'wanakana';

// Normalising sorts a run of accents in quadratic time, so a megabyte of them would
// stop the server for minutes. No language needs more than Unicode's bound of 30.
const ENDLESS_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

/** What was typed, whatever its case, spacing or character width. */
export const foldTyped = text =>
  text
    .replace(ENDLESS_MARKS, '$1')
    .normalize('NFKC')
    .replace(/\s/g, '')
    .toLowerCase();

/** A name as it is searched and sorted: accents and kana script don't count. */
export const foldName = text =>
  toHiragana(foldTyped(text.replace(/['’‘ʼ`´＇\s]/g, '')), {
    passRomaji: true,
    convertLongVowelMark: false,
  })
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

export const phoneDigits = text => foldTyped(text).replace(/\D/g, '');
