import { needsReminding } from './audience.js';
import { holdsInvitation } from './invited.js';
import { acceptsReplies } from './responses.js';

/** Nobody is reminded of an invitation that they have not had. */
export const isDueReminder = (event, member) =>
  `(${needsReminding(event, member)} and ${holdsInvitation(event, member)})`;

/** Marks those of these events whose time to invite has come as invited, unless it is too late. */
export const takeDueInvitations = (db, eventIds, now) =>
  db.run(
    `update events e set invite_at = null,
       invited_at = case when ${acceptsReplies('e')} then $now::timestamptz end
     where e.club_id = $club and e.id = any($eventIds)
       and e.invite_at <= $now and e.status = 'scheduled'`,
    { eventIds, now },
  );

/**
 * Brings the jobs of invited events into line with their offsets and deadline.
 * One that was sent stays sent, unless the event is put off so far that it would
 * now fall after the old deadline.
 */
export const planReminders = (db, eventIds, now) =>
  db.run(
    `with planned as (
       select e.id as event_id, hours, e.deadline_at - make_interval(hours => hours) as run_at
       from events e, unnest(e.reminder_offsets_hours) hours
       where e.club_id = $club and e.id = any($eventIds)
         and e.status = 'scheduled' and e.invited_at is not null
     ), dropped as (
       delete from reminder_jobs
       where club_id = $club and event_id = any($eventIds) and state = 'queued'
         and (event_id, offset_hours) not in (select event_id, hours from planned)
     )
     insert into reminder_jobs as job (club_id, event_id, offset_hours, run_at, state)
     select $club, event_id, hours, run_at, case when run_at > $now then 'queued' else 'skipped' end
     from planned
     on conflict (event_id, offset_hours) do update
       set run_at = excluded.run_at, state = excluded.state
       where job.state = 'skipped' or excluded.run_at <> job.run_at and (job.state = 'queued'
         or excluded.run_at >= job.run_at + make_interval(hours => job.offset_hours))`,
    { eventIds, now },
  );

export const skipReminders = (db, eventIds) =>
  db.run(
    `update reminder_jobs set state = 'skipped'
     where club_id = $club and event_id = any($eventIds) and state = 'queued'`,
    { eventIds },
  );

/** The ids of events, in any club, whose invitation or reminder is due at `$now`. */
export const DUE_EVENT_IDS = `array(
  select id from events where invite_at <= $now and status = 'scheduled'
  union all
  select event_id from reminder_jobs where state = 'queued' and run_at <= $now)`;

/**
 * Marks an event's due jobs sent, or skipped if it is too late or nobody needs
 * reminding. Returns whether to remind, which is once however many were overdue.
 */
export const takeDueReminders = async (db, eventId, now) =>
  (await db.run(
    `with taken as (
       update reminder_jobs job set state = case
         when ${acceptsReplies('e')} and exists (select from members m where ${isDueReminder('e', 'm')})
         then 'sent' else 'skipped' end
       from events e
       where e.club_id = $club and e.id = $eventId and job.event_id = e.id
         and job.state = 'queued' and job.run_at <= $now
       returning job.state
     )
     select from taken where state = 'sent'`,
    { eventId, now },
  )) > 0;
