import { id, record } from './fields.js';

export const historyPageSchema = record({
  // No entry is ever deleted, so its id is cursor enough.
  after: id(),
  eventId: id(),
  memberId: id(),
  partOf: id(),
});
