import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_PATH } from '../common/addresses.js';
import { writeOpening } from './opening.js';

const STYLE_LINKS =
  /<link rel="preload"[^>]* as="style">\s*<link rel="stylesheet" href="(.+?)">/g;

/** Adds the opening script, and moves the styles to where they cannot hold up the first paint. */
export async function finishPage(folder) {
  const read = path => readFileSync(join(folder, path), 'utf8');
  const opening = await writeOpening(folder);
  const page = read('index.html')
    .replace('<script ', `<script defer src="${opening}"></script>$&`)
    .replace(
      STYLE_LINKS,
      (_, href) => `<style>${read(href.slice(APP_PATH.length))}</style>`,
    );
  await writeFile(join(folder, 'index.html'), page);
}
