// The reader's font is not known, so these are Arial's, rounded up. In ems.
const WIDTHS = [
  [/[ijl'’]/, 0.24],
  [/[ !(),./:;I[\]frt-]/, 0.32],
  [/[\da-ln-vx-z]/, 0.56],
  [/[A-LN-VX-Z]/, 0.74],
];

const emsOf = character =>
  WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1;

/** About how long a line is, in type of this size. */
export const lengthOf = (text, font) =>
  [...text].reduce((sum, character) => sum + emsOf(character) * font, 0);
