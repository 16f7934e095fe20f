import { id } from './fields.js';
import { pageSchema } from './page.js';

export const historyPageSchema = pageSchema.shape({
  eventId: id(),
  memberId: id(),
  partOf: id(),
});
