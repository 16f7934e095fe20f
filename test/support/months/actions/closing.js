import fc from 'fast-check';
import { mark } from '../../attendance.js';
import { waitUntil } from '../club.js';
import { oneOf } from '../commands.js';
import { audienceOf } from '../model.js';
import { presentAtFirst } from '../sheets.js';
import { DAY, SECOND } from '../time.js';

const aHeldEvent = oneOf(({ events }) => events.filter(({ held }) => held));

function firstRecords(model, event) {
  const present = presentAtFirst(model, event);
  return new Map(
    audienceOf(model, event).map(person => [
      person,
      present.includes(person) ? 'present' : 'absent',
    ]),
  );
}

export default {
  close: {
    weight: 4,
    given: {
      event: oneOf(({ events, now }) =>
        events.filter(
          ({ ended, held, endsAt }) =>
            !ended && !held && endsAt < now + 5 * DAY,
        ),
      ),
    },
    says: ({ event }) => `${event.name} is closed, once it is over`,
    async run(model, club, { event }) {
      await waitUntil(model, club, event.endsAt + SECOND);
      await mark(club, event);
      Object.assign(event, {
        held: true,
        records: event.reopened ? event.records : firstRecords(model, event),
      });
    },
  },

  correctSheet: {
    weight: 4,
    given: {
      event: aHeldEvent,
      person: oneOf((model, { event }) => [...event.records.keys()]),
      result: fc.constantFrom('present', 'absent', 'excused'),
    },
    says: ({ event, person, result }) =>
      `${person.name} was ${result} at ${event.name} after all`,
    async run(model, club, { event, person, result }) {
      await mark(club, event, { [result]: [person] });
      event.records.set(person, result);
    },
  },

  reopen: {
    weight: 2,
    given: { event: aHeldEvent },
    says: ({ event }) => `${event.name} is reopened`,
    async run(model, { secretary }, { event }) {
      await secretary.post(`/events/${event.id}/reopen`);
      Object.assign(event, { held: false, reopened: true });
    },
  },

  countAsMakeup: {
    weight: 2,
    given: {
      // Any first edit of a poll's event sends its invitation.
      event: oneOf(({ events }) =>
        events.filter(({ ended, awaitsEditor }) => !ended && !awaitsEditor),
      ),
    },
    says: ({ event }) =>
      `${event.name} ${event.countsAsMakeup ? 'no longer' : 'now'} counts as a make-up`,
    async run(model, { secretary }, { event }) {
      const change = { countsAsMakeup: !event.countsAsMakeup };
      await secretary.patch(`/events/${event.id}`, {
        ...change,
        countsForAttendance: false,
      });
      Object.assign(event, change);
    },
  },
};
