import { reasonFor } from '../failures.js';
import { startServer } from '../start.js';
import { readSettings } from './settings.js';

// npm passes a signal on, so the same one may come twice.
const signalled = new Promise(resolve => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

try {
  const { stop } = await startServer(readSettings());
  await signalled;
  await stop();
  // A peer that has gone silent never closes its end, and Node would wait for it.
  process.exit(0);
} catch (error) {
  process.stderr.write(`Tsudoi could not run.\n${reasonFor(error)}\n`);
  process.exit(1);
}
