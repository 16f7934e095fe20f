import { kindOfAudience } from '../../common/schemas/audience.js';
import {
  findAnnouncement,
  lockAnnouncement,
} from '../queries/announcements.js';
import { findCommittee } from '../queries/committees.js';
import { lockDocument } from '../queries/documents.js';
import { lockVisibleEvent } from '../queries/events.js';
import { lockPoll } from '../queries/polls.js';
import { clubYear } from '../rules/years.js';

// What a route acts `on`. One that the caller cannot see is not found. The lock keeps
// it from passing into other hands between the check and the write.

export const theEvent = async ({ db, member, params, now }) => [
  await lockVisibleEvent(db, member, params.id, now),
];

export const thePoll = async ({ db, member, params, now }) => [
  await lockPoll(db, member, params.id, now),
];

export async function theNotice({ db, member, params, now }) {
  await lockAnnouncement(db, params.id);
  return [await findAnnouncement(db, member, params.id, now)];
}

export const theDocument = async ({ db, member, params, now }) => [
  await lockDocument(db, member, params.id, now),
];

/** The new thing that the body describes. */
export async function theDraft({ db, body, now }) {
  if (body.committeeId)
    await findCommittee(db, body.committeeId, clubYear(db.club, now));
  return [body];
}

/** The event, committee or whole club that a notice or a document is to be for. */
export const theAudience = (call, audience = call.body) =>
  audience.eventId
    ? theEvent({ ...call, params: { id: audience.eventId } })
    : theDraft({ ...call, body: audience });

/** A file that only waits for a notice is for nobody yet. */
export const theUpload = call =>
  call.body.purpose === 'notice' && kindOfAudience(call.body) === 'club'
    ? []
    : theAudience(call);

/** A document, and any place that it is moved to. */
export const theMove = async call => [
  ...(call.body.place ? await theAudience(call, call.body.place) : []),
  ...(await theDocument(call)),
];
