import { standingOf } from '../../common/membership.js';
import { sortKeyOf } from '../../common/names.js';
import { may } from '../rights.js';
import { lineupsOn, viewer } from './audience.js';
import { contactFor, seesHidden } from './contacts.js';
import { jsonRows } from './fragments.js';
import { isRetiredIn } from './seats.js';

const ROSTER_FIELDS = `
  m.id, m.name, m.kana, m.role, m.duties, m.exempt_from_attendance as "exemptFromAttendance",
  upper_inf(m.usually_absent) as "usuallyAbsent",
  ${jsonRows(`
    select kind, from_date as "from", to_date as "to", end_unknown as "endUnknown"
    from memberships where member_id = m.id order by from_date`)} as periods`;

const RECORD_FIELDS = `
  m.member_number as "memberNumber", m.perfect_since as "perfectSince", m.field_values as fields`;

const contactFields = reader => `
  ${contactFor(reader, 'm', 'phone')} as phone, ${contactFor(reader, 'm', 'email')} as email,
  ${seesHidden(reader, 'm')} and m.hide_phone as "hidePhone",
  ${seesHidden(reader, 'm')} and m.hide_email as "hideEmail"`;

const FROM_SEATS = `
  from seats seat join lineups l on l.id = seat.lineup_id
  left join committees k on k.id = l.committee_id
  where seat.member_id = m.id and array_position(${lineupsOn('$day')}, seat.lineup_id) > 0`;

const SEAT_FIELDS = `
  (select seat.role ${FROM_SEATS} and k.id is null) as position,
  ${jsonRows(`
    select k.id, k.name, seat.role ${FROM_SEATS} and not ${isRetiredIn('k')}
    order by k.sort_order, k.name`)} as committees`;

// The demo's visitor is never sent a contact field.
const selectVisible = ({ isDemo }, reader) => `
  select ${ROSTER_FIELDS}, ${isDemo ? '' : `${contactFields(reader)},`}
    ${may(reader, 'members.manage') ? `${RECORD_FIELDS},` : ''} ${SEAT_FIELDS}
  from members m
  where m.club_id = $club and (m.active or $keepsRoster and not m.erased)`;

// Spread into a second copy, a roster takes three times as long.
const seenBy =
  keepsRoster =>
  ({ periods, duties, usuallyAbsent, ...member }) =>
    Object.assign(
      member,
      standingOf(periods),
      keepsRoster && { periods, duties, usuallyAbsent },
    );

/** The roster as this member may see it, with the seats and offices of a `clubYear`. */
export async function listMembers(db, member, year) {
  const keepsRoster = may(member, 'members.manage');
  const rows = await db.many(
    `${selectVisible(db.club, member)} order by m.sort_key, m.id`,
    { ...year, ...viewer(member), keepsRoster },
  );
  return rows.map(seenBy(keepsRoster));
}

export async function findMember(db, member, id, year) {
  const keepsRoster = may(member, 'members.manage');
  return seenBy(keepsRoster)(
    await db.one(`${selectVisible(db.club, member)} and m.id = $id`, {
      ...year,
      ...viewer(member),
      keepsRoster,
      id,
    }),
  );
}

/** The roster as stored, for checking a change against the whole club. */
export async function listStoredMembers(db) {
  const rows = await db.many(
    `select ${ROSTER_FIELDS}, ${RECORD_FIELDS}, m.phone, m.email from members m
     where m.club_id = $club and not m.erased`,
  );
  return rows.map(seenBy(true));
}

const FROM_NOW = 'tstzmultirange(tstzrange($now, null))';

/**
 * Writes whole members, new or changed, with their periods, in one statement. A change of
 * "usually absent" starts `now`, which members who are all new do not need.
 */
export const upsertMembers = (db, members, now = null) =>
  db.run(
    `with given as (
       select * from json_to_recordset($members) as given (id uuid, name text, kana text,
         "sortKey" text, phone text, email text, role text, duties text[],
         active boolean, "exemptFromAttendance" boolean, "usuallyAbsent" boolean, periods json,
         "memberNumber" text, "perfectSince" int, fields jsonb)
     ), periods as (
       select given.id, period.* from given, json_to_recordset(given.periods)
         as period (kind text, "from" date, "to" date, "endUnknown" boolean)
     ), dropped as (
       delete from memberships
       where club_id = $club and member_id = any(array(select id from given))
         and (member_id, from_date) not in (select id, "from" from periods)
     ), dated as (
       insert into memberships as old (club_id, member_id, kind, from_date, to_date, end_unknown)
       select $club, id, kind, "from", "to", "endUnknown" is true from periods
       on conflict (member_id, from_date) do update set
         kind = excluded.kind, to_date = excluded.to_date, end_unknown = excluded.end_unknown
       where old.club_id = $club
     )
     insert into members as old (id, club_id, name, kana, sort_key, phone, email,
       role, duties, active, exempt_from_attendance, usually_absent,
       member_number, perfect_since, field_values)
     select id, $club, name, kana, "sortKey", phone, email,
       role, duties, active, "exemptFromAttendance",
       (case when "usuallyAbsent" then '{(,)}' else '{}' end)::tstzmultirange,
       "memberNumber", "perfectSince", fields
     from given
     on conflict (id) do update set
       name = excluded.name, kana = excluded.kana, sort_key = excluded.sort_key,
       phone = excluded.phone, email = excluded.email, role = excluded.role,
       duties = excluded.duties, active = excluded.active,
       exempt_from_attendance = excluded.exempt_from_attendance,
       usually_absent = old.usually_absent - ${FROM_NOW} + excluded.usually_absent * ${FROM_NOW},
       member_number = excluded.member_number,
       perfect_since = excluded.perfect_since, field_values = excluded.field_values
     where old.club_id = $club`,
    {
      members: JSON.stringify(
        members.map(member => ({
          ...member,
          sortKey: sortKeyOf(member),
        })),
      ),
      now,
    },
  );

/** Hides these members' contacts from the others. Only they themselves can show them again. */
export const hideContacts = (db, { phonesOf, emailsOf }) =>
  db.run(
    `update members set hide_phone = hide_phone or id = any($phonesOf),
       hide_email = hide_email or id = any($emailsOf)
     where club_id = $club and (id = any($phonesOf) or id = any($emailsOf))`,
    { phonesOf, emailsOf },
  );
