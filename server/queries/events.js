import { may, verbsOf, verbsOn, withVerbs } from '../rights.js';
import {
  givenAnswers,
  lacksDetails,
  withPlaces,
  withTotals,
} from './answers.js';
import {
  dayOfEvent,
  inEventAudience,
  TODAY,
  viewer,
  viewerIs,
  viewerSeesEvent,
} from './audience.js';
import { documentsOf, eachWithVerbs } from './documents.js';
import { isExpectedIfSilent } from './expected.js';
import {
  eventLabel,
  inPeriod,
  jsonRow,
  jsonRows,
  withJsonField,
} from './fragments.js';
import { acceptsReplies, responseFields } from './responses.js';
import { tallyOf } from './tally.js';
import {
  BRIEF_TURNOUT,
  VIEWERS_RECORD,
  withTurnoutFor,
  withWhatHappened,
} from './turnout.js';

const SUMMARY_FIELDS = `
  e.id, e.type, e.title, e.number, e.place, e.status, e.starts_at as "startsAt",
  e.ends_at as "endsAt", e.deadline_at as "deadlineAt",
  e.committee_id as "committeeId", e.series_id as "seriesId",
  (select p.id from polls p where p.event_id = e.id) as "pollId",
  e.counts_for_attendance as "countsForAttendance", e.counts_as_makeup as "countsAsMakeup",
  e.expect_silent as "expectSilent"`;

// A poll's new event holds its invitation only until it is first saved.
const AWAITS_EDITOR = `(e.revision = 0 and e.invite_at is not null
  and exists (select from polls p where p.event_id = e.id))`;

const DETAIL_FIELDS = `
  e.agenda, e.questions, e.reminder_offsets_hours as "reminderOffsetsHours",
  coalesce(e.invited_at, case e.status when 'scheduled' then e.invite_at end) as "inviteAt",
  e.invited_at as "invitedAt", e.created_by as "createdBy", ${AWAITS_EDITOR} as "invitesOnSave"`;

const STORED_FIELDS = `
  ${SUMMARY_FIELDS}, ${DETAIL_FIELDS}, e.revision, e.updated_at as "updatedAt"`;

// Every day that it touches, as one that runs past midnight has two.
const IS_TODAY = `(${dayOfEvent('e')} <= ${TODAY} and e.ends_at > ${TODAY})`;

const IS_FOR_VIEWER = viewerIs(inEventAudience, 'e');

const VIEWERS_RESPONSE =
  'from responses r where r.event_id = e.id and r.member_id = $viewerId';

const REPLY_FIELDS = `
  ${acceptsReplies('e')} as open,
  ${jsonRow(`select ${responseFields('r', 'e.questions')} ${VIEWERS_RESPONSE}`)} as "myResponse"`;

const VIEWER_FIELDS = `
  ${REPLY_FIELDS}, ${IS_FOR_VIEWER} as "inAudience",
  e.expect_silent and (
    select ${isExpectedIfSilent('e', 'viewer')} from members viewer
    where viewer.id = $viewerId) as "expectedIfSilent"`;

const selectUpcoming = viewerFields => `
  select ${SUMMARY_FIELDS}, ${viewerFields}, left(e.agenda, 200) as "agendaOpening" from events e
  where e.club_id = $club and e.status = 'scheduled' and e.ends_at > $now`;

export const NEXT_MEETING = jsonRow(
  `${selectUpcoming(VIEWER_FIELDS)} and e.type = 'regular_meeting' order by e.ends_at limit 1`,
);

export const UNANSWERED_EVENTS = jsonRows(`
  ${selectUpcoming(`${REPLY_FIELDS}, true as "inAudience"`)}
    and e.invited_at is not null and ${acceptsReplies('e')}
    and ${IS_FOR_VIEWER} and not exists (
      select ${VIEWERS_RESPONSE} and not ${lacksDetails('r', 'e.questions')})
  order by e.deadline_at`);

