import { setTimeout as sleep } from 'node:timers/promises';

export const PUSH_TIMEOUT_MS = 5000;

async function giveUp() {
  await sleep(PUSH_TIMEOUT_MS, null, { ref: false });
  throw new Error('The push sender did not answer');
}

/** The sender is the operator's own, so it is not trusted to answer. */
export const pushInTime = async (sender, push) =>
  Promise.race([sender.send(push), giveUp()]);
