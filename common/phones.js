import { foldWidth } from './folding.js';

// A phone field is free text. It may hold labels, an extension and several numbers.

const DIGITS = String.raw`\d+(?:(?:\.| ?- ?)\d+)*`;
const GROUP = new RegExp(
  String.raw`\+?\( ?\+?${DIGITS} ?\)|(?:\+ ?)?${DIGITS}`,
  'g',
);
const DASHES = /[‐‑–—―−ー]/g;

// How many digits a number has at least, without its area code and with it.
const LOCAL = 6;
const WHOLE = 10;

export const withPlainDashes = text => text.replace(DASHES, '-');

const digitsOf = text => text.replace(/\D/g, '');
const lengthOf = text => digitsOf(text).length;

/** Whether a group of digits, after a `gap` and with the `rest` to come, is no part of `number`. */
function standsApart({ number, gap, group, rest, isFirst }) {
  if (/[^ .-]/.test(gap) || group.includes('+')) return true;
  if (group.startsWith('(')) return lengthOf(number) >= LOCAL;
  const endsInOne = lengthOf(number.split(' ').pop()) > LOCAL;
  if (lengthOf(number) >= WHOLE)
    return endsInOne || lengthOf(/^[\d ().-]*/.exec(rest)[0]) > LOCAL;
  if (/^\(?(\+|00)/.test(number)) return false;
  return endsInOne
    ? lengthOf(group) > LOCAL
    : !isFirst && lengthOf(group) >= WHOLE;
}

/** Where each number starts and ends. What is too short to be one is an extension. */
function spansIn(text) {
  const spans = [];
  [...text.matchAll(GROUP)].forEach(({ 0: group, index }) => {
    const last = spans[spans.length - 1];
    const end = index + group.length;
    const continues =
      last &&
      !standsApart({
        number: text.slice(last.start, last.end),
        gap: text.slice(last.end, index),
        group,
        rest: text.slice(index),
        isFirst: spans.length === 1,
      });
    if (continues) last.end = end;
    else spans.push({ start: index, end });
  });
  const long = spans.filter(
    ({ start, end }) => lengthOf(text.slice(start, end)) >= LOCAL,
  );
  return long.length > 0 ? long : spans.slice(0, 1);
}

/**
 * Each `number` in a phone field as it is written, its `digits`, and its `text` with
 * any label and extension.
 */
export function phoneNumbersOf(field) {
  const written = foldWidth(field ?? '');
  const plain = withPlainDashes(written);
  const spans = spansIn(plain);
  const labelsLead = /^[^\d\s(+]|^\([^\d\s+]/.test(plain);
  const cuts = spans.map(({ start }, i) => {
    if (i === 0) return 0;
    const between = plain.slice(spans[i - 1].end, start).trimEnd();
    const label = labelsLead ? between.split(/[\d\s/,、;]/).pop() : '';
    return plain.lastIndexOf(label, start);
  });

  return spans.map(({ start, end }, i) => {
    const number = plain.slice(start, end);
    return {
      number,
      // The (0) of +44 (0)20 is not dialled.
      digits: digitsOf(number.replace(/^(\+.*)\(0\)/, '$1')),
      text: written
        .slice(cuts[i], cuts[i + 1])
        .replace(/[\s/,、;・]{1,5}$/, ''),
    };
  });
}
