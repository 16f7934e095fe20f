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

/**
 * Opens the link in a call's path, with a reader of `linkedThings.js`. One that has
 * ended is refused with its reason, and with the `reader` to word that for.
 */
export async function openLink(call, { kind, read }) {
  const { token } = call.params;
  try {
    const holder = await findHolder(call, kind, token);
    const { name, language, dateStyle, replyTo, ended, thing } = await read(
      holder.db,
      token,
      call.now,
    );
    const reader = {
      name,
      language,
      dateStyle,
      club: { ...holder.db.club, replyTo },
    };
    if (!ended) return { ...holder, reader, thing };
    throw Object.assign(new Refusal(ended, { days: limits.fileLinkDays }), {
      reader,
    });
  } catch (error) {
    throw error.code === 'notFound' ? new Refusal('unknownLink') : error;
  }
}
