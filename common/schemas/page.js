import { isId, record, rule, text } from './fields.js';

export const NO_CURSOR = { code: 'fields.wrongType' };

/** Which page of a list that grows: the one `after` the last page's `next`. */
export const pageSchema = record({
  after: text(200).test(rule(NO_CURSOR, cursor => isId(cursor.split('.')[0]))),
});
