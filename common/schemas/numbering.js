import { eventSchema } from './events.js';
import { flag } from './fields.js';

export const nextNumberSchema = eventSchema.pick([
  'type',
  'committeeId',
  'startsAt',
]);

/** A new event's or series' schema, which may leave its `number` to the club's count. */
export const withNextNumber = schema =>
  schema.shape({ takesNextNumber: flag() });
