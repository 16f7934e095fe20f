import { foldName } from '../../common/folding.js';
import { jsonRows, viewer } from './fragments.js';

/** Needs `members m` and `clubs c`. */
export const MEMBER_LANGUAGE = 'coalesce(m.language, c.language)';

const ROSTER_FIELDS = `
  m.id, m.name, m.kana, m.position, m.role, m.active,
  m.exempt_from_attendance as "exemptFromAttendance", m.joined_on as "joinedOn"`;

const CONTACT_FIELDS = 'm.phone, m.email';

const COMMITTEES = jsonRows(`
  select k.id, k.name, seat.role
  from committee_memberships seat join committees k on k.club_id = $club and k.id = seat.committee_id
  where seat.club_id = $club and seat.member_id = m.id
  order by k.sort_order, k.name`);

// The demo's visitor is never sent a contact field.
const selectVisible = ({ isDemo }) => `
  select ${ROSTER_FIELDS}, ${isDemo ? '' : `${CONTACT_FIELDS},`} ${COMMITTEES} as committees
  from members m
  where m.club_id = $club and (m.active or $secretariat)`;

export const listMembers = (db, member) =>
  db.many(
    `${selectVisible(db.club)} order by m.sort_key, m.id`,
    viewer(member),
  );

export const findMember = (db, member, id) =>
  db.one(`${selectVisible(db.club)} and m.id = $id`, { ...viewer(member), id });

/** Everyone as stored, for checking a change against the whole club. */
export const listStoredMembers = db =>
  db.many(
    `select ${ROSTER_FIELDS}, ${CONTACT_FIELDS} from members m where m.club_id = $club`,
  );

/** Writes whole members, new or changed, in one statement. */
export const upsertMembers = (db, members) =>
  db.run(
    `insert into members as old (id, club_id, name, kana, sort_key, position, phone, email,
       role, active, exempt_from_attendance, joined_on)
     select id, $club, name, kana, "sortKey", position, phone, email,
       role, active, "exemptFromAttendance", "joinedOn"
     from json_to_recordset($members) as given (id uuid, name text, kana text,
       "sortKey" text, position text, phone text, email text, role text,
       active boolean, "exemptFromAttendance" boolean, "joinedOn" date)
     on conflict (id) do update set
       name = excluded.name, kana = excluded.kana, sort_key = excluded.sort_key,
       position = excluded.position, phone = excluded.phone, email = excluded.email,
       role = excluded.role, active = excluded.active, joined_on = excluded.joined_on,
       exempt_from_attendance = excluded.exempt_from_attendance
     where old.club_id = $club`,
    {
      members: JSON.stringify(
        members.map(member => ({
          ...member,
          sortKey: foldName(member.kana ?? member.name),
        })),
      ),
    },
  );
