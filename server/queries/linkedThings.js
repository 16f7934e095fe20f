import { givenAnswers } from './answers.js';
import { isExpectedIfSilent } from './expected.js';
import { jsonRow } from './fragments.js';
import { eventFacts } from './messageKinds.js';
import { linkReader } from './personalLinks.js';
import { responseFields } from './responses.js';

// What each kind of personal link shows its holder.

export const linkedInvitation = linkReader(
  'reply',
  `select ${jsonRow(`select e.status, e.agenda, e.questions, ${eventFacts('e')}`)} as event,
     ${givenAnswers('e')} as given, ${isExpectedIfSilent('e', 'm')} as "expectedIfSilent",
     ${jsonRow(`
       select ${responseFields('r', 'e.questions')} from responses r
       where r.event_id = e.id and r.member_id = m.id`)} as response`,
);
