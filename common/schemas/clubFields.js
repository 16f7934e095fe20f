import { limits } from '../limits.js';
import { id, list, record, REQUIRED, text } from './fields.js';

export const fieldValue = text(limits.fieldValue);

export const clubFieldSchema = record({
  name: text().required(REQUIRED),
});

/** A member's values of the club's fields. Null clears one, and one that is not listed stays. */
export const fieldValues = () =>
  list(
    record({
      fieldId: id().required(REQUIRED),
      value: fieldValue,
    }),
    { max: limits.clubFields, uniqueBy: ({ fieldId }) => fieldId },
  );
