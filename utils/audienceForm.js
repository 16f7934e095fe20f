import { mixed } from 'yup';
import { rule } from '../common/schemas/fields.js';

/** The `eventId` of an audience whose event has yet to be picked. Null would be the club. */
export const UNCHOSEN = 'unchosen';

/** A form's `{committeeId, eventId}`. */
export const audienceField = mixed()
  .nullable()
  .test(
    rule(
      { code: 'audience.chooseEvent' },
      ({ eventId }) => eventId !== UNCHOSEN,
    ),
  );
