import { isFor, jsonRow } from './fragments.js';
import { MEMBER_LANGUAGE } from './members.js';

/** Writes reply tokens and invitations for those of these events that are due. */
export const inviteDue = (db, eventIds, now) =>
  db.run(
    `with due as (
       update events set invite_at = null,
         invited_at = case when deadline_at > $now then $now::timestamptz end
       where club_id = $club and id = any($eventIds) and invite_at <= $now
       returning id, committee_id, invited_at
     ), audience as (
       select e.id as event_id, m.id as member_id
       from due e join members m on m.club_id = $club and m.active
       where e.invited_at is not null and ${isFor('e.committee_id', 'm.id')}
     ), tokens as (
       insert into reply_tokens (club_id, event_id, member_id)
       select $club, event_id, member_id from audience
     )
     insert into messages (club_id, member_id, kind, event_id, created_at, due_at)
     select $club, member_id, 'invitation', event_id, $now, $now from audience`,
    { eventIds, now },
  );

/**
 * Tells active members of an announcement, a poll or a make-up decision: all of
 * them, or only a `committeeId`'s, or only one `memberId`.
 */
export const tellMembers = (db, message, now) =>
  db.run(
    `insert into messages
       (club_id, member_id, kind, announcement_id, poll_id, makeup_id, created_at, due_at)
     select $club, m.id, $kind, $announcementId, $pollId, $makeupId, $now, $now
     from members m
     where m.club_id = $club and m.active and ${isFor('$committeeId::uuid', 'm.id')}
       and ($memberId::uuid is null or m.id = $memberId)`,
    { ...message, now },
  );

export const listOutgoing = (db, ids) =>
  db.many(
    `select g.id, g.kind, g.created_at as "createdAt", g.event_id as "eventId",
       t.token as "replyToken", ${MEMBER_LANGUAGE} as language,
       ${jsonRow(`select e.title, e.starts_at as "startsAt"`)} as event,
       array(select push_token from devices d
             where d.club_id = $club and d.member_id = m.id) as "pushTokens"
     from messages g
     join clubs c on c.id = g.club_id
     join members m on m.id = g.member_id
     join events e on e.id = g.event_id
     left join reply_tokens t on t.event_id = g.event_id and t.member_id = g.member_id
     where g.club_id = $club and g.id = any($ids)`,
    { ids },
  );

export const finishMessage = (db, id) =>
  db.run(
    'update messages set due_at = null where club_id = $club and id = $id',
    { id },
  );
