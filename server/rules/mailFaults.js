/** So many addresses refused alike, one after another, are no coincidence. */
export const IN_A_ROW = 3;

// Enhanced status codes are those of RFC 3463. qmail puts them last, after a #.
const STATUS = /(?:^\d{3}[ -]|#)([45]\.\d{1,3}\.\d{1,3})\b/;
const NO_SUCH_RECIPIENT = /^5\.(1\.(1|2|3|6|10)|2\.1)$/;
const MAILBOX_TROUBLE = /^.\.[12]\.[1-3]$/;
// A quota, or the sender's address.
const ACCOUNT_STATUS = /^.\.(4\.5|1\.[78])$/;

// Closing down, throttled, or not logged in.
const ACCOUNT_CODES = [421, 432, 454, 530, 535];
const BARE_CODES = [550, 551, 553];

function kindOf({ command, responseCode, response = '' }) {
  const status = STATUS.exec(response)?.[1] ?? '';
  // No command: the mail ran out of time, at a step that is not known.
  if (!command || command === 'API') return 'unclear';
  if (!['RCPT TO', 'DATA'].includes(command)) return 'account';
  if (NO_SUCH_RECIPIENT.test(status) && responseCode >= 500) return 'recipient';
  if (ACCOUNT_STATUS.test(status) || ACCOUNT_CODES.includes(responseCode))
    return 'account';
  if (command === 'DATA') return 'unclear';
  if (MAILBOX_TROUBLE.test(status)) return 'mailbox';
  return !status && BARE_CODES.includes(responseCode) ? 'bare' : 'unclear';
}

/** Without the addresses and queue numbers, which differ from mail to mail. */
const gistOf = ({ code, responseCode, response = '' }) =>
  [
    responseCode ?? code,
    STATUS.exec(response)?.[1],
    ...response.split(/\s+/).filter(word => /^[a-z,.:;'-]+$/i.test(word)),
  ].join(' ');

/**
 * Reads nodemailer's error as `{kind, reply}`. The kind says whose fault it is:
 * - `recipient`: there is no such address.
 * - `bare`: probably that, unless others in a row get the same `reply`.
 * - `mailbox`: the recipient's, and it may pass.
 * - `unclear`: this mail's, unless others in a row get the same `reply`.
 * - `account`: ours or the provider's, so that no mail can go.
 */
export const faultOf = error => ({ kind: kindOf(error), reply: gistOf(error) });
