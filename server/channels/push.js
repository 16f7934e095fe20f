import { inTime } from './inTime.js';

export const PUSH_TIMEOUT_MS = 5000;

/** The sender is the operator's own, so it is not trusted to answer. */
export const pushInTime = (sender, push) =>
  inTime(PUSH_TIMEOUT_MS, async () => sender.send(push));
