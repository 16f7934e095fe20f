import { marks } from '../../common/schemas/polls.js';
import { inPollAudience } from './audience.js';
import { jsonRow, jsonRows } from './fragments.js';
import { isWithheld } from './invited.js';
import { nameOf } from './names.js';

// These fragments need `polls p`, and those of one date `poll_candidates d` too.
// As on an event's tally, only those in the audience count.

const IN_AUDIENCE = inPollAudience('p', 'm');

const FROM_MARKS = `
  from poll_answers a join members m on m.id = a.member_id
  where a.candidate_id = d.id and ${IN_AUDIENCE}`;

export const hasAnswered = memberId => `exists (
  select from poll_answers a where a.poll_id = p.id and a.member_id = ${memberId})`;

export const COUNTS = jsonRow(`
  select ${marks.map(mark => `count(*) filter (where a.mark = '${mark}') as "${mark}"`).join(', ')}
  ${FROM_MARKS}`);

export const MARKS = jsonRows(
  `select m.id as "memberId", ${nameOf('m')} as name, a.mark ${FROM_MARKS} order by m.sort_key, m.id`,
);

export const NOT_ANSWERED = jsonRows(`
  select m.id as "memberId", ${nameOf('m')} as name,
    case when ${isWithheld('p', 'm')} then 'notInvited' end as spared
  from members m
  where ${IN_AUDIENCE} and not ${hasAnswered('m.id')}
  order by m.sort_key, m.id`);

export const TURNOUT = jsonRow(`
  select count(*) filter (where ${hasAnswered('m.id')}) as answered, count(*) as asked
  from members m where ${IN_AUDIENCE}`);

export const VIEWERS_ANSWERS = jsonRows(`
  select d.id as "candidateId", a.mark
  from poll_candidates d join poll_answers a on a.candidate_id = d.id
  where d.poll_id = p.id and a.member_id = $viewerId
  order by d.starts_at`);

/** Makes these the member's answers. A date that is left out becomes blank. */
export const replaceAnswers = (db, { pollId, memberId, answers }) =>
  db.run(
    `with given as (
       select * from json_to_recordset($answers) as given ("candidateId" uuid, mark text)
     ), blanked as (
       delete from poll_answers
       where club_id = $club and poll_id = $pollId and member_id = $memberId
         and candidate_id not in (select "candidateId" from given)
     )
     insert into poll_answers (club_id, poll_id, candidate_id, member_id, mark)
     select $club, $pollId, "candidateId", $memberId, mark from given
     on conflict (candidate_id, member_id) do update set mark = excluded.mark`,
    { pollId, memberId, answers: JSON.stringify(answers) },
  );
