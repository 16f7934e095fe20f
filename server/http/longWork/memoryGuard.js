import { writeSync } from 'node:fs';
import { workerData as most } from 'node:worker_threads';

// A heap's limit leaves out buffers, and a busy thread cannot watch itself.

const PIPE_TO_SERVER = 3;

setInterval(() => {
  const megabytes = process.memoryUsage.rss() / 2 ** 20;
  if (megabytes > most) process.kill(process.pid, 'SIGKILL');
  writeSync(PIPE_TO_SERVER, `${megabytes}\n`);
}, 10);
