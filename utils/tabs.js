import { lengthOf } from '../common/textLengths.js';

const USUAL_SIZE = 13;
const GAP = 10;

/**
 * Labels grow with the reader's text as far as they all fit on one line. The tabs'
 * `shares` are equal until a label needs more, and then follow the labels.
 */
export function fitTabs(labels, width, textScale) {
  const ems = labels.map(label => lengthOf(label, 1));
  const room = width - GAP * labels.length;
  const fontSize = Math.min(
    USUAL_SIZE * textScale,
    room / ems.reduce((all, one) => all + one),
  );
  const needs = ems.map(length => length * fontSize + GAP);
  const areEqual = Math.max(...needs) * labels.length <= width;
  return { fontSize, shares: needs.map(need => (areEqual ? 1 : need)) };
}
