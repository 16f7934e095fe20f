import { oneOf } from '../commands.js';
import { debtsOf, tell } from '../messages.js';
import { isAhead, isOpen } from '../model.js';
import { attendersOf } from '../notices.js';
import { nameOfMeetings, someMeetings } from './events.js';

const isOwed = (model, kind, person, event) =>
  debtsOf(model, { kind, person }, event).length > 0;

const getsInvitation = (model, person, event) =>
  isOpen(model, event) &&
  model.now >= event.inviteAt &&
  (event.asked.get(person) !== person.email ||
    isOwed(model, 'invitation', person, event));

/** Whoever has not had the cancellation, or is about to be invited, can do without. */
function tellRestored(model, meetings) {
  const earlier = model.owed.length;
  tell(model, 'restoration', meetings);
  for (const { person, needed } of model.owed.slice(earlier)) {
    const isUnaware = meetings.some(event =>
      isOwed(model, 'cancellation', person, event),
    );
    for (const event of needed)
      if (isUnaware || getsInvitation(model, person, event))
        needed.delete(event);
  }
}

const isUnknown = ({ invitedAt, answers }) => !invitedAt && answers.size === 0;

export default {
  restore: {
    weight: 3,
    given: {
      ...someMeetings,
      event: oneOf(model =>
        model.events.filter(event => event.ended && isAhead(model, event)),
      ),
    },
    says: facts => `Restore ${nameOfMeetings(facts)}`,
    async run(model, { secretary }, { event, scope }) {
      await secretary.post(`/events/${event.id}/restore`, { scope });
      const meetings = model.events.filter(
        other =>
          other === event ||
          (scope === 'following' &&
            other.ended &&
            other.cancelledAt === event.cancelledAt &&
            other.startsAt > event.startsAt),
      );
      for (const meeting of meetings) meeting.ended = false;
      tellRestored(model, meetings);
    },
  },

  deleteEvent: {
    weight: 1,
    given: {
      event: oneOf(({ events }) =>
        events.filter(
          event => event.ended || (isUnknown(event) && !event.held),
        ),
      ),
    },
    says: ({ event }) => `Delete ${event.name}`,
    async run(model, { secretary }, { event }) {
      await secretary.delete(`/events/${event.id}`);
      Object.assign(event, {
        ended: true,
        lastAttenders: attendersOf(model, event),
      });
      model.deleted.push(
        ...model.events.splice(model.events.indexOf(event), 1),
      );
      for (const link of model.links)
        if (link.event === event) link.ended = true;
    },
  },
};
