import { answerTo } from '../../common/questions.js';
import { hearsOfEvent, inEventAudience } from './audience.js';

const counts = (reply, event, member) =>
  `(${reply}.answer = 'attend' and ${inEventAudience(event, member)})`;

/** The answers that count, by member. What follows takes them as `given`. */
export const givenAnswers = event => `
  coalesce(case when ${event}.questions <> '[]' then (
    select json_object_agg(giver.id, reply.answers)
    from responses reply join members giver on giver.id = reply.member_id
    where reply.event_id = ${event}.id and ${counts('reply', event, 'giver')}) end, '{}')`;

export const lacksDetails = (reply, questions) => `(${reply}.answer = 'attend'
  and jsonb_array_length(${reply}.answers) < jsonb_array_length(${questions}))`;

/** Questions with each choice's `count`, or their numbers' `total`. */
export const withTotals = (questions, given) =>
  questions.map(question => {
    const answers = Object.values(given).flatMap(
      own => answerTo(question, own) ?? [],
    );
    return {
      ...question,
      choices: question.choices.map(choice => ({
        ...choice,
        count: answers.filter(({ choiceId }) => choiceId === choice.id).length,
      })),
      ...(question.kind === 'number' && {
        total: answers.reduce((sum, { number }) => sum + number, 0),
      }),
    };
  });

/** Questions as they are asked, which tell of others' answers only the places `left`. */
export const withPlaces = (questions, given) =>
  withTotals(questions, given).map(({ total, ...question }) => ({
    ...question,
    choices: question.choices.map(({ count, ...choice }) => {
      const left = choice.limit && Math.max(0, choice.limit - count);
      return { ...choice, left, full: left === 0 };
    }),
  }));

/** A list's people. Those who attend an event with questions gain their `answers`. */
export const withAnswers = (people, questions, given) =>
  people.map(person => {
    const answers = questions.length > 0 && given[person.memberId];
    if (!answers) return person;
    const detailsMissing = answers.length < questions.length;
    return { ...person, answers, detailsMissing };
  });

/** What an event asks of this member. The places are sure only under the event's lock. */
export async function findQuestions(db, { eventId, memberId }) {
  const { questions, given } = await db.one(
    `select e.questions, ${givenAnswers('e')} as given
     from events e join members m on ${hearsOfEvent('e', 'm')}
     where e.club_id = $club and e.id = $eventId and m.id = $memberId`,
    { eventId, memberId },
  );
  return withPlaces(questions, given);
}

/** Every reply to these events that has answers, and whether they count. */
export const lockAnswered = (db, eventIds) =>
  db.many(
    `select r.event_id as "eventId", r.member_id as "memberId", r.answer, r.answers,
       ${counts('r', 'e', 'm')} as counts
     from responses r
     join events e on e.id = r.event_id
     join members m on m.id = r.member_id
     where r.club_id = $club and r.event_id = any($eventIds) and r.answers <> '[]'
     order by e.starts_at, m.sort_key for no key update of r`,
    { eventIds },
  );

export const updateAnswers = (db, replies) =>
  db.run(
    `update responses r set answers = given.answers
     from json_to_recordset($replies) as given ("eventId" uuid, "memberId" uuid, answers jsonb)
     where r.club_id = $club and r.event_id = "eventId" and r.member_id = "memberId"`,
    { replies: JSON.stringify(replies) },
  );
