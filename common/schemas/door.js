import { flag, id, record, REQUIRED, text } from './fields.js';
import { tokenReplySchema } from './responses.js';

/** A device may name its tap with a `tapId`, and later say that another `undoes` it. */
export const tapSchema = record({
  arrived: flag().required(REQUIRED),
  tappedMsAgo: tokenReplySchema.fields.tappedMsAgo,
  tapId: id(),
  undoes: id(),
});

export const visitorSchema = record({
  name: text().required(REQUIRED),
  club: text(),
  paid: flag(),
});
