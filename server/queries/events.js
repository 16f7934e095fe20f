import { may, verbsOf, verbsOn, withVerbs } from '../rights.js';
import {
  givenAnswers,
  lacksDetails,
  withPlaces,
  withTotals,
} from './answers.js';
import {
  dayOfEvent,
  inEventAudience,
  TODAY,
  viewer,
  viewerIs,
  viewerSeesEvent,
} from './audience.js';
import { documentsOf, eachWithVerbs } from './documents.js';
import {
  DETAIL_FIELDS,
  DETAILS_BUT_AGENDA,
  SUMMARY_FIELDS,
} from './eventFields.js';
import { isExpectedIfSilent } from './expected.js';
import { inPeriod, jsonRow, jsonRows, withJsonField } from './fragments.js';
import { acceptsReplies, responseFields } from './responses.js';
import { tallyOf } from './tally.js';
import {
  BRIEF_TURNOUT,
  VIEWERS_RECORD,
  withTurnoutFor,
  withWhatHappened,
} from './turnout.js';

// Every day that it touches, as one that runs past midnight has two.
const IS_TODAY = `(${dayOfEvent('e')} <= ${TODAY} and e.ends_at > ${TODAY})`;

const IS_FOR_VIEWER = viewerIs(inEventAudience, 'e');

const VIEWERS_RESPONSE =
  'from responses r where r.event_id = e.id and r.member_id = $viewerId';

const REPLY_FIELDS = `
  ${acceptsReplies('e')} as open,
  ${jsonRow(`select ${responseFields('r', 'e.questions')} ${VIEWERS_RESPONSE}`)} as "myResponse"`;

const VIEWER_FIELDS = `
  ${REPLY_FIELDS}, ${IS_FOR_VIEWER} as "inAudience",
  e.expect_silent and (
    select ${isExpectedIfSilent('e', 'viewer')} from members viewer
    where viewer.id = $viewerId) as "expectedIfSilent"`;

const selectUpcoming = viewerFields => `
  select ${SUMMARY_FIELDS}, ${viewerFields}, left(e.agenda, 200) as "agendaOpening" from events e
  where e.club_id = $club and e.status = 'scheduled' and e.ends_at > $now`;

export const NEXT_MEETING = jsonRow(
  `${selectUpcoming(VIEWER_FIELDS)} and e.type = 'regular_meeting' order by e.ends_at limit 1`,
);

export const UNANSWERED_EVENTS = jsonRows(`
  ${selectUpcoming(`${REPLY_FIELDS}, true as "inAudience"`)}
    and e.invited_at is not null and ${acceptsReplies('e')}
    and ${IS_FOR_VIEWER} and not exists (
      select ${VIEWERS_RESPONSE} and not ${lacksDetails('r', 'e.questions')})
  order by e.deadline_at`);

export const TODAYS_DOORS = jsonRows(`
  select ${SUMMARY_FIELDS} from events e
  where e.club_id = $club and e.status = 'scheduled' and ${IS_TODAY} and ${viewerSeesEvent('e')}
  order by e.starts_at, e.id`);

export async function listEvents(db, member, { from, to }, now) {
  const readsTallies = verbsOf(member).includes('tallies.read');
  const events = await db.many(
    `select ${SUMMARY_FIELDS}, ${VIEWER_FIELDS}, ${VIEWERS_RECORD} as "myRecord"
       ${readsTallies ? `, ${BRIEF_TURNOUT} as turnout` : ''}
     from events e
     where e.club_id = $club and ${viewerSeesEvent('e')} and ${inPeriod('e')}
     order by e.starts_at, e.id`,
    { ...viewer(member), from, to, now },
  );
  return events.map(event => withTurnoutFor(member, event));
}

/** Its meetings all have the one `agenda`, and a copy for each may not fit in memory. */
export async function listNewSeries(db, member, { id, agenda = null }, now) {
  const events = await db.many(
    `select ${SUMMARY_FIELDS}, ${DETAILS_BUT_AGENDA}, ${VIEWER_FIELDS} from events e
     where e.club_id = $club and e.series_id = $id
     order by e.starts_at`,
    { ...viewer(member), id, now },
  );
  return events.map(event => ({ ...event, agenda }));
}

const selectDetails = member => `
  select ${SUMMARY_FIELDS}, ${DETAIL_FIELDS}, ${VIEWER_FIELDS}, ${IS_TODAY} as "isToday",
    (select k.name from committees k where k.id = e.committee_id) as "committeeName",
    ${givenAnswers('e')} as given, ${documentsOf('e')} as documents
    ${verbsOf(member).includes('tallies.read') ? `, ${tallyOf('e', member)}::text as tally` : ''}
  from events e where e.club_id = $club and ${viewerSeesEvent('e')}`;

const statementsByRights = new Map();

/** Its text is long, and depends only on what the member may do, so it is written once. */
function selectOne(member) {
  const rights = `${verbsOf(member)} ${verbsOn(member)}`;
  if (!statementsByRights.has(rights))
    statementsByRights.set(rights, `${selectDetails(member)} and e.id = $id`);
  return statementsByRights.get(rights);
}

/** As JSON, so that a long tally is sent on as it came, and not parsed and written again. */
async function detailFor(db, member, { tally, given, ...event }) {
  const detail = JSON.stringify({
    ...withVerbs(member, await withWhatHappened(db, member, event)),
    documents: eachWithVerbs(member, event.documents),
    questions: withPlaces(event.questions, given),
  });
  if (!may(member, 'tallies.read', event)) return detail;
  const totals = JSON.stringify(withTotals(event.questions, given));
  return withJsonField(
    detail,
    'tally',
    withJsonField(tally, 'questions', totals),
  );
}

/** An event as this member may see it. Until it is held, that is one statement, tally and all. */
export async function findEventJson(db, member, id, now) {
  const row = await db.one(selectOne(member), {
    ...viewer(member),
    id,
    now,
  });
  return detailFor(db, member, row);
}

export const findEvent = async (db, member, id, now) =>
  JSON.parse(await findEventJson(db, member, id, now));

/** Those of these events that the member may see, each as `findEvent` gives it. */
export async function listEventDetails(db, member, ids, now) {
  const rows = await db.many(
    `${selectDetails(member)} and e.id = any($ids) order by e.starts_at, e.id`,
    { ...viewer(member), ids, now },
  );
  return Promise.all(
    rows.map(async row => JSON.parse(await detailFor(db, member, row))),
  );
}

/** What rights on an event rest on, held until the transaction ends. */
export const lockVisibleEvent = (db, member, id, now) =>
  db.one(
    `select ${SUMMARY_FIELDS}, ${IS_TODAY} as "isToday" from events e
     where e.club_id = $club and e.id = $id and ${viewerSeesEvent('e')}
     for no key update`,
    { ...viewer(member), id, now },
  );
