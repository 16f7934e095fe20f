import { flag } from './fields.js';

/** A new thing's schema, which may ask to be refused if it looks like a double. */
export const withDoubleCheck = schema =>
  schema.shape({ refuseDoubles: flag() });
