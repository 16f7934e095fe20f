import { may } from '../rights.js';
import { lacksDetails } from './answers.js';
import { inEventAudience, whySpared } from './audience.js';
import { contactFor } from './contacts.js';
import { assumptionAbout, isExpected } from './expected.js';
import { isWithheld } from './invited.js';
import { mealsOf } from './meals.js';
import { nameOf } from './names.js';
import { whyUnreached } from './reach.js';

/** These columns of the people who meet a condition, as a JSON list. */
const listOf = (columns, condition) => `coalesce(
  json_agg((select entry from (select "memberId", name, kana, ${columns}) entry))
    filter (where ${condition}), '[]')`;

/** A text for a reader who has the verb, and null for any other. */
const onlyWith = (reader, verb, text) =>
  may(reader, verb) ? text : 'null::text';

const REPLY = 'via, comment, guests, "answeredAt", late, "enteredBy", active';

/** Only where there are questions do they have `answers`. */
function attendersOf(questions) {
  const answers = `answers, ${lacksDetails('people', questions)} as "detailsMissing"`;
  return `case when ${questions} = '[]'
    then ${listOf(REPLY, `answer = 'attend' and answers is null`)}
    else ${listOf(`${REPLY}, ${answers}`, `answer = 'attend' and answers is not null`)} end`;
}

const HEAD_COUNT =
  'count(*) filter (where expected) + coalesce(sum(guests), 0)';

/**
 * The audience of an event by answer, in one pass over it. "No reply" is
 * derived, never stored. A `reader` who may not know of leave and exemption is not
 * told who muted reminders either, or they could tell the rest by elimination.
 */
export const tallyOf = (event, reader) => `(
  select json_build_object(
    'attending', ${attendersOf(`${event}.questions`)},
    'absent', ${listOf(REPLY, `answer = 'absent'`)},
    'noReply', ${listOf('via, comment, phone, spared, assumption, active', 'answer is null')},
    'unreached', ${listOf('phone, reason', 'reason is not null')},
    'guests', coalesce(sum(guests), 0),
    'assumed', count(*) filter (where expected and answer is null),
    'headCount', ${HEAD_COUNT},
    'meals', ${mealsOf(event, HEAD_COUNT)},
    'nextReminderAt', (
      select min(run_at) from reminder_jobs where event_id = ${event}.id and state = 'queued'))
  from (
    select m.id as "memberId", ${nameOf('m')} as name, m.kana, m.active,
      r.answer, r.via, r.guests, r.late, ${isExpected(event, 'm', 'r')} as expected,
      case when (select ${event}.questions <> '[]') then r.answers end as answers,
      case when r.answer is null
        then ${onlyWith(reader, 'members.manage', assumptionAbout(event, 'm'))} end as assumption,
      case when r.entered_by is not null then (
        select json_build_object('id', clerk.id, 'name', ${nameOf('clerk')})
        from members clerk where clerk.id = r.entered_by) end as "enteredBy",
      case when m.active then ${contactFor(reader, 'm', 'phone')} end as phone,
      ${onlyWith(reader, 'comments.read', 'r.comment')} as comment,
      r.answered_at as "answeredAt",
      case when m.active then ${whyUnreached('m', 'failure')} end as reason,
      case when r.answer is not null then null
        when not m.active then 'deactivated'
        when ${isWithheld(event, 'm')} then 'notInvited'
        else ${onlyWith(reader, 'exemptions.read', whySpared(event, 'm'))} end as spared
    from members m
    left join responses r on r.event_id = ${event}.id and r.member_id = m.id
    left join mail_failures failure
      on failure.club_id = $club and failure.member_id = m.id and failure.email = m.email
    where ${inEventAudience(event, 'm')}
    order by m.sort_key, m.id
  ) people)`;
