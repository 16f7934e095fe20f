import { compress } from './compress.js';
import { finishPage } from './page.js';

// `node build/finish.js dist` completes what `expo export` wrote there.
const [folder] = process.argv.slice(2);

await finishPage(folder);
// Last, since each copy must match its file.
await compress(folder);
