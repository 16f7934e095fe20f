import { createHmac, timingSafeEqual } from 'node:crypto';
import { hashOf } from './secrets.js';

const LASTS_MS = 2 * 60_000;

// Ninety-six bits. A shorter link makes a coarser picture, which a camera reads more easily.
const SIGNATURE_LENGTH = 16;

const signed = ({ key, eventId }, issued) =>
  `${issued}-${createHmac('sha256', key)
    .update(`${eventId} ${issued}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH)}`;

/** A token for the door `{key, eventId}`, which says when it was issued. */
export const issueCode = (door, now) =>
  signed(door, now.getTime().toString(36));

/** When a token ends, or null if it is not this door's. */
export function expiryOf(door, token) {
  const [issued] = token.split('-');
  return timingSafeEqual(hashOf(token), hashOf(signed(door, issued)))
    ? new Date(parseInt(issued, 36) + LASTS_MS)
    : null;
}
