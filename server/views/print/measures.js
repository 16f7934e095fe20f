import { lengthOf } from '../../../common/textLengths.js';

/** In CSS pixels. The page is what A4 and Letter both have within their margins. */
export const sizes = {
  pageWidth: 700,
  pageHeight: 935,
  font: 13,
  smallFont: 11,
  line: 16,
  cellSide: 3,
  cellTop: 2,
  rule: 1,
  heading: 32,
  caption: 28,
};

// A line can end after a space, and between Japanese characters.
const WORDS = /[\u2e80-\uff60]|[^ \u2e80-\uff60]+ ?| /gu;

/** The size of plain type that is as wide as this size in bold. */
export const inBold = font => font * 1.06;

const wordsOf = line => line.match(WORDS) ?? [];

export const sum = numbers => numbers.reduce((all, one) => all + one, 0);

export const most = numbers =>
  numbers.reduce((best, one) => Math.max(best, one), 0);

export const widthOf = (text, font) =>
  most(text.split('\n').map(line => lengthOf(line, font)));

export const widestWordOf = (text, font) =>
  most(wordsOf(text).map(word => widthOf(word.trim(), font)));

function wrappedLines(line, width, font) {
  let [lines, used] = [1, 0];
  wordsOf(line).forEach(word => {
    const length = lengthOf(word, font);
    if (used > 0 && used + lengthOf(word.trimEnd(), font) > width)
      [lines, used] = [lines + 1, 0];
    const broken = Math.max(
      0,
      Math.ceil(lengthOf(word.trimEnd(), font) / width) - 1,
    );
    lines += broken;
    used += length - broken * width;
  });
  return lines;
}

/** How high a text stands when it is wrapped to a width. */
export const heightOf = (text, width, font) =>
  sizes.line *
  sum(text.split('\n').map(line => wrappedLines(line, width, font)));
