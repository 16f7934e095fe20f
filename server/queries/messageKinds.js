import { lacksDetails } from './answers.js';
import {
  audienceNames,
  hearsOfEvent,
  hearsOfNotice,
  hearsOfPoll,
  whySpared,
} from './audience.js';
import { isExpectedIfSilent } from './expected.js';
import { jsonRows } from './fragments.js';
import { senderNameOf } from './names.js';
import { hasAnswered } from './pollAnswers.js';
import { acceptsAnswers } from './polls.js';
import { acceptsReplies } from './responses.js';

export const eventFacts = event => `
  ${event}.title, ${event}.number, ${event}.place,
  ${event}.starts_at as "startsAt", ${event}.ends_at as "endsAt",
  ${event}.deadline_at as "deadlineAt", ${acceptsReplies(event)} as open`;

/** The rows that the kinds below speak of. */
export const MESSAGE_ROWS = `
  messages g
  join clubs c on c.id = g.club_id
  join members m on m.id = g.member_id
  left join lateral (
    select * from events where id = g.event_id
    union all
    select * from jsonb_populate_record(null::events, g.deleted_event)
    where g.deleted_event is not null) e on true
  left join polls p on p.id = g.poll_id
  left join makeups k on k.id = g.makeup_id
  left join responses r on r.event_id = g.event_id and r.member_id = g.member_id`;

const subjectId = message =>
  `coalesce(${message}.event_id, ${message}.poll_id, ${message}.announcement_id,
     (${message}.deleted_event ->> 'id')::uuid)`;

/** Whether the member has a `newer` message about the same thing. */
const followedBy = condition => `exists (
  select from messages newer
  where newer.member_id = g.member_id and newer.created_at > g.created_at and ${condition}
    and ${subjectId('newer')} = ${subjectId('g')})`;

export const IS_SAID_AGAIN = followedBy(
  'newer.kind = g.kind and newer.later_events >= g.later_events',
);

// A new address is about to get an invitation of its own, and must not get this one too.
const isAtInvitedAddress = key => `not exists (
  select from invitations i
  where i.${key} = g.${key} and i.member_id = m.id
    and (i.state <> 'sent' or m.email is not null and i.email is distinct from m.email))`;

const SELECT_EARLIER = `
  select * from jsonb_to_recordset(g.earlier) as was (title text, number int, place text,
    "startsAt" timestamptz, "endsAt" timestamptz, "deadlineAt" timestamptz, answers jsonb)`;

const ofEvent = {
  isShown: hearsOfEvent('e', 'm'),
  subject: cut => `
    select ${eventFacts('e')}, ${cut('e.agenda')} as text, r.answer,
      ${isExpectedIfSilent('e', 'm')} as "expectedIfSilent",
      ${lacksDetails('r', 'e.questions')} as "detailsMissing",
      g.later_events as "laterEvents", ${jsonRows(SELECT_EARLIER)} as earlier`,
};

const ofComingEvent = {
  ...ofEvent,
  link: 'reply',
  stands: `e.status = 'scheduled' and e.ends_at > $now`,
  isNews: 'r.answer is null or r.answered_at <= g.created_at',
};

const AWAITS_REPLY = `r.answer is null and not ${followedBy('true')}`;

/**
 * Each kind of message, as SQL.
 * - `isShown`: whether its member may still read it.
 * - `subject`: selects what it is about. `cut` says how much of a long text to take.
 * - `stands`: whether it is still true, and not muted.
 * - `isNews`: whether the member has yet to act on it, or to hear something newer.
 * - `link`: the kind of personal link that it comes with, if any.
 * - `isMailOnly`: it is neither pushed nor listed for the app.
 */
export const KINDS = {
  invitation: {
    ...ofEvent,
    link: 'reply',
    stands: `${acceptsReplies('e')} and ${isAtInvitedAddress('event_id')}`,
    isNews: AWAITS_REPLY,
  },
  reminder: {
    ...ofEvent,
    link: 'reply',
    stands: `${acceptsReplies('e')} and r.answer is null and ${whySpared('e', 'm')} is null
      and not ${followedBy(`newer.kind = 'invitation'`)}`,
    isNews: AWAITS_REPLY,
  },
  change: ofComingEvent,
  questions: {
    ...ofComingEvent,
    stands: `${ofComingEvent.stands} and r.answer = 'attend'`,
  },
  restoration: ofComingEvent,
  cancellation: {
    ...ofEvent,
    // A deleted event's committee may be gone too. Someone who leaves the audience
    // before this has gone still needs it, since no withdrawal follows.
    isShown: `g.event_id is null or g.due_at is not null or ${ofEvent.isShown}`,
    stands: `e.status = 'cancelled' and e.ends_at > $now`,
    isNews: 'true',
  },
  withdrawal: {
    isShown: 'true',
    subject: () => SELECT_EARLIER,
    stands: `case when p.id is null then e.ends_at > $now and not ${hearsOfEvent('e', 'm')}
      else ${acceptsAnswers('p')} and not ${hearsOfPoll('p', 'm')} end`,
    isNews: 'true',
  },
  poll: {
    link: 'poll',
    isShown: hearsOfPoll('p', 'm'),
    subject: cut => `
      select p.title, ${cut('p.description')} as text, p.closes_at as "closesAt",
        ${hasAnswered('p', 'm.id')} as answered,
        array(select starts_at from poll_candidates where poll_id = p.id order by 1) as dates`,
    stands: `${acceptsAnswers('p')} and ${isAtInvitedAddress('poll_id')}`,
    isNews: `not ${hasAnswered('p', 'm.id')}`,
  },
  announcement: {
    link: 'file',
    isShown: `(select ${hearsOfNotice('a', 'm')} from announcements a where a.id = g.announcement_id)`,
    subject: cut => `
      select a.title, ${cut('a.body')} as text, a.audience, ${audienceNames('a')},
        ${senderNameOf('a')} as "senderName",
        a.corrected_at is not null and g.created_at > a.sent_at as corrected,
        (select count(*) from announcement_attachments where announcement_id = a.id) as files
      from announcements a where a.id = g.announcement_id`,
    stands: 'not m.mute_announcements',
    isNews: `not exists (
      select from announcement_reads where announcement_id = g.announcement_id and member_id = m.id)`,
  },
  makeup: {
    // A decision that has been taken back takes its message with it.
    isShown: `k.status <> 'pending' and k.reviewed_at <= g.created_at`,
    subject: cut => `
      select k.visited_club as title, k.date, k.status, ${cut('k.reject_reason')} as reason`,
    stands: 'true',
    isNews: 'true',
  },
  welcome: {
    isMailOnly: true,
    isShown: 'true',
    subject: () => 'select c.name as club, c.code as "clubCode", m.email',
    stands: `exists (
      select from welcomes w
      where w.club_id = c.id and w.member_id = m.id and w.email = m.email and w.sent_at = g.created_at)`,
    isNews: 'true',
  },
};
