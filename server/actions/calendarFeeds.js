import { wordsFor } from '../../common/words.js';
import { writeICalendar } from '../formats/iCalendar.js';
import { listFeedEvents, saveFeedHash } from '../queries/calendarFeeds.js';
import { findFeedOwner } from '../queries/unscoped/calendarFeeds.js';
import { hashOf, newSecret } from '../rules/secrets.js';
import { refuseUnknownToken } from './rateLimits.js';

/** A new token, which ends the member's old one. Only its hash is kept. */
export async function issueFeedToken(db, sessionId) {
  const token = newSecret();
  await saveFeedHash(db, sessionId, hashOf(token));
  return token;
}

export async function readFeed(call, token) {
  const { database, now } = call;
  const owner = await findFeedOwner(database, hashOf(token), now);
  if (!owner) return refuseUnknownToken(call);
  const { club, member } = owner;
  const events = await listFeedEvents(database.forClub(club), member, now);
  return writeICalendar(
    club,
    events,
    wordsFor(member.language, member.dateStyle),
  );
}
