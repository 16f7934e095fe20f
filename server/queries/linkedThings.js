import { givenAnswers } from './answers.js';
import { dayOfEvent, sees } from './audience.js';
import { fileFields } from './documentFields.js';
import { isExpectedIfSilent } from './expected.js';
import { jsonRow, jsonRows } from './fragments.js';
import { eventFacts } from './messageKinds.js';
import { linkReader } from './personalLinks.js';
import { answersOf } from './pollAnswers.js';
import { statusOf } from './polls.js';
import { responseFields } from './responses.js';

// What each kind of personal link shows its holder.

export const linkedInvitation = linkReader(
  'reply',
  `select ${jsonRow(`select e.id, e.revision, e.updated_at as "updatedAt",
       e.status, e.agenda, e.questions, ${eventFacts('e')}`)} as event,
     ${givenAnswers('e')} as given, ${isExpectedIfSilent('e', 'm')} as "expectedIfSilent",
     ${jsonRow(`
       select ${responseFields('r', 'e.questions')} from responses r
       where r.event_id = e.id and r.member_id = m.id`)} as response`,
);

export const linkedPoll = linkReader(
  'poll',
  `select p.title, p.description, p.closes_at as "closesAt", ${statusOf('p')} as status,
     p.fixed_candidate_id as "fixedCandidateId", ${answersOf('p', 'm.id')} as "myAnswers",
     ${jsonRows(`
       select id, starts_at as "startsAt" from poll_candidates
       where poll_id = p.id order by starts_at`)} as candidates,
     ${jsonRow(`
       select e.starts_at as "startsAt", e.status from events e
       where e.id = p.event_id and ${sees('e.committee_id', 'm.id', dayOfEvent('e'))}`)} as event`,
);

export const linkedFile = linkReader('file', `select ${fileFields('d')}`);
