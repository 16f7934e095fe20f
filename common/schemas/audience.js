import { id, record } from './fields.js';

/** Whom a notice or a document is for: a committee, an event, or with neither the club. */
export const audienceFields = {
  committeeId: id().default(null),
  eventId: id()
    .default(null)
    .test(
      'alone',
      { code: 'audience.notBoth' },
      (eventId, { parent }) => !(eventId && parent.committeeId),
    ),
};

export const audienceSchema = record(audienceFields);

export function kindOfAudience({ committeeId, eventId }) {
  if (eventId) return 'event';
  return committeeId ? 'committee' : 'club';
}

/** A thing's audience as it was given. Its own `committeeId` may be that of its event. */
export const audienceOf = ({ committeeId = null, eventId = null }) => ({
  committeeId: eventId ? null : committeeId,
  eventId,
});
