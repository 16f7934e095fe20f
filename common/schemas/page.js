import { id, record } from './fields.js';

/** Which page of a list that grows: the one `after` the last page's `next`. */
export const pageSchema = record({ after: id() });
