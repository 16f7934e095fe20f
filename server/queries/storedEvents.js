import { dayOfEvent } from './audience.js';
import { DETAIL_FIELDS, SUMMARY_FIELDS } from './eventFields.js';
import { eventLabel } from './fragments.js';

const STORED_FIELDS = `
  ${SUMMARY_FIELDS}, ${DETAIL_FIELDS}, e.revision, e.updated_at as "updatedAt"`;

/** An event as stored, held against other changes until the transaction ends. */
export const lockEvent = (db, id) =>
  db.one(
    `select ${STORED_FIELDS} from events e
     where e.club_id = $club and e.id = $id for no key update`,
    { id },
  );

/** The meetings with these `statuses` that follow an event in its series. */
export const lockFollowing = (db, { seriesId, startsAt }, statuses) =>
  db.many(
    `select ${STORED_FIELDS} from events e
     where e.club_id = $club and e.series_id = $seriesId
       and e.starts_at > $startsAt and e.status = any($statuses)
     order by e.starts_at for no key update`,
    { seriesId, startsAt, statuses },
  );

/**
 * The events that new ones on these `days` would repeat: those of the same title
 * and audience. A whole series is in doubt even under another title.
 */
export const listDoubles = (db, { title, type, committeeId, seriesId }, days) =>
  db.many(
    `select ${eventLabel('events')} from events
     where club_id = $club and status <> 'cancelled' and starts_at::date = any($days)
       and committee_id is not distinct from $committeeId
       and (lower(title) = lower($title) or $seriesId::uuid is not null and type = $type)
     order by starts_at, id`,
    { title, type, committeeId, seriesId, days },
  );

/**
 * Writes whole events, new or changed, in one statement. A reopened one counts as
 * reopened now, so that only a move into the future sets its ticks aside.
 * Only a new one takes its `number`: the others' are kept by `saveOrdinals`.
 */
export function upsertEvents(db, events, now) {
  // A series' meetings share an agenda, which goes once.
  const agendas = [...new Set(events.map(({ agenda }) => agenda))];
  const rows = events.map(event => ({
    ...event,
    agenda: agendas.indexOf(event.agenda) + 1,
  }));
  return db.run(
    `insert into events as old (id, club_id, series_id, type, committee_id, title, place,
       agenda, questions, starts_at, ends_at, deadline_at, invite_at, invited_at, expect_silent,
       counts_for_attendance, counts_as_makeup, ordinal, reminder_offsets_hours, status,
       created_by, updated_at)
     select id, $club, "seriesId", type, "committeeId",
       title, place, ($agendas::text[])[agenda], questions, "startsAt", "endsAt", "deadlineAt",
       case when "invitedAt" is null and status = 'scheduled' then "inviteAt" end, "invitedAt",
       "expectSilent", "countsForAttendance", "countsAsMakeup", number, "reminderOffsetsHours",
       status, "createdBy", $now
     from json_to_recordset($events) as given (id uuid, "seriesId" uuid, type text,
       "committeeId" uuid, title text, place text, agenda int, questions jsonb,
       "startsAt" timestamptz, "endsAt" timestamptz, "deadlineAt" timestamptz, "inviteAt" timestamptz,
       "invitedAt" timestamptz, "expectSilent" boolean, "countsForAttendance" boolean,
       "countsAsMakeup" boolean, number int,
       "reminderOffsetsHours" int[], status text, "createdBy" uuid)
     on conflict (id) do update set
       type = excluded.type, committee_id = excluded.committee_id, title = excluded.title,
       place = excluded.place, agenda = excluded.agenda, starts_at = excluded.starts_at,
       ends_at = excluded.ends_at, deadline_at = excluded.deadline_at, questions = excluded.questions,
       invite_at = excluded.invite_at, status = excluded.status,
       expect_silent = excluded.expect_silent,
       counts_for_attendance = excluded.counts_for_attendance,
       counts_as_makeup = excluded.counts_as_makeup,
       reminder_offsets_hours = excluded.reminder_offsets_hours,
       reopened_at = case when old.starts_at <= old.reopened_at then $now else old.reopened_at end,
       moved_at = case when ${dayOfEvent('old')} = ${dayOfEvent('excluded')}
         then old.moved_at else $now end,
       revision = old.revision + 1, updated_at = $now
     where old.club_id = $club`,
    { events: JSON.stringify(rows), agendas, now },
  );
}

/** Cancels or restores events, and returns when each one's unsent invitation was to go. */
export const setStatus = (db, ids, status, now) =>
  db.many(
    `update events set status = $status, revision = revision + 1, updated_at = $now
     where club_id = $club and id = any($ids) returning id, invite_at as "inviteAt"`,
    { ids, status, now },
  );

/** The messages about these events that were written at this very moment, by kind. */
export const countNewMessages = (db, eventIds, now) =>
  db.many(
    `select kind, count(distinct member_id) as members, count(distinct event.id) as events
     from messages, coalesce(event_id, (deleted_event ->> 'id')::uuid) as event (id)
     where club_id = $club and event.id = any($eventIds) and created_at = $now
     group by kind order by kind`,
    { eventIds, now },
  );
