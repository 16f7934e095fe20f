import { hearsOfEvent } from './audience.js';
import { localeFields } from './locales.js';

/** Notes that this sign-in's phone still shows notifications. Once a day is enough. */
export const noteCatchUp = (db, sessionId, now) =>
  db.run(
    `update sessions set caught_up_at = $now
     where club_id = $club and id = $sessionId
       and coalesce(caught_up_at < $now::timestamptz - interval '1 day', true)`,
    { sessionId, now },
  );

/** Whether a phone may have fetched this message by itself. */
export const mayHaveCaughtUp = message => `exists (
  select from sessions s
  where s.club_id = $club and s.member_id = ${message}.member_id
    and s.caught_up_at >= ${message}.created_at - interval '1 day')`;

// A browser is told nothing while it is closed, and a deleted app never signs out.
const hasPhoneApp = member => `exists (
  select from sessions s left join devices d on d.session_id = s.id and d.platform <> 'web'
  where s.club_id = $club and s.member_id = ${member}.id
    and greatest(s.caught_up_at, d.updated_at) > $now::timestamptz - interval '30 days')`;

/** Why the club's messages miss a member, if they do. `failure` is their last mail's. */
export const whyUnreached = (member, failure) => `case
  when ${member}.email is not null and ${member}.mail_preference <> 'never' then ${failure}.reason
  when ${hasPhoneApp(member)} then null
  when ${member}.email is null then 'noAddress'
  else 'mailOff' end`;

/** What an event's invitation on paper needs to know of each of these members. */
export const listAddressees = (db, eventId, ids) =>
  db.many(
    `select m.id as "memberId", m.name, ${localeFields('m', 'c')},
       r.answer, r.answers
     from events e join clubs c on c.id = e.club_id
     join members m on m.id = any($ids) and ${hearsOfEvent('e', 'm')}
     left join responses r on r.event_id = e.id and r.member_id = m.id
     where e.club_id = $club and e.id = $eventId order by m.sort_key, m.id`,
    { eventId, ids },
  );
