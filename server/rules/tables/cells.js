const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const PLACEHOLDER =
  /^([-‐–—―ー−?.*/×]+|#?n\/a|na|none|null|nil|unknown|tb[acd]|なし|無し?|不明|未定|未登録|0+([-/]0+){2})$/i;

export const isJapanese = text =>
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text);

/** One spelling of width, accents and spaces. Kanji are left alone: 塚 has two forms. */
export const tidy = cell =>
  cell
    .replace(INVISIBLE, '')
    .replace(/[\uff01-\uff9f]+/g, run => run.normalize('NFKC'))
    .replace(/\P{sc=Han}+/gu, run => run.normalize('NFC'))
    .replace(/[^\S\n]+/g, ' ')
    .trim();

export const oneLine = text => text.replace(/\s+/g, ' ');

/** Enough of a cell to know it by, in a preview or a problem. */
export const excerpt = text => oneLine(text.slice(0, 80)).toWellFormed();

/** Some programs write 12 as 12.0. */
export const asWhole = text => text.replace(/^(\d+)[.,]00?$/, '$1');

/** What people write for "nothing here". */
export const isPlaceholder = cell => PLACEHOLDER.test(cell);

export const isDitto = cell => ['〃', '同上'].includes(cell);

/** What is left of text that was read in the wrong encoding. */
export const isGarbled = text => /[\ufffdƒˆ˜‰‹‚]|(?!\n)\p{Cc}/u.test(text);

export const mostly = (values, test) =>
  values.filter(test).length * 2 > values.length;
