import assert from 'node:assert/strict';
import fc from 'fast-check';
import { oneOf } from '../commands.js';
import { comingEvents } from '../model.js';
import { expectedAt } from '../sheets.js';

export default {
  addMeals: {
    weight: 1,
    given: { event: oneOf(comingEvents), extra: fc.nat(3) },
    says: ({ event, extra }) => `${event.name} needs ${extra} extra meals`,
    async run(model, { secretary }, { event, extra }) {
      await secretary.patch(`/events/${event.id}/meals`, { extra });
      const { tally } = await secretary.get(`/events/${event.id}`);
      const { total, visitors } = tally.meals;
      assert.equal(total - visitors, expectedAt(model, event).length + extra);
    },
  },
};
