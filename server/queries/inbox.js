import { inAudienceOf, whySpared } from './audience.js';
import { jsonRow } from './fragments.js';
import { MEMBER_LANGUAGE } from './members.js';
import { acceptsAnswers } from './polls.js';
import { acceptsReplies } from './responses.js';

const RECENT = 100;

export const EVENT_FACTS = `
  e.title, e.place, e.starts_at as "startsAt", e.ends_at as "endsAt",
  e.deadline_at as "deadlineAt", ${acceptsReplies('e')} as open`;

// Someone who has left a committee hears no more of its events and polls, and a
// decision on a make-up that has been taken back takes its message with it.
const MESSAGES = `
  messages g
  join clubs c on c.id = g.club_id
  join members m on m.id = g.member_id
  left join events e on e.id = g.event_id
  left join polls p on p.id = g.poll_id
  left join makeups k on k.id = g.makeup_id
  left join responses r on r.event_id = g.event_id and r.member_id = g.member_id
  where g.club_id = $club and ${inAudienceOf('coalesce(e.committee_id, p.committee_id)', 'm')}
    and (k.id is null or k.status <> 'pending' and k.reviewed_at <= g.created_at)`;

/** What the message is about. `cut` says how much of its long text to take. */
const subject = cut => `case g.kind
  when 'announcement' then ${jsonRow(`
    select a.title, ${cut('a.body')} as text,
      a.corrected_at is not null and g.created_at > a.sent_at as corrected,
      (select count(*) from announcement_attachments where announcement_id = a.id) as files
    from announcements a where a.id = g.announcement_id`)}
  when 'poll' then ${jsonRow(`
    select p.title, ${cut('p.description')} as text, p.closes_at as "closesAt",
      array(select starts_at from poll_candidates where poll_id = p.id order by 1) as dates`)}
  when 'makeup' then ${jsonRow(`
    select k.visited_club as title, k.date, k.status, ${cut('k.reject_reason')} as reason`)}
  else ${jsonRow(`
    select ${EVENT_FACTS}, ${cut('e.agenda')} as text, r.answer,
      g.later_events as "laterEvents"`)} end`;

const followedBy = condition => `exists (
  select from messages newer
  where newer.member_id = g.member_id and newer.created_at > g.created_at and ${condition}
    and coalesce(newer.event_id, newer.announcement_id) = coalesce(g.event_id, g.announcement_id))`;

/** Whether it is still true, not muted, and not said again by a newer one. */
const STANDS = `(
  case g.kind
    when 'invitation' then ${acceptsReplies('e')}
    when 'reminder' then ${acceptsReplies('e')} and r.answer is null and ${whySpared('e', 'm')} is null
    when 'change' then e.status = 'scheduled' and e.ends_at > $now
    when 'cancellation' then e.ends_at > $now
    when 'announcement' then not m.mute_announcements
    when 'poll' then ${acceptsAnswers('p')}
    else true end
  and not ${followedBy('newer.kind = g.kind and newer.later_events >= g.later_events')})`;

/** Whether the member has yet to act on it, or to hear something newer. */
const IS_NEWS = `case
  when g.kind in ('invitation', 'reminder') then r.answer is null and not ${followedBy('true')}
  when g.kind = 'change' then r.answer is null or r.answered_at <= g.created_at
  when g.kind = 'announcement' then not exists (
    select from announcement_reads where announcement_id = g.announcement_id and member_id = m.id)
  when g.kind = 'poll' then not exists (
    select from poll_answers where poll_id = g.poll_id and member_id = m.id)
  else true end`;

const FIELDS = `
  g.id, g.kind, g.created_at as "createdAt", g.event_id as "eventId", g.poll_id as "pollId",
  g.announcement_id as "announcementId", g.makeup_id as "makeupId",
  ${MEMBER_LANGUAGE} as language,
  (select token from reply_tokens
   where event_id = g.event_id and member_id = m.id and ${acceptsReplies('e')}) as "replyToken"`;

export const listMessages = (db, memberId, now) =>
  db.many(
    `select ${FIELDS}, ${subject(text => `left(${text}, 1000)`)} as subject,
       ${STANDS} and ${IS_NEWS} as current
     from ${MESSAGES} and g.member_id = $memberId
     order by g.created_at desc, g.id limit ${RECENT}`,
    { memberId, now },
  );

/** Those of these messages that their members are still due, with where to send them. */
export const listOutgoing = (db, ids, now) =>
  db.many(
    `select ${FIELDS}, ${subject(text => text)} as subject, ${IS_NEWS} as current,
       g.pushed, g.failing_since as "failingSince",
       ${jsonRow(`
         select m.id, m.name, m.email, m.mail_preference as "mailPreference",
           array(select push_token from devices
                 where club_id = $club and member_id = m.id) as "pushTokens"`)} as member
     from ${MESSAGES} and g.id = any($ids) and ${STANDS}
     order by g.created_at, m.sort_key`,
    { ids, now },
  );
