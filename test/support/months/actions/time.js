import fc from 'fast-check';
import { arriveAt } from '../club.js';
import { nextDueTime } from '../messages.js';
import { HOUR, SECOND } from '../time.js';

export default {
  wait: {
    weight: 10,
    given: { hours: fc.constantFrom(1, 6, 24, 48, 96) },
    says: ({ hours }) => `${hours} h pass`,
    async run(model, club, { hours }) {
      const end = model.now + hours * HOUR;
      while (model.now < end)
        await arriveAt(model, club, Math.min(end, nextDueTime(model) + SECOND));
    },
  },

  stall: {
    weight: 1,
    given: { hours: fc.constantFrom(30, 96) },
    says: ({ hours }) => `No job runs for ${hours} h`,
    run: (model, club, { hours }) =>
      arriveAt(model, club, model.now + hours * HOUR),
  },
};
