import { limits } from '../limits.js';
import { flag, id, list, record, REQUIRED, text } from './fields.js';
import { tokenReplySchema } from './responses.js';

/**
 * A device may give its tap a `tapId`, and name its earlier ones that this `replaces`.
 * One that `takesBack` changes nothing unless one of those stands.
 */
export const tapSchema = record({
  arrived: flag().required(REQUIRED),
  tappedMsAgo: tokenReplySchema.fields.tappedMsAgo,
  tapId: id(),
  replaces: list(id().required(REQUIRED), { max: limits.replacedTaps }),
  takesBack: flag(),
});

export const visitorSchema = record({
  name: text().required(REQUIRED),
  club: text(),
  paid: flag(),
});
