import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// Browsers take Brotli only over HTTPS.
const encoders = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes the compressed copies that the server sends. */
export async function compress(folder) {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names
      .filter(name => /\.(html|js|ttf|ico)$/.test(name))
      .map(name => join(folder, name))
      .flatMap(path =>
        Object.entries(encoders).map(async ([ending, encode]) =>
          writeFile(`${path}.${ending}`, await encode(await readFile(path))),
        ),
      ),
  );
}
