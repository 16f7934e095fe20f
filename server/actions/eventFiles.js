import { Refusal } from '../../common/Refusal.js';
import { findFeedEvent, findOwnSessionKey } from '../queries/calendarFeeds.js';
import { findSessionKey } from '../queries/unscoped/sessionKeys.js';
import { listSessions } from '../queries/unscoped/sessions.js';
import { expiryOf, issueCode } from '../rules/eventCodes.js';

// An iPhone's calendar takes a file only from Safari, which has no bearer token. So a
// session signs a link to one event, which lasts two minutes and stores nothing.

export async function signEventFile(call, eventId) {
  const { db, member, sessionId, now } = call;
  await findFeedEvent(db, member, eventId, now);
  return issueCode(
    { ...(await findOwnSessionKey(db, sessionId)), eventId },
    now,
  );
}

export async function readEventFile({ database, now }, link) {
  const { sessionId, eventId, token } = link;
  const signer = await findSessionKey(database, sessionId);
  const isCurrent = signer && expiryOf({ ...signer, eventId }, token) > now;
  const [session] = isCurrent
    ? await listSessions(database, [signer.key], now)
    : [];
  if (!session) throw new Refusal('calendarLinkEnded');

  const { club, member } = session;
  const event = await findFeedEvent(
    database.forClub(club),
    member,
    eventId,
    now,
  );
  return { club, event, reader: member };
}
