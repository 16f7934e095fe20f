import fc from 'fast-check';
import { arriveAt, waitUntil } from '../club.js';
import { HOUR } from '../time.js';

export default {
  wait: {
    weight: 10,
    given: { hours: fc.constantFrom(1, 6, 24, 48, 96) },
    says: ({ hours }) => `${hours} h pass`,
    run: (model, club, { hours }) =>
      waitUntil(model, club, model.now + hours * HOUR),
  },

  stall: {
    weight: 1,
    given: { hours: fc.constantFrom(30, 96) },
    says: ({ hours }) => `No job runs for ${hours} h`,
    run: (model, club, { hours }) =>
      arriveAt(model, club, model.now + hours * HOUR),
  },
};
