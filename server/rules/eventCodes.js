import { createHmac, timingSafeEqual } from 'node:crypto';
import { hashOf } from './secrets.js';

// The door's code and the link to an event's calendar file are both used at once.
const LASTS_MS = 2 * 60_000;

// Ninety-six bits. A shorter link makes a coarser picture, which a camera reads more easily.
const SIGNATURE_LENGTH = 16;

const signed = ({ key, eventId }, issued) =>
  `${issued}-${createHmac('sha256', key)
    .update(`${eventId} ${issued}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH)}`;

/** A token for an event, signed with a key: `{key, eventId}`. It says when it was issued. */
export const issueCode = (subject, now) =>
  signed(subject, now.getTime().toString(36));

/** When a token ends, or null if it was not signed so. */
export function expiryOf(subject, token) {
  const [issued] = token.split('-');
  return timingSafeEqual(hashOf(token), hashOf(signed(subject, issued)))
    ? new Date(parseInt(issued, 36) + LASTS_MS)
    : null;
}
