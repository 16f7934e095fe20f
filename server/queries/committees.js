import { lineupOn } from './audience.js';
import { holdersIn, isRetiredIn, nextSeatsOn } from './seats.js';

const RETIRED_ON =
  '(select lower(days) from unnest(k.retired) days where upper_inf(days))';

const SELECT_COMMITTEES = `
  select k.id, k.name, k.sort_order as "sortOrder",
    ${isRetiredIn('k')} as retired, ${RETIRED_ON} as "retiredOn",
    ${nextSeatsOn('k.id', '$today')} as "nextSeatsOn",
    ${holdersIn(lineupOn('k.id', '$day'))} as members
  from committees k where k.club_id = $club`;

/** The committees, `retired` or not, with their members in a `clubYear`. */
export const listCommittees = (db, year) =>
  db.many(`${SELECT_COMMITTEES} order by k.sort_order, k.name`, year);

export const findCommittee = (db, id, year) =>
  db.one(`${SELECT_COMMITTEES} and k.id = $id`, { ...year, id });

/** Those that are `retired` today come last. */
export const listCommitteeNames = (db, today) =>
  db.many(
    `select k.id, k.name, k.retired @> $today::date as retired, ${RETIRED_ON} as "retiredOn"
     from committees k where k.club_id = $club order by retired, k.sort_order, k.id`,
    { today },
  );

/** Keeps a committee from being deleted until the transaction ends. */
export const holdCommittee = (db, id) =>
  db.one(
    'select id from committees where club_id = $club and id = $id for key share',
    { id },
  );

/** Those with no `sortOrder` go last. Returns each `{id, name}`. */
export const insertCommittees = (db, committees) =>
  db.many(
    `insert into committees (club_id, name, sort_order)
     select $club, name, coalesce("sortOrder", row_number() over ()
       + (select coalesce(max(sort_order), 0) from committees where club_id = $club))
     from json_to_recordset($committees) as given (name text, "sortOrder" int)
     returning id, name`,
    { committees: JSON.stringify(committees) },
  );

export const updateCommittee = (db, id, { name, sortOrder }) =>
  db.one(
    `update committees
     set name = coalesce($name, name), sort_order = coalesce($sortOrder, sort_order)
     where club_id = $club and id = $id returning id`,
    { id, name, sortOrder },
  );

export const deleteCommittee = (db, id) =>
  db.one(
    'delete from committees where club_id = $club and id = $id returning name',
    { id },
  );

export const isCommitteeUsed = async (db, id) =>
  (await db.run(
    `select from events where club_id = $club and committee_id = $id
     union all
     select from polls where club_id = $club and committee_id = $id
     union all
     select from announcements where club_id = $club and committee_id = $id
     union all
     select from documents where club_id = $club and committee_id = $id
     limit 1`,
    { id },
  )) > 0;
