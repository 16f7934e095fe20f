import { palette } from '../common/palette.js';

export const FONT_FAMILY = 'Tsudoi Sans';

const rem = px => `${px / 16}rem`;
const type = (size, lineHeight) => [rem(size), rem(lineHeight)];

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 28, 32, 36,
  40, 48, 64,
];

export const widths = {
  wideFrom: 1000,
  sideBar: 240,
  column: 680,
  desk: 1400,
  margin: 12,
  wideMargin: 20,
};

/** Tailwind's theme. Text follows the reader's size; spacing stays, to leave it room. */
export const theme = {
  colors: { ...palette, transparent: 'transparent' },
  fontSize: {
    tab: type(13, 16),
    caption: type(15, 20),
    body: type(17, 24),
    lead: type(19, 26),
    title: type(24, 31),
    figure: type(32, 38),
    display: type(48, 54),
  },
  spacing: Object.fromEntries(STEPS.map(step => [step, `${step * 4}px`])),
  extend: {
    fontFamily: { sans: [FONT_FAMILY, 'system-ui', 'sans-serif'] },
    borderRadius: { control: '14px', card: '20px' },
    maxWidth: {
      dialog: '440px',
      wideDialog: '56rem',
      column: `${widths.column}px`,
    },
    // In rem, so that things side by side stack when the text is large.
    flexBasis: { tile: rem(70), half: rem(120), label: rem(136) },
  },
};
