import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { together } from '../db/together.js';
import { listLinks } from '../queries/unscoped/personalLinks.js';
import { refuseUnknownToken } from './rateLimits.js';

export const createLinkFinder = database =>
  together(tokens => listLinks(database, tokens));

/** Whose link this is, and to what: the club's `db`, `memberId`, and `eventId` or `pollId`. */
export async function findHolder(call, kind, token) {
  const found = await call.links.load(token);
  if (found?.kind !== kind) return refuseUnknownToken(call);
  const { club, memberId, eventId, pollId } = found;
  return { db: call.database.forClub(club), memberId, eventId, pollId };
}

function refuseAsLink(error) {
  throw error.code === 'notFound' ? new Refusal('unknownLink') : error;
}

/**
 * Opens the link in a call's path, with one of `linkedThings.js`. One that has ended
 * is refused with its reason, and with the `reader` to word that for.
 */
export async function openLink(call, { kind, read }) {
  const { token } = call.params;
  const holder = await findHolder(call, kind, token).catch(refuseAsLink);

  async function readWith(db) {
    const { ended, thing, replyTo, ...member } = await read(
      db,
      token,
      call.now,
    ).catch(refuseAsLink);
    const reader = { ...member, club: { ...db.club, replyTo } };
    if (!ended) return { reader, thing };
    const refusal = new Refusal(ended, { days: limits.fileLinkDays });
    throw Object.assign(refusal, { reader });
  }
  return { ...holder, ...(await readWith(holder.db)), token, readWith };
}
