import { Asset } from 'expo-asset';
import bold from '../../assets/fonts/TsudoiSans-Bold.ttf';
import regular from '../../assets/fonts/TsudoiSans-Regular.ttf';
import { FONT_FAMILY } from '../../constants/theme.js';

// expo-font knows no weights in a browser, and Japanese text needs a real one to be bold.
Object.entries({ 400: regular, 700: bold }).forEach(([weight, file]) =>
  document.fonts.add(
    new FontFace(FONT_FAMILY, `url("${Asset.fromModule(file).uri}")`, {
      weight,
      display: 'swap',
    }),
  ),
);

function Root({ children }) {
  return <main className="flex min-w-0 flex-1 flex-col">{children}</main>;
}

export default Root;
