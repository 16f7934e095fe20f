const nativewind = require('nativewind/preset');
const { fontScale } = require('nativewind/theme');
const { theme } = require('./constants/theme.js');

// These write rules for `*`, which slow every change of style. For a transform or a filter,
// use an arbitrary property, such as `[transform:rotate(45deg)]`.
const UNIVERSAL = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

const onPhone = ['android', 'ios'].includes(process.env.NATIVEWIND_OS);

// A phone's rem does not grow with the reader's text, as a browser's does.
const basis = size => ({
  flexBasis:
    onPhone && size.endsWith('rem') ? fontScale(parseFloat(size) * 16) : size,
});

const growingBases = ({ matchUtilities, theme: valuesOf }) =>
  matchUtilities({ basis }, { values: valuesOf('flexBasis') });

module.exports = {
  content: [
    `${__dirname}/App.jsx`,
    `${__dirname}/{navigation,screens,components,platform}/**/*.{js,jsx}`,
  ],
  presets: [nativewind],
  darkMode: 'class',
  corePlugins: Object.fromEntries(
    [...UNIVERSAL, 'flexBasis'].map(name => [name, false]),
  ),
  plugins: [growingBases],
  future: { hoverOnlyWhenSupported: true },
  theme,
};
