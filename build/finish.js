import { compress } from './compress.js';
import { writeManifest } from './manifest.js';
import { finishPage } from './page.js';
import { writeWorker } from './worker.js';

// `node build/finish.js dist` completes what `expo export` wrote there.
const [folder] = process.argv.slice(2);

await finishPage(folder);
await writeManifest(folder);
await writeWorker(folder);
// Last, since each copy must match its file.
await compress(folder);
