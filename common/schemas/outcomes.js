import { choice, record, REQUIRED, text } from './fields.js';

/** A PUT needs no `Idempotency-Key`, since it can simply be sent again. */
export const keyedMethods = ['POST', 'PATCH', 'DELETE'];

export const keyedWriteSchema = record({
  method: choice(keyedMethods).required(REQUIRED),
  path: text().required(REQUIRED),
  key: text().required(REQUIRED),
});

/** The `Work-Id` that a long call was sent with. */
export const workSchema = record({ workId: text().required(REQUIRED) });
