import { may, verbsOf, withVerbs } from '../rights.js';
import {
  inPollAudience,
  viewer,
  viewerIs,
  viewerSeesEvent,
  viewerSeesPoll,
} from './audience.js';
import { jsonRow, jsonRows } from './fragments.js';
import { readPage } from './pages.js';
import {
  answersOf,
  countsOf,
  hasAnswered,
  marksOf,
  overAudience,
  turnoutOf,
  yetToAnswer,
} from './pollAnswers.js';

export const acceptsAnswers = poll =>
  `(${poll}.fixed_candidate_id is null and ${poll}.closes_at > $now)`;

export const statusOf = poll => `case when ${acceptsAnswers(poll)} then 'open'
  when ${poll}.fixed_candidate_id is null then 'closed' else 'fixed' end`;

const IS_FOR_VIEWER = viewerIs(inPollAudience, 'p');

const POLL_FIELDS = `
  p.id, p.title, p.description, p.closes_at as "closesAt", p.committee_id as "committeeId",
  p.fixed_candidate_id as "fixedCandidateId", p.event_id as "eventId",
  ${statusOf('p')} as status, ${IS_FOR_VIEWER} as "inAudience"`;

const POLLS_EVENT = jsonRow(`
  select e.starts_at as "startsAt", e.status from events e
  where e.id = p.event_id and ${viewerSeesEvent('e')}`);

const countedFields = named => `
  ${turnoutOf('p')} as turnout,
  ${jsonRows(`
    select d.id, d.starts_at as "startsAt", ${countsOf('d')} as counts
      ${named ? `, ${marksOf('d')} as marks` : ''}
    from poll_candidates d where d.poll_id = p.id order by d.starts_at`)} as candidates
  ${named ? `, ${yetToAnswer('p')} as "notAnswered"` : ''}`;

const resultFields = ({ named }) => `
  (select k.name from committees k where k.id = p.committee_id) as "committeeName",
  ${POLLS_EVENT} as event, ${answersOf('p', '$viewerId')} as "myAnswers",
  ${overAudience('p', countedFields(named))} as counted`;

const flat = ({ counted, ...poll }) => ({ ...poll, ...counted });

const FROM_VISIBLE = `from polls p where p.club_id = $club and ${viewerSeesPoll('p')}`;

export const UNANSWERED_POLLS = jsonRows(`
  select p.id, p.title, p.closes_at as "closesAt" from polls p
  where p.club_id = $club and ${acceptsAnswers('p')} and ${IS_FOR_VIEWER}
    and not ${hasAnswered('p', '$viewerId')}
  order by p.closes_at`);

/** Open polls, then the others, the newest of each first. */
export async function listPolls(db, member, { after }, now) {
  const { items, next } = await readPage(
    db,
    {
      select: fields => `select ${fields} ${FROM_VISIBLE}`,
      fields: `${POLL_FIELDS}, ${resultFields({ named: false })}`,
      row: 'p',
      order: {
        [acceptsAnswers('p')]: 'boolean',
        'p.created_at': 'timestamptz',
      },
    },
    { ...viewer(member), after, now },
  );
  return { items: items.map(poll => withVerbs(member, flat(poll))), next };
}

const withoutNames = ({ notAnswered, candidates, ...poll }) => ({
  ...poll,
  candidates: candidates.map(({ marks, ...candidate }) => candidate),
});

/** A poll as this member may see it. Only a reader of its tally gets names. */
export async function findPoll(db, member, id, now) {
  const named = verbsOf(member).includes('tallies.read');
  const poll = flat(
    await db.one(
      `select ${POLL_FIELDS}, ${resultFields({ named })} ${FROM_VISIBLE} and p.id = $id`,
      { ...viewer(member), id, now },
    ),
  );
  return withVerbs(
    member,
    may(member, 'tallies.read', poll) ? poll : withoutNames(poll),
  );
}

/** A poll with its candidates, held against other changes until the transaction ends. */
export const lockPoll = (db, member, id, now) =>
  db.one(
    `select ${POLL_FIELDS}, ${jsonRows(`
       select d.id, d.starts_at as "startsAt"
       from poll_candidates d where d.poll_id = p.id`)} as candidates
     ${FROM_VISIBLE} and p.id = $id for no key update`,
    { ...viewer(member), id, now },
  );

/** The same lock, for someone who is not signed in. */
export const holdPoll = (db, id) =>
  db.run(
    'select from polls where club_id = $club and id = $id for no key update',
    { id },
  );

export const insertPoll = (db, { candidates, ...poll }, now) =>
  db.one(
    `with poll as (
       insert into polls (club_id, committee_id, title, description, closes_at, created_at)
       values ($club, $committeeId, $title, $description, $closesAt, $now)
       returning id
     ), dates as (
       insert into poll_candidates (club_id, poll_id, starts_at)
       select $club, poll.id, unnest($starts::timestamptz[]) from poll
     )
     select id from poll`,
    {
      committeeId: null,
      description: null,
      ...poll,
      starts: candidates.map(({ startsAt }) => startsAt),
      now,
    },
  );

export const updatePoll = (db, poll) =>
  db.run(
    `update polls set title = $title, description = $description, closes_at = $closesAt,
       fixed_candidate_id = $fixedCandidateId, event_id = $eventId
     where club_id = $club and id = $id`,
    poll,
  );

export const deletePoll = (db, id) =>
  db.run('delete from polls where club_id = $club and id = $id', { id });
