import { limits } from '../limits.js';
import { committeeSchema } from './committees.js';
import { date, id, list, record, REQUIRED, text } from './fields.js';
import { yearSchema } from './year.js';

const seats = committeeSchema.fields.members.required(REQUIRED);

const title = text().required(REQUIRED);

/**
 * A year's offices and committees. An officer's `role` is the office's title. Each
 * record is edited as a whole, or two people's edits could add up to two presidents.
 */
export const yearSeatsSchema = yearSchema.shape({
  // The year's first day, as the sender knows it.
  from: date(),
  officers: record({
    members: seats.of(seats.innerType.shape({ role: title })),
  }).default(undefined),
  committees: list(record({ id: id().required(REQUIRED), members: seats }), {
    max: limits.rosterRows,
    uniqueBy: committee => committee.id,
  }),
});

/** Who holds one office, or one role on a committee. */
export const holdersSchema = record({
  role: title,
  memberIds: list(id(), { max: limits.rosterRows }),
});
