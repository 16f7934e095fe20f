import { marks } from '../../common/schemas/polls.js';
import { inPollAudience } from './audience.js';
import { existsByKey, jsonRow, jsonRows } from './fragments.js';
import { isWithheld } from './invited.js';
import { nameOf } from './names.js';

// A `poll` or a `candidate` is the alias of a row in the caller's statement.
// As on an event's tally, only those in the audience count.

/** Counts, marks and turnout as one JSON value. They share one reading of the audience, `asked`. */
export const overAudience = (poll, fields) =>
  jsonRow(`
    with asked as (select m.id from members m where ${inPollAudience(poll, 'm')})
    select ${fields}`);

// "is true" has the audience hashed once for all dates, where a join would search it for each mark.
const isMarkFor = candidate =>
  `a.candidate_id = ${candidate}.id and a.member_id in (table asked) is true`;

export const hasAnswered = (poll, memberId) =>
  existsByKey(`
    select from poll_answers a where a.poll_id = ${poll}.id and a.member_id = ${memberId}`);

export const countsOf = candidate =>
  jsonRow(`
    select ${marks.map(mark => `count(*) filter (where a.mark = '${mark}') as "${mark}"`).join(', ')}
    from poll_answers a where ${isMarkFor(candidate)}`);

export const marksOf = candidate =>
  jsonRows(`
    select m.id as "memberId", ${nameOf('m')} as name, a.mark
    from poll_answers a join members m on m.id = a.member_id
    where ${isMarkFor(candidate)} order by m.sort_key, m.id`);

export const yetToAnswer = poll =>
  jsonRows(`
    select m.id as "memberId", ${nameOf('m')} as name,
      case when ${isWithheld(poll, 'm')} then 'notInvited' end as spared
    from members m
    where ${inPollAudience(poll, 'm')} and not ${hasAnswered(poll, 'm.id')}
    order by m.sort_key, m.id`);

export const turnoutOf = poll =>
  jsonRow(`
    select count(*) as asked, count(*) filter (
      where id in (select member_id from poll_answers where poll_id = ${poll}.id)) as answered
    from asked`);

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
