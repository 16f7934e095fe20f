import {
  hasReplied,
  hearsFromClub,
  hearsOfEvent,
  hearsOfNotice,
} from './audience.js';
import { holdsInvitation } from './invited.js';
import { KINDS } from './messageKinds.js';
import { issueLinks } from './personalLinks.js';
import { isDueReminder } from './reminders.js';

// However many members there are, each fan-out here is one statement.

const linksFor = ({ link }) =>
  link
    ? `, links as (${issueLinks(link, 'select *, $now::timestamptz as created_at from recipients')})`
    : '';

/**
 * Ends a `with` whose `recipients` have a member_id and these `columns` of a message.
 * Each gets one of that `kind`, with any personal links that it carries.
 */
export const tellRecipients = (kind, columns) => `
  ${linksFor(KINDS[kind])}
  insert into messages (club_id, kind, ${['member_id', ...columns]}, created_at, due_at)
  select $club, '${kind}', ${['member_id', ...columns]}, $now, $now from recipients`;

/** Returns how many members it reminded. */
export const remindUnanswered = (db, eventId, now) =>
  db.run(
    `with recipients as (
       select e.id as event_id, m.id as member_id
       from events e join members m on ${isDueReminder('e', 'm')}
       where e.club_id = $club and e.id = $eventId
     ) ${tellRecipients('reminder', ['event_id'])}`,
    { eventId, now },
  );

/**
 * Begins a `with`. `told` has a row for each of `$eventIds` still to come, and each
 * member who was invited to it or has replied.
 */
const whoKnowsOf = status => `
  coming as (
    select id, row_number() over (order by starts_at desc) - 1 as later_events
    from events
    where club_id = $club and id = any($eventIds) and ends_at > $now and status = '${status}'
  ), told as (
    select e.id as event_id, m.id as member_id, coming.later_events,
      m.email is not null and m.mail_preference <> 'never' as gets_mail
    from coming join events e using (id)
    join members m on ${hearsOfEvent('e', 'm')}
      and (${holdsInvitation('e', 'm')} or ${hasReplied('e', 'm')})
  )`;

/** The first of a JSON list of meetings, as the columns that make a message about it. */
export const firstMeetingOf = list =>
  `jsonb_to_record(${list} -> 0)
     as meeting (event_id uuid, deleted_event jsonb, later_events int, earlier jsonb)`;

/** Ends that `with`. Each member in `rows` gets one message, about their first meeting. */
const tellEachOnce = (kind, rows) => `
  listed as (
    select member_id,
      jsonb_agg(to_jsonb(${rows}) - 'member_id' - 'gets_mail' order by later_events desc) as meetings
    from ${rows} group by member_id
  ), recipients as (
    select member_id, meeting.*, nullif(meetings - 0, '[]') as fallbacks
    from listed, ${firstMeetingOf('meetings')}
  ) ${tellRecipients(kind, ['event_id', 'later_events', 'earlier', 'fallbacks'])}`;

// A new notice replaces the last one, so if that may not have reached the member,
// the new one says what it would have said.
const UNHEARD = `(
  select case when last.due_at is not null or not (last.pushed or told.gets_mail)
    then last.earlier end
  from messages last
  where last.event_id = told.event_id and last.member_id = told.member_id and last.kind = 'change'
  order by last.created_at desc limit 1)`;

/** Tells of changed events, given as they were `before`. */
export const tellChanged = (db, before, now) =>
  db.run(
    `with ${whoKnowsOf('scheduled')}, noted as (
       update invitations i set title = e.title, starts_at = e.starts_at
       from coming join events e using (id) join members m on ${hearsOfEvent('e', 'm')}
       where i.event_id = e.id and i.member_id = m.id
     ), changed as (
       select told.*, coalesce(${UNHEARD}, '[]') || (to_jsonb(was) - 'id') as earlier
       from told join json_to_recordset($before) as was (id uuid, place text,
         "startsAt" timestamptz, "endsAt" timestamptz, "deadlineAt" timestamptz)
         on was.id = told.event_id
     ), ${tellEachOnce('change', 'changed')}`,
    {
      eventIds: before.map(({ id }) => id),
      before: JSON.stringify(before),
      now,
    },
  );

/** Tells attenders which answers they have `lost`. Each meeting has a message, for its own link. */
export const tellCleared = (db, replies, now) =>
  db.run(
    `with recipients as (
       select e.id as event_id, m.id as member_id,
         jsonb_build_array(jsonb_build_object('answers', lost)) as earlier
       from json_to_recordset($replies) as given ("eventId" uuid, "memberId" uuid, lost jsonb)
       join events e on e.club_id = $club and e.id = "eventId"
       join members m on m.id = "memberId" and ${hearsOfEvent('e', 'm')}
       where e.status = 'scheduled' and e.ends_at > $now
     ) ${tellRecipients('questions', ['event_id', 'earlier'])}`,
    { replies: JSON.stringify(replies), now },
  );

export const tellCancelled = (db, eventIds, now) =>
  db.run(
    `with ${whoKnowsOf('cancelled')}, ${tellEachOnce('cancellation', 'told')}`,
    { eventIds, now },
  );

/** It spares the `unawareIds`, who never heard of the cancellation, and those invited just now. */
export const tellRestored = (db, eventIds, unawareIds, now) =>
  db.run(
    `with ${whoKnowsOf('scheduled')}, misled as (
       select * from told where member_id <> all($unawareIds) and not exists (
         select from messages g
         where g.event_id = told.event_id and g.member_id = told.member_id
           and g.kind = 'invitation' and g.created_at = $now)
     ), ${tellEachOnce('restoration', 'misled')}`,
    { eventIds, unawareIds, now },
  );

export const tellOfNotice = (db, id, now) =>
  db.run(
    `with recipients as (
       select m.id as member_id, a.id as announcement_id
       from announcements a join members m on ${hearsOfNotice('a', 'm')}
       where a.club_id = $club and a.id = $id
     ) ${tellRecipients('announcement', ['announcement_id'])}`,
    { id, now },
  );

export const tellOfDecision = (db, makeupId, now) =>
  db.run(
    `with recipients as (
       select m.id as member_id, k.id as makeup_id
       from makeups k join members m on m.id = k.member_id
       where k.id = $makeupId and ${hearsFromClub('m')}
     ) ${tellRecipients('makeup', ['makeup_id'])}`,
    { makeupId, now },
  );
