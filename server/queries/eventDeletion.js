// A past event's messages and invitations are cleaned up in time.
const WAS_TOLD = `(
  exists (select from messages where event_id = e.id)
  or exists (select from invitations where event_id = e.id and state = 'sent')
  or e.invited_at is not null and e.ends_at <= $now)`;

/**
 * What hangs on each of these events, in their order. One `isExpected` if somebody was
 * told of it, and it has not been cancelled since.
 */
export const listTies = (db, ids, now) =>
  db.many(
    `select e.status = 'scheduled' and ${WAS_TOLD} as "isExpected",
       (select count(*) from responses where event_id = e.id) as replies,
       (select count(*) from attendance_records where event_id = e.id) as records,
       (select count(*) from documents where event_id = e.id) as documents,
       (select count(*) from polls where event_id = e.id) as polls
     from unnest($ids::uuid[]) with ordinality as given (id, position)
     join events e on e.club_id = $club and e.id = given.id
     order by given.position`,
    { ids, now },
  );

/**
 * Lets the messages that still matter outlive these events, by giving them the events'
 * last rows: word not to come, and any unsent notice of several meetings.
 */
export const keepMessagesOf = (db, ids) =>
  db.run(
    `with gone as (
       select id, to_jsonb(e) - 'agenda' - 'created_by' as event
       from events e where club_id = $club and id = any($ids)
     )
     update messages g set
       event_id = case when g.event_id <> all($ids) then g.event_id end,
       deleted_event = coalesce(g.deleted_event, (select event from gone where id = g.event_id)),
       fallbacks = (
         select jsonb_agg(case when gone.id is null then meeting
           else (meeting - 'event_id') || jsonb_build_object('deleted_event', gone.event) end
           order by position)
         from jsonb_array_elements(g.fallbacks) with ordinality as listed (meeting, position)
         left join gone on gone.id = (meeting ->> 'event_id')::uuid)
     where g.club_id = $club and (
       g.event_id = any($ids) and g.kind in ('cancellation', 'withdrawal')
       or g.due_at is not null and g.fallbacks is not null)`,
    { ids },
  );

/** Files these events' papers under whoever could read them: the committee, or the club. */
export const keepPapersOf = (db, ids) =>
  db.run(
    `update documents d set event_id = null, committee_id = e.committee_id
     from events e where e.club_id = $club and e.id = any($ids) and d.event_id = e.id`,
    { ids },
  );

/** Leaves these events' polls closed, with no date. If one is opened again, it asks everyone afresh. */
export const unfixPollsOf = (db, ids, now) =>
  db.many(
    `with unfixed as (
       update polls
       set fixed_candidate_id = null, event_id = null, closes_at = least(closes_at, $now)
       where club_id = $club and event_id = any($ids) returning id, title
     ), forgotten as (
       delete from invitations where poll_id in (select id from unfixed)
     )
     select title from unfixed`,
    { ids, now },
  );

export const deleteEvents = (db, ids) =>
  db.run('delete from events where club_id = $club and id = any($ids)', {
    ids,
  });
