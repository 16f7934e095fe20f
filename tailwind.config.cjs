const nativewind = require('nativewind/preset');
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

module.exports = {
  content: [
    `${__dirname}/App.jsx`,
    `${__dirname}/{navigation,screens,components,platform}/**/*.{js,jsx}`,
  ],
  presets: [nativewind],
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNIVERSAL.map(name => [name, false])),
  future: { hoverOnlyWhenSupported: true },
  theme,
};
