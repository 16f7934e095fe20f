import {
  hasReplied,
  inEventAudience,
  inAudienceOf,
  needsReminding,
} from './audience.js';
import { acceptsReplies } from './responses.js';

// However many members there are, each fan-out here is one statement.

/**
 * Ends a `with` whose `recipients` are rows of event_id, member_id and
 * later_events. Each gets a message of `$kind`, and a reply token.
 */
const tellRecipients = (onConflict = '') => `
  tokens as (
    insert into reply_tokens (club_id, event_id, member_id)
    select $club, event_id, member_id from recipients where $kind <> 'cancellation'
    ${onConflict}
  )
  insert into messages (club_id, member_id, kind, event_id, later_events, created_at, due_at)
  select $club, member_id, $kind, event_id, later_events, $now, $now from recipients`;

// After the invitation, only a latecomer or someone with a new address lacks one.
const KEEPING_TOKENS = 'on conflict (event_id, member_id) do nothing';

/** Sends the invitation of each of these events whose time for it has come. */
export const inviteDue = (db, eventIds, now) =>
  db.run(
    `with due as (
       update events e set invite_at = null,
         invited_at = case when ${acceptsReplies('e')} then $now::timestamptz end
       where e.club_id = $club and e.id = any($eventIds) and e.invite_at <= $now
       returning e.id, e.committee_id, e.invited_at
     ), recipients as (
       select e.id as event_id, m.id as member_id, 0 as later_events
       from due e join members m on ${inEventAudience('e', 'm')}
       where e.invited_at is not null
     ), ${tellRecipients()}`,
    { kind: 'invitation', eventIds, now },
  );

/** Returns how many members it reminded. */
export const remindUnanswered = (db, eventIds, now) =>
  db.run(
    `with recipients as (
       select e.id as event_id, m.id as member_id, 0 as later_events
       from events e join members m on ${needsReminding('e', 'm')}
       where e.club_id = $club and e.id = any($eventIds)
     ), ${tellRecipients(KEEPING_TOKENS)}`,
    { kind: 'reminder', eventIds, now },
  );

// A reply counts with no invitation: it may come from the calendar, well ahead of one.
const WAS_INVITED = `(
  exists (select from messages g where g.event_id = e.id and g.member_id = m.id)
  or ${hasReplied('e', 'm')})`;

/**
 * Tells of a change to these events, or their cancellation: one notice a member,
 * about the first still to come that they were invited to.
 */
export const tellInvited = (db, kind, eventIds, now) =>
  db.run(
    `with coming as (
       select id, committee_id,
         row_number() over (order by starts_at desc) - 1 as later_events
       from events
       where club_id = $club and id = any($eventIds) and ends_at > $now
         and status = case when $kind = 'change' then 'scheduled' else 'cancelled' end
     ), recipients as (
       select distinct on (m.id) e.id as event_id, m.id as member_id, e.later_events
       from coming e join members m on ${inEventAudience('e', 'm')} and ${WAS_INVITED}
       order by m.id, e.later_events desc
     ), ${tellRecipients(KEEPING_TOKENS)}`,
    { kind, eventIds, now },
  );

/**
 * Tells active members of an announcement, a poll or a make-up decision: all of
 * them, or only a `committeeId`'s, or only one `memberId`.
 */
export const tellMembers = (db, message, now) =>
  db.run(
    `insert into messages
       (club_id, member_id, kind, announcement_id, poll_id, makeup_id, created_at, due_at)
     select $club, m.id, $kind, $announcementId, $pollId, $makeupId, $now, $now
     from members m
     where ${inAudienceOf('$committeeId::uuid', 'm')}
       and ($memberId::uuid is null or m.id = $memberId)`,
    { ...message, now },
  );
