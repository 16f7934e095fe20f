import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const packaged = file =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`,
    ),
  );

export const iconFont = () => packaged('Fonts/Ionicons.ttf');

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
  const everyIcon = JSON.parse(packaged('glyphmaps/Ionicons.json'));
  return Object.fromEntries(
    Object.entries(everyIcon).filter(([name]) => texts.has(name)),
  );
}
