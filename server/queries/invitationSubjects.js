import { hasReplied, hearsOfEvent, hearsOfPoll } from './audience.js';
import { existsByKey } from './fragments.js';
import { hasAnswered } from './pollAnswers.js';
import { acceptsAnswers } from './polls.js';
import { acceptsReplies } from './responses.js';

/**
 * @typedef {object} Subject What members are invited to, as SQL about one of its
 * rows and `members m`.
 * @property {string} table
 * @property {string} row The alias of that row.
 * @property {string} key The column by which invitations and messages name it.
 * @property {string} kind The message that invites to it.
 * @property {string} number
 * @property {string} startsAt
 * @property {string} isAwaited Whether it is still ahead, and anyone was invited or has replied.
 * @property {string} isInviting Whether all of its audience should hold an invitation.
 * @property {string} inAudience
 * @property {string} hasReplied
 */

/** @type {Subject} */
export const EVENTS = {
  table: 'events',
  row: 'e',
  key: 'event_id',
  kind: 'invitation',
  number: 'e.number',
  startsAt: 'e.starts_at',
  isAwaited: `(e.status = 'scheduled' and e.ends_at > $now and (
    e.invited_at is not null or ${existsByKey('select from responses where event_id = e.id')}))`,
  isInviting: `(e.invited_at is not null and ${acceptsReplies('e')})`,
  inAudience: hearsOfEvent('e', 'm'),
  hasReplied: hasReplied('e', 'm'),
};

/** @type {Subject} */
export const POLLS = {
  table: 'polls',
  row: 'p',
  key: 'poll_id',
  kind: 'poll',
  number: 'null::int',
  startsAt: 'null::timestamptz',
  isAwaited: acceptsAnswers('p'),
  isInviting: acceptsAnswers('p'),
  inAudience: hearsOfPoll('p', 'm'),
  hasReplied: hasAnswered('p', 'm.id'),
};
