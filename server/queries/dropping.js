import { IS_SAID_AGAIN, MESSAGE_ROWS } from './messageKinds.js';
import { firstMeetingOf } from './messages.js';
import { acceptsAnswers } from './polls.js';
import { mayHaveCaughtUp } from './reach.js';
import { acceptsReplies } from './responses.js';

const MISSED_ITS_DEADLINE = `case g.kind
  when 'invitation' then not ${acceptsReplies('e')}
  when 'poll' then not ${acceptsAnswers('p')} end`;

/**
 * Takes outdated messages out of the outbox, without losing what is still to be said.
 * A notice of several meetings moves on to the next. An invitation that came too late
 * counts as sent to no address, so that a new deadline has it sent after all.
 */
export const dropMessages = (db, ids, now) =>
  db.run(
    `with unsent as (
       update invitations i set email = null from ${MESSAGE_ROWS}
       where g.club_id = $club and g.id = any($ids) and i.member_id = m.id
         and (i.event_id = e.id or i.poll_id = p.id)
         and ${MISSED_ITS_DEADLINE} and not g.pushed and not ${IS_SAID_AGAIN}
     ), moved_on as (
       update messages g set due_at = created_at, fallbacks = nullif(fallbacks - 0, '[]'),
         (event_id, deleted_event, later_events, earlier) =
           (select * from ${firstMeetingOf('g.fallbacks')})
       where club_id = $club and id = any($ids) and fallbacks is not null and not ${IS_SAID_AGAIN}
       returning id
     )
     update messages set due_at = null
     where club_id = $club and id = any($ids) and id not in (table moved_on)`,
    { ids, now },
  );

/**
 * Removes the cancellations of these restored events that cannot have reached their
 * members, and returns those members. One stays if it names a meeting that is still
 * cancelled, or if other news may have been dropped on its account.
 */
export const takeBackCancellations = (db, eventIds, now) =>
  db.many(
    `delete from messages g
     where club_id = $club and kind = 'cancellation' and event_id = any($eventIds)
       and due_at <= $now and not pushed and not ${mayHaveCaughtUp('g')}
       and not exists (
         select from jsonb_to_recordset(g.fallbacks) as later (event_id uuid)
         where (later.event_id = any($eventIds)) is not true)
       and not exists (
         select from messages other
         where other.event_id = any($eventIds) and other.member_id = g.member_id
           and other.kind in ('change', 'restoration'))
     returning member_id as id`,
    { eventIds, now },
  );
