// How a person is taken out of what is not simply theirs. `$traces` are their id, name
// and contacts.

const CODES = [
  'answer',
  'duties',
  'kind',
  'periods',
  'result',
  'role',
  'status',
];
const THINGS = ['event', 'name', 'title'];

/** It names what stays, so that a field which is added later is erased unless someone decides. */
const impersonal = (facts, keys) => `case when ${facts} is not null then (
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(${facts})
  where key = any('{${keys}}') or key similar to '%(At|On|Id|Ids)'
    or jsonb_typeof(value) in ('boolean', 'number')) end`;

const OFFICE_TRACES = `
  from unnest(array['officeEmail', 'officePhone', 'officeFax']) key
  where array[before ->> key, after ->> key] && $traces`;

export const namelessHistory = [
  // A deleted duplicate left its name in one entry, which nothing else can erase.
  () => `
    update history set about = ${impersonal('about', [...CODES, ...THINGS])},
      before = ${impersonal('before', CODES)}, after = ${impersonal('after', CODES)}
    where club_id = $club and (member_id = $memberId
      or $erasing and action = 'member.delete' and before ->> 'name' = any($traces))`,
  // Their own contact may once have served as the office's.
  () => `
    update history set (before, after) = (
      select before - array_agg(key), after - array_agg(key) ${OFFICE_TRACES})
    where club_id = $club and $erasing and action = 'club.change'
      and exists (select ${OFFICE_TRACES})`,
];

/** The key stays used, or a late repeat of its request could add the person again. */
export const idAlone = [
  (table, column) => `
    update ${table} set ${column} = json_build_object('id', ${column} -> 'id')
    where club_id = $club and json_typeof(${column}) = 'object' and exists (
      select from unnest($traces::text[]) trace
      where strpos(${column}::text, to_json(trace)::text) > 0)`,
];

/** Leaving took their id off their codes, so these are all that open nobody else's account. */
export const noCodes = [
  (table, column) =>
    `delete from ${table} where club_id = $club and ${column} <@ array[$memberId::uuid]`,
];
