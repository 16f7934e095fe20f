import { mkdir, readFile, writeFile } from 'node:fs/promises';
// eslint-disable-next-line import/no-extraneous-dependencies -- No release build runs this.
import subsetFont from 'subset-font';
import { ranges } from '../constants/fontRanges.js';
import { iconFont, iconsInUse } from './icons.js';

// `npm run fonts` writes assets/fonts/trimmed/, which is committed.

const inFonts = name => new URL(`../assets/fonts/${name}`, import.meta.url);

async function trim(whole, name, codes, targetFormat) {
  const font = await subsetFont(whole, String.fromCodePoint(...codes), {
    targetFormat,
    keepFeatures: ['kern'],
    noHinting: true,
  });
  await writeFile(inFonts(`trimmed/${name}`), font);
}

await mkdir(inFonts('trimmed'), { recursive: true });

const icons = iconsInUse();
await trim(iconFont(), 'icons.ttf', Object.values(icons), 'sfnt');
await writeFile(
  inFonts('trimmed/icons.json'),
  `${JSON.stringify(icons, null, 2)}\n`,
);

const everyday = ranges.everyday.flatMap(([from, to]) =>
  Array.from({ length: to - from + 1 }, (_, i) => from + i),
);
for (const face of ['TsudoiSans-Regular', 'TsudoiSans-Bold'])
  await trim(
    await readFile(inFonts(`${face}.ttf`)),
    `${face}.woff2`,
    everyday,
    'woff2',
  );
