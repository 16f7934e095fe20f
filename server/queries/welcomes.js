import { hearsFromClub } from './audience.js';
import { existsByKey } from './fragments.js';
import { tellRecipients } from './messages.js';

/** Everyone in the club, with how they have been heard from and how their welcome stands. */
export const listWelcomes = db =>
  db.many(
    `select m.id as "memberId", m.name, m.kana, m.email, m.phone,
       case when exists (select from app_users where club_id = $club and member_id = m.id) then 'signedIn'
         when m.email is null then 'noAddress'
         when ${existsByKey(`select from responses where member_id = m.id and via = 'notification'`)}
           or ${existsByKey(`select from personal_links where member_id = m.id and used_at is not null`)}
           then 'byMail'
         else 'unheard' end as standing,
       w.sent_at as "welcomedAt",
       ${existsByKey(`
         select from messages
         where member_id = m.id and created_at = w.sent_at
           and kind = 'welcome' and due_at is not null`)} as "onItsWay",
       case when m.email is null then 'noAddress'
         when m.mail_preference = 'never' then 'mailOff'
         else failure.reason end as "mailProblem"
     from members m
     left join welcomes w on w.club_id = $club and w.member_id = m.id and w.email = m.email
     left join mail_failures failure
       on failure.club_id = $club and failure.member_id = m.id and failure.email = m.email
     where ${hearsFromClub('m')}
     order by m.sort_key, m.id`,
  );

export const queueWelcomes = (db, memberIds, now) =>
  db.run(
    `with recipients as (
       insert into welcomes (club_id, member_id, email, sent_at)
       select $club, id, email, $now from members where club_id = $club and id = any($memberIds)
       on conflict (club_id, member_id) do update set email = excluded.email, sent_at = $now
       returning member_id
     ) ${tellRecipients('welcome', [])}`,
    { memberIds, now },
  );
