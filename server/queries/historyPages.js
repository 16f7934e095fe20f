import { jsonRows, PAGE_SIZE } from './fragments.js';
import { nameOf } from './names.js';

const FIRST_PARTS = 3;

/** Its actor and member, and the values of its fields whose names end in Id or Ids. */
const idsIn = entry => `array[${entry}.actor_id, ${entry}.member_id] || array(
  select found[1]::uuid
  from unnest(array[${entry}.about, ${entry}.before, ${entry}.after]) side,
    jsonb_each_text(side) field,
    regexp_matches(field.value, '[0-9a-f-]{36}', 'g') found
  where field.key similar to '%Ids?')`;

const namedIn = entry =>
  jsonRows(`
    with wanted as (select ${idsIn(entry)} as ids)
    select id, ${nameOf('m')} as name, erased from members m, wanted where club_id = $club and id = any(ids)
    union all
    select member_id, before ->> 'name', false from history, wanted
    where club_id = $club and member_id = any(ids) and action = 'member.delete' and before ? 'name'
    union all
    select id, name, false from committees, wanted where club_id = $club and id = any(ids)
    union all
    select id, title, false from documents, wanted where club_id = $club and id = any(ids)
    union all
    select id, title, false from events, wanted where club_id = $club and id = any(ids)`);

const fieldsOf = entry => `
  ${entry}.id, ${entry}.at, ${entry}.actor_id as "actorId", ${entry}.action,
  ${entry}.member_id as "memberId", ${entry}.event_id as "eventId",
  ${entry}.about, ${entry}.before, ${entry}.after, ${namedIn(entry)} as named`;

const partsOf = entry => `
  (select count(*) from history part where part.part_of = ${entry}.id) as "partCount",
  ${jsonRows(`
    select ${fieldsOf('part')} from history part where part.part_of = ${entry}.id
    order by part.position limit ${FIRST_PARTS}`)} as parts`;

const clubHas = (table, column, id) =>
  `exists (select from ${table} where club_id = $club and ${column} = ${id})`;

/** Refuses ids that are not the club's. What has been deleted is still known by its history. */
const findStart = (db, { eventId, memberId, partOf, after }) =>
  db.one(
    `select (select position from history where id = $after) as position
     where ($after is null or ${clubHas('history', 'id', '$after')})
       and ($partOf::uuid is null or ${clubHas('history', 'id', '$partOf')})
       and ($eventId::uuid is null or ${clubHas('events', 'id', '$eventId')}
         or ${clubHas('history', 'event_id', '$eventId')})
       and ($memberId::uuid is null or ${clubHas('members', 'id', '$memberId')}
         or ${clubHas('history', 'member_id', '$memberId')})`,
    { eventId, memberId, partOf, after },
  );

/**
 * For `paged`, newest first. The whole club's history has one item for each request,
 * with its first few `parts`. All that are `partOf` one come in their own order.
 */
export async function listHistory(db, filter) {
  const { eventId, memberId, partOf, after } = filter;
  const { position } = await findStart(db, filter);
  const wholeClub = !eventId && !memberId && !partOf;
  const [beyond, order] = partOf ? ['>', 'asc'] : ['<', 'desc'];
  const conditions = [
    'h.club_id = $club',
    wholeClub && 'h.part_of is null',
    eventId && 'h.event_id = $eventId',
    memberId && 'h.member_id = $memberId',
    partOf && 'h.part_of = $partOf',
    after && `h.position ${beyond} $position`,
  ];
  return db.many(
    `select ${fieldsOf('h')} ${wholeClub ? `, ${partsOf('h')}` : ''} from history h
     where ${conditions.filter(Boolean).join(' and ')}
     order by h.position ${order} limit ${PAGE_SIZE + 1}`,
    { ...filter, position },
  );
}
