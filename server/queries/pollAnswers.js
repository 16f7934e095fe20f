import { marks } from '../../common/schemas/polls.js';
import { inPollAudience } from './audience.js';
import { jsonRow, jsonRows } from './fragments.js';
import { isWithheld } from './invited.js';
import { nameOf } from './names.js';

// A `poll` or a `candidate` is the alias of a row in the caller's statement.
// As on an event's tally, only those in the audience count.

const fromMarks = (poll, candidate) => `
  from poll_answers a join members m on m.id = a.member_id
  where a.candidate_id = ${candidate}.id and ${inPollAudience(poll, 'm')}`;

export const hasAnswered = (poll, memberId) => `exists (
  select from poll_answers a where a.poll_id = ${poll}.id and a.member_id = ${memberId})`;

export const countsOf = (poll, candidate) =>
  jsonRow(`
    select ${marks.map(mark => `count(*) filter (where a.mark = '${mark}') as "${mark}"`).join(', ')}
    ${fromMarks(poll, candidate)}`);

export const marksOf = (poll, candidate) =>
  jsonRows(`
    select m.id as "memberId", ${nameOf('m')} as name, a.mark
    ${fromMarks(poll, candidate)} order by m.sort_key, m.id`);

export const yetToAnswer = poll =>
  jsonRows(`
    select m.id as "memberId", ${nameOf('m')} as name,
      case when ${isWithheld(poll, 'm')} then 'notInvited' end as spared
    from members m
    where ${inPollAudience(poll, 'm')} and not ${hasAnswered(poll, 'm.id')}
    order by m.sort_key, m.id`);

export const turnoutOf = poll =>
  jsonRow(`
    select count(*) filter (where ${hasAnswered(poll, 'm.id')}) as answered, count(*) as asked
    from members m where ${inPollAudience(poll, 'm')}`);

export const answersOf = (poll, memberId) =>
  jsonRows(`
    select d.id as "candidateId", a.mark
    from poll_candidates d join poll_answers a on a.candidate_id = d.id
    where d.poll_id = ${poll}.id and a.member_id = ${memberId}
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
