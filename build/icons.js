import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const everyIcon = require(`${VENDOR}/glyphmaps/Ionicons.json`);

export const IONICONS = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);

function textsIn(folder) {
  const base = new URL(`../${folder}/`, import.meta.url);
  return readdirSync(base, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => readFileSync(new URL(file, base), 'utf8'))
    .flatMap(source => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
}

/** The code point of each of the Ionicons whose name is in the app's source. */
export function iconsInUse() {
  const texts = new Set([
    ...['screens', 'components', 'hooks', 'utils'].flatMap(textsIn),
    // The tabs and the side bar add this ending themselves.
    ...textsIn('navigation').flatMap(text => [text, `${text}-outline`]),
  ]);
  return Object.fromEntries(
    Object.entries(everyIcon).filter(([name]) => texts.has(name)),
  );
}
