import { findCommittee } from '../queries/committees.js';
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

/** The new thing that the body describes. */
export async function theDraft({ db, body, now }) {
  if (body.committeeId)
    await findCommittee(db, body.committeeId, clubYear(db.club, now));
  return [body];
}
