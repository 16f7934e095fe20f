import { sharedContact } from './contacts.js';

/**
 * The address at which a club's members reach its secretariat: the office's, or
 * else that of the longest-standing member of it who does not hide theirs. It is for
 * members' eyes only.
 */
export const replyToOf = club => `coalesce(${club}.office_email, (
  select secretary.email from members secretary
  where secretary.club_id = ${club}.id and not ${club}.is_demo
    and secretary.role = 'secretariat' and secretary.active
    and ${sharedContact('secretary', 'email')} is not null
  order by (select min(from_date) from memberships where member_id = secretary.id),
    secretary.sort_key, secretary.id limit 1))`;

export async function findReplyTo(db) {
  const { replyTo } = await db.one(
    `select ${replyToOf('c')} as "replyTo" from clubs c where c.id = $club`,
  );
  return replyTo;
}
