import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_PATH } from '../common/addresses.js';

const STYLE_LINKS =
  /<link rel="preload"[^>]* as="style">\s*<link rel="stylesheet" href="(.+?)">/g;

/** Moves the styles into the page, where they cannot hold up its first paint. */
export async function finishPage(folder) {
  const read = path => readFileSync(join(folder, path), 'utf8');
  const page = read('index.html').replace(
    STYLE_LINKS,
    (_, href) => `<style>${read(href.slice(APP_PATH.length))}</style>`,
  );
  await writeFile(join(folder, 'index.html'), page);
}
