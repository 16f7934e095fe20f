import { Asset } from 'expo-asset';
import bold from '../../assets/fonts/trimmed/TsudoiSans-Bold.woff2';
import regular from '../../assets/fonts/trimmed/TsudoiSans-Regular.woff2';
import wholeBold from '../../assets/fonts/TsudoiSans-Bold.ttf';
import wholeRegular from '../../assets/fonts/TsudoiSans-Regular.ttf';
import { ranges } from '../../constants/fontRanges.js';
import { FONT_FAMILY } from '../../constants/theme.js';

const inCss = range => `U+${range.map(code => code.toString(16)).join('-')}`;

// expo-font knows no weights in a browser, and Japanese text needs a real one to be bold.
function addFace(file, weight, characters) {
  const face = new FontFace(
    FONT_FAMILY,
    `url("${Asset.fromModule(file).uri}")`,
    {
      weight,
      unicodeRange: characters.map(inCss).join(),
      display: 'swap',
    },
  );
  document.fonts.add(face);
  return face;
}

// Now, while the script runs and the line is idle. If that fails, the system's face stands in.
Promise.allSettled([
  addFace(regular, 400, ranges.everyday).load(),
  addFace(bold, 700, ranges.everyday).load(),
]);
addFace(wholeRegular, 400, ranges.rare);
addFace(wholeBold, 700, ranges.rare);
