import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '../../common/Refusal.js';
import { tooLarge } from '../rules/book/limits.js';
import { tooHeavy } from '../rules/roster/limits.js';

// A large workbook takes seconds to write, and a few kilobytes of one can describe
// billions of cells. So each gets a process of its own, which may run out of time
// or memory while the server goes on answering.

async function run(call, { heapMegabytes, seconds, exhausted }) {
  const child = fork(new URL('./workbookWorker.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`, '--optimize-for-size'],
    timeout: seconds * 1000,
    serialization: 'advanced',
    stdio: 'ignore',
  });
  let answer;
  child.once('message', message => {
    answer = message;
  });
  child.send(call);
  const [code, signal] = await once(child, 'close');

  if (!answer) {
    throw signal && exhausted
      ? exhausted()
      : new Error(`${call.name} ended with ${signal ?? code}`);
  }
  const { result, refusal, error } = answer;
  if (error) throw refusal ? new Refusal(refusal.code, refusal.values) : error;
  return result;
}

let turn = Promise.resolve();

/** A module's function, called in such a process. Calls take turns, to bound memory. */
const inChild =
  (module, name, bounds) =>
  (...args) => {
    const running = turn.then(() => run({ module, name, args }, bounds));
    turn = Promise.allSettled([running]).then(() => {});
    return running;
  };

export const readRosterInChild = inChild('./rosterFile.js', 'readRosterFile', {
  heapMegabytes: 192,
  seconds: 30,
  exhausted: tooHeavy,
});

export const readBookInChild = inChild('./bookFile.js', 'readBookFile', {
  heapMegabytes: 512,
  seconds: 60,
  exhausted: tooLarge,
});

export const writeXlsxInChild = inChild('./writeXlsx.js', 'writeXlsx', {
  heapMegabytes: 1024,
  seconds: 120,
});
