import { givenAnswers, withPlaces } from './answers.js';
import { hearsOfEvent } from './audience.js';
import { isExpectedIfSilent } from './expected.js';
import { jsonRow } from './fragments.js';
import { languageOf } from './members.js';
import { eventFacts } from './messageKinds.js';
import { replyToOf } from './office.js';
import { responseFields } from './responses.js';

/** The member's token for the event, which is made if they have none. */
export async function ensureReplyToken(db, { eventId, memberId }) {
  const { token } = await db.one(
    `insert into reply_tokens as kept (club_id, event_id, member_id)
     values ($club, $eventId, $memberId)
     on conflict (event_id, member_id) do update set token = kept.token
     returning token`,
    { eventId, memberId },
  );
  return token;
}

/** What the reply page shows, while the member is in the event's audience. */
export async function findInvitation(db, { eventId, memberId }, now) {
  const { event, given, ...invitation } = await db.one(
    `select m.name, ${languageOf('m', 'c')} as language, ${replyToOf('c')} as "replyTo",
       ${jsonRow(`select e.status, e.agenda, e.questions, ${eventFacts('e')}`)} as event,
       ${givenAnswers('e')} as given, ${isExpectedIfSilent('e', 'm')} as "expectedIfSilent",
       ${jsonRow(`
         select ${responseFields('r', 'e.questions')} from responses r
         where r.event_id = e.id and r.member_id = m.id`)} as response
     from events e
     join clubs c on c.id = e.club_id
     join members m on ${hearsOfEvent('e', 'm')}
     where e.club_id = $club and e.id = $eventId and m.id = $memberId`,
    { eventId, memberId, now },
  );
  const questions = withPlaces(event.questions, given);
  return { ...invitation, event: { ...event, questions } };
}
