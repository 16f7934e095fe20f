import { workerData as megabytes } from 'node:worker_threads';

// A heap's limit leaves out buffers, and a busy thread cannot watch itself.

setInterval(() => {
  if (process.memoryUsage.rss() > megabytes * 2 ** 20)
    process.kill(process.pid, 'SIGKILL');
}, 10);
