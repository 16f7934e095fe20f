import { once } from 'node:events';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { writeWorker } from '../../build/worker.js';
import { createApp } from '../../server/http/app.js';

/** Copies a build as its next release, in which no script has its old name. */
async function writeNextRelease(appDir, folder) {
  const filter = path => !/\.(br|gz)$/.test(path);
  await cp(appDir, folder, { recursive: true, filter });
  const renamed = text => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');
  for (const name of await readdir(folder, { recursive: true })) {
    if (/^(index\.html|_expo.*\.js)$/.test(name)) {
      const content = await readFile(join(folder, name), 'utf8');
      await rm(join(folder, name));
      await writeFile(join(folder, renamed(name)), renamed(content));
    }
  }
  await writeWorker(folder);
}

/** Another address for a test's server, at which it can fail, stop or be upgraded. */
export async function openFrontDoor({ parts }) {
  let answer = createApp(parts);
  const listener = createServer((req, res) => answer(req, res));
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    /** As a proxy does while the server behind it is down. */
    answer502() {
      answer = (req, res) => res.writeHead(502).end('Bad Gateway');
    },
    async release(appDir) {
      await writeNextRelease(parts.appDir, appDir);
      answer = createApp({ ...parts, appDir });
    },
    stop: () => listener.close().closeAllConnections(),
  };
}
