import { startServer } from '../start.js';
import { readSettings } from './settings.js';

try {
  const { stop } = await startServer(readSettings());
  // npm passes a signal on, so the same one may come twice.
  await new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await stop();
} catch (error) {
  process.stderr.write(
    `Tsudoi could not run.\n${error.message || error.code}\n`,
  );
  process.exit(1);
}
