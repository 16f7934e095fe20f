import { lacksDetails } from './answers.js';
import { hearsOfEvent } from './audience.js';
import { jsonRow } from './fragments.js';
import { holdsInvitation } from './invited.js';

export const responseFields = (reply, questions) => `
  ${reply}.event_id as "eventId", ${reply}.answer, ${reply}.comment, ${reply}.guests,
  ${reply}.via, ${reply}.late, ${reply}.answered_at as "answeredAt", ${reply}.answers,
  ${lacksDetails(reply, questions)} as "detailsMissing"`;

export const acceptsReplies = event =>
  `(${event}.status = 'scheduled' and ${event}.deadline_at >= $now)`;

// Without an invitation, only this reply gets its member told of a cancellation,
// so the two take turns. Those who hold one are told anyway, and wait for nobody.
const LOCKED_IF_UNINVITED = `
  select * from events where id = e.id and not ${holdsInvitation('e', 'm')} for share`;

const SAVE_RESPONSE = `
  with target as (
    select coalesce(locked.status, e.status) as status, e.questions,
      coalesce(${acceptsReplies('locked')}, ${acceptsReplies('e')})
        or $enteredBy::uuid is not null and e.status = 'scheduled' as open,
      $enteredBy is not null and e.deadline_at < $now as late
    from events e join members m on ${hearsOfEvent('e', 'm')}
    left join lateral (${LOCKED_IF_UNINVITED}) locked on true
    where e.club_id = $club and e.id = $eventId and m.id = $memberId
  ), saved as (
    insert into responses as r
      (club_id, event_id, member_id, answer, answers, comment, guests, via, answered_at,
       late, entered_by, tap_run, tap_number)
    select $club, $eventId, $memberId, $answer, coalesce($answers::jsonb, '[]'),
      $comment, coalesce($guests, 0), $via, $answeredAt,
      late, $enteredBy, $tapRun, $tapNumber
    from target where open
    on conflict (event_id, member_id) do update set
      answer = $answer, via = $via, answered_at = $answeredAt, entered_by = $enteredBy,
      tap_run = coalesce($tapRun, r.tap_run), tap_number = coalesce($tapNumber, r.tap_number),
      late = excluded.late and
        (r.late or r.answer <> $answer or r.guests <> $guests or r.answers <> $answers) is true,
      guests = coalesce($guests, r.guests), answers = coalesce($answers, r.answers),
      comment = case when $keepsComment then r.comment else $comment end
    where r.answered_at <= $answeredAt
      and (r.tap_run = $tapRun and r.tap_number > $tapNumber) is not true
      and not (r.answer = 'absent' and $answer = 'attend' and r.answers <> '[]' and $answers is null)
    returning ${responseFields('r', '(select questions from target)')}
  ), token as (
    update personal_links set used_at = $now
    where $via = 'notification' and exists (select from saved)
      and event_id = $eventId and member_id = $memberId and used_at is null
  )
  select status, open, ${jsonRow('select * from saved')} as response,
    (select guests from responses
     where $answer = 'absent' and event_id = $eventId and member_id = $memberId) as "earlierGuests"
  from target`;

/**
 * Saves a reply if the event takes it and no newer one stands. Returns the
 * event's `status` and `open`, the `response` if it was written, and an absent
 * member's `earlierGuests`. A comment, guests or answers left undefined stay as they
 * were, but answers that lay idle under Absent are not taken up again unless given.
 * One `enteredBy` the secretariat, under the event's lock, is taken after the deadline
 * too. It is then `late`, unless it only confirms what stood.
 */
export const upsertResponse = (db, reply, now) =>
  db.one(SAVE_RESPONSE, {
    comment: null,
    enteredBy: null,
    ...reply,
    answers: JSON.stringify(reply.answers),
    tapRun: reply.tap?.run,
    tapNumber: reply.tap?.number,
    keepsComment: reply.comment === undefined,
    now,
  });

const SELECT_RESPONSE = `
  select ${responseFields('r', 'e.questions')} from responses r join events e on e.id = r.event_id
  where r.club_id = $club and r.event_id = $eventId and r.member_id = $memberId`;

export const findResponse = (db, { eventId, memberId }) =>
  db.maybe(SELECT_RESPONSE, { eventId, memberId });

/**
 * The event goes first, as it does for a reply that this may have to wait for.
 * Its lock also makes those who want a limited place take turns.
 */
export async function lockResponse(db, { eventId, memberId }) {
  await db.run(
    'select from events where club_id = $club and id = $eventId for no key update',
    { eventId },
  );
  return db.maybe(`${SELECT_RESPONSE} for update of r`, { eventId, memberId });
}
