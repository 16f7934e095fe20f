import assert from 'node:assert/strict';
import fc from 'fast-check';
import { importBook, previewBook } from '../../books.js';
import { oneOf } from '../commands.js';

const DAY = '2025-10-15';

const oldHands = ({ people }) =>
  people.filter(person => person.active && person.periods[0]?.from <= DAY);

export default {
  importBook: {
    weight: 1,
    // Neither mark keeps anyone from being deleted.
    given: { person: oneOf(oldHands), mark: fc.constantFrom('A', 'E') },
    says: ({ person, mark }) =>
      `An old book is imported, with ${mark} for ${person.name}`,
    async run(model, club, { person, mark }) {
      const book = `Name,${DAY}\n${person.name},${mark}`;
      assert.deepEqual((await importBook(club, book)).problems, []);
      const { changes } = await previewBook(club, book);
      assert.deepEqual(Object.values(changes).filter(Boolean), []);
    },
  },
};