export const TODAYS_DOORS = jsonRows(`
  select ${SUMMARY_FIELDS} from events e
  where e.club_id = $club and e.status = 'scheduled' and ${IS_TODAY} and ${viewerSeesEvent('e')}
  order by e.starts_at, e.id`);

export async function listEvents(db, member, { from, to }, now) {
  const readsTallies = verbsOf(member).includes('tallies.read');
  const events = await db.many(
    `select ${SUMMARY_FIELDS}, ${VIEWER_FIELDS}, ${VIEWERS_RECORD} as "myRecord"
       ${readsTallies ? `, ${BRIEF_TURNOUT} as turnout` : ''}
     from events e
     where e.club_id = $club and ${viewerSeesEvent('e')} and ${inPeriod('e')}
     order by e.starts_at, e.id`,
    { ...viewer(member), from, to, now },
  );
  return events.map(event => withTurnoutFor(member, event));
}

export const listSeries = (db, member, seriesId, now) =>
  db.many(
    `select ${SUMMARY_FIELDS}, ${DETAIL_FIELDS}, ${VIEWER_FIELDS} from events e
     where e.club_id = $club and e.series_id = $seriesId
     order by e.starts_at`,
    { ...viewer(member), seriesId, now },
  );

const selectDetails = member => `
  select ${SUMMARY_FIELDS}, ${DETAIL_FIELDS}, ${VIEWER_FIELDS}, ${IS_TODAY} as "isToday",
    (select k.name from committees k where k.id = e.committee_id) as "committeeName",
    ${givenAnswers('e')} as given, ${documentsOf('e')} as documents
    ${verbsOf(member).includes('tallies.read') ? `, ${tallyOf('e', member)}::text as tally` : ''}
  from events e where e.club_id = $club and ${viewerSeesEvent('e')}`;

const statementsByRights = new Map();

/** Its text is long, and depends only on what the member may do, so it is written once. */
function selectOne(member) {
  const rights = `${verbsOf(member)} ${verbsOn(member)}`;
  if (!statementsByRights.has(rights))
    statementsByRights.set(rights, `${selectDetails(member)} and e.id = $id`);
  return statementsByRights.get(rights);
}

/** As JSON, so that a long tally is sent on as it came, and not parsed and written again. */
async function detailFor(db, member, { tally, given, ...event }) {
  const detail = JSON.stringify({
    ...withVerbs(member, await withWhatHappened(db, member, event)),
    documents: eachWithVerbs(member, event.documents),
    questions: withPlaces(event.questions, given),
  });
  if (!may(member, 'tallies.read', event)) return detail;
  const totals = JSON.stringify(withTotals(event.questions, given));
  return withJsonField(
    detail,
    'tally',
    withJsonField(tally, 'questions', totals),
  );
}

/** An event as this member may see it. Until it is held, that is one statement, tally and all. */
export async function findEventJson(db, member, id, now) {
  const row = await db.one(selectOne(member), {
    ...viewer(member),
    id,
    now,
  });
  return detailFor(db, member, row);
}

export const findEvent = async (db, member, id, now) =>
  JSON.parse(await findEventJson(db, member, id, now));

/** Those of these events that the member may see, each as `findEvent` gives it. */
export async function listEventDetails(db, member, ids, now) {
  const rows = await db.many(
    `${selectDetails(member)} and e.id = any($ids) order by e.starts_at, e.id`,
    { ...viewer(member), ids, now },
  );
  return Promise.all(
    rows.map(async row => JSON.parse(await detailFor(db, member, row))),
  );
}

/** What rights on an event rest on, held until the transaction ends. */
export const lockVisibleEvent = (db, member, id, now) =>
  db.one(
    `select ${SUMMARY_FIELDS}, ${IS_TODAY} as "isToday" from events e
     where e.club_id = $club and e.id = $id and ${viewerSeesEvent('e')}
     for no key update`,
    { ...viewer(member), id, now },
  );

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
