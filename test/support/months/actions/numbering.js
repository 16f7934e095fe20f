import assert from 'node:assert/strict';
import fc from 'fast-check';
import { oneOf } from '../commands.js';
import { comingEvents } from '../model.js';

// Any first edit of a poll's event sends its invitation.
const settledEvents = model =>
  comingEvents(model).filter(({ awaitsEditor }) => !awaitsEditor);

export default {
  // The model is left as it is, since a number causes no message.
  renumber: {
    weight: 2,
    given: {
      event: oneOf(settledEvents),
      number: fc.constantFrom(2411, 2412, null),
    },
    says: ({ event, number }) =>
      `Number the meetings from ${event.name} on: ${number ?? 'none'}`,
    async run(model, { secretary }, { event, number }) {
      const saved = await secretary.patch(`/events/${event.id}`, { number });
      assert.equal(saved.number, number);
    },
  },
};
