const nativewind = require('nativewind/preset');
const { theme } = require('./constants/theme.js');

module.exports = {
  content: [
    `${__dirname}/App.jsx`,
    `${__dirname}/{navigation,screens,components,platform}/**/*.{js,jsx}`,
  ],
  presets: [nativewind],
  darkMode: 'class',
  theme,
};
