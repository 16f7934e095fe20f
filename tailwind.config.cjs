const nativewind = require('nativewind/preset');
const { theme } = require('./constants/theme.js');

module.exports = {
  content: [
    `${__dirname}/App.jsx`,
    `${__dirname}/{navigation,screens,components,platform}/**/*.{js,jsx}`,
  ],
  presets: [nativewind],
  darkMode: 'class',
  // Rules for `*` slow every change of style, and react-native-web has its own reset.
  corePlugins: { preflight: false },
  future: { hoverOnlyWhenSupported: true },
  experimental: { optimizeUniversalDefaults: true },
  theme,
};
