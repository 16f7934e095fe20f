import { fork } from 'node:child_process';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';

// A few kilobytes of xlsx can describe billions of cells. So a file is read by a
// process of its own, which may run out of time or memory while the server goes on.
const READER = new URL('./rosterReader.js', import.meta.url);
const CONFINED = {
  execArgv: ['--max-old-space-size=192', '--max-semi-space-size=4'],
  timeout: 30_000,
  serialization: 'advanced',
  stdio: 'ignore',
};

const readApart = request =>
  new Promise((resolve, reject) => {
    fork(READER, CONFINED)
      .on('message', ({ roster, refusal }) =>
        refusal
          ? reject(new Refusal(refusal.code, refusal.values))
          : resolve(roster),
      )
      .on('close', (code, signal) =>
        reject(
          signal
            ? new Refusal('rosterTooHeavy', {
                max: limits.rosterRows.toLocaleString('en'),
              })
            : new Error(`The roster reader ended with code ${code}`),
        ),
      )
      .on('error', reject)
      .send(request);
  });

let previous = Promise.resolve();

/** What `readRoster` makes of a file. Files take turns, so that memory stays bounded. */
export function readRosterFile(bytes, options) {
  const reading = previous.then(() => readApart({ bytes, options }));
  previous = Promise.allSettled([reading]).then(() => {});
  return reading;
}
