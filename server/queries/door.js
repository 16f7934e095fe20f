import { givenAnswers, withAnswers, withTotals } from './answers.js';
import { arrivalFields, isArrivalAt } from './arrivals.js';
import { inEventAudience } from './audience.js';
import { seemsExpected } from './expected.js';
import { jsonRows } from './fragments.js';
import { nameOf } from './names.js';
import { visitorsOf } from './visitors.js';

// Helpers read this too, so it holds no comment, leave or exemption.
const peopleFor = reader =>
  jsonRows(`
  select m.id as "memberId", ${nameOf('m')} as name, m.kana, reply.answer,
    coalesce(reply.guests, 0) as guests, ${seemsExpected(reader, 'e', 'm', 'reply')} as expected,
    ${arrivalFields('a')}
  from members m
  left join responses reply on reply.event_id = e.id and reply.member_id = m.id
  left join arrivals a on ${isArrivalAt('a', 'e')} and a.member_id = m.id
  where ${inEventAudience('e', 'm')}
  order by m.sort_key, m.id`);

export async function findDoor(db, reader, id, now) {
  const { people, visitors, questions, given, ...event } = await db.one(
    `select e.id, e.title, e.number, e.status, e.starts_at as "startsAt",
       ${peopleFor(reader)} as people, ${visitorsOf('e')} as visitors,
       e.questions, ${givenAnswers('e')} as given
     from events e where e.club_id = $club and e.id = $id`,
    { id, now },
  );
  return {
    event,
    people: withAnswers(people, questions, given),
    visitors,
    questions: withTotals(questions, given),
  };
}
