// Normalising sorts a run of accents in quadratic time, so a megabyte of them would
// stop the server for minutes. No language needs more than Unicode's bound of 30.
const ENDLESS_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

export const foldWidth = text =>
  text.replace(ENDLESS_MARKS, '$1').normalize('NFKC');

/** What was typed, whatever its case, spacing or character width. */
export const foldTyped = text =>
  foldWidth(text).replace(/\s/g, '').toLowerCase();

export const phoneDigits = text => foldTyped(text).replace(/\D/g, '');
