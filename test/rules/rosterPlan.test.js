import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { newMember } from '../../server/rules/members.js';
import { planImport } from '../../server/rules/roster/plan.js';

const TODAY = '2027-04-05';

const rowsOf = people =>
  people.map((person, i) => ({
    line: i + 2,
    committees: [],
    ...person,
  }));
const membersOf = people =>
  people.map(person => newMember({ committees: [], ...person }, TODAY));

/** Namesakes by their addresses; "-" has none. */
const taros = addresses =>
  [...addresses].map(letter => ({
    name: 'Taro',
    email: letter === '-' ? undefined : `${letter}@example.org`,
  }));

for (const [club, file, expected] of [
  ['a', 'a', ['unchanged']],
  ['a', '-', ['unchanged']],
  ['-', 'a', ['updated']],
  ['a', 'b', ['created']],
  ['', 'ab', ['created', 'created']],
  ['', 'a--', ['created']],
  ['a-', '-a', ['unchanged', 'unchanged']],
  ['ab', '-', ['line 2']],
  ['--', 'a', ['line 2']],
  ['-', 'ab', ['line 2', 'line 3']],
  ['', 'ab-', ['created', 'created', 'line 4']],
]) {
  test(`namesakes: “${club}” in the club and “${file}” in the file`, () => {
    const { entries, problems } = planImport(
      rowsOf(taros(file)),
      membersOf(taros(club)),
      TODAY,
    );
    expect([
      ...entries.map(({ outcome }) => outcome),
      ...problems.map(({ line }) => `line ${line}`),
    ]).toEqual(expected);
  });
}

test('whatever the club and the file, a second import changes nothing', () => {
  const people = fc.array(
    fc.record({
      name: fc.constantFrom('Taro', 'TARO', 'Hana'),
      email: fc.constantFrom(
        undefined,
        'a@example.org',
        'b@example.org',
        'c@example.org',
      ),
      phone: fc.constantFrom(undefined, '090-1', '0901', '090-2'),
    }),
    { maxLength: 5 },
  );
  fc.assert(
    fc.property(people, people, (club, file) => {
      const members = membersOf(club);
      const first = planImport(rowsOf(file), members, TODAY);
      fc.pre(first.problems.length === 0);
      const untouched = members.filter(member =>
        first.entries.every(({ before }) => before !== member),
      );
      const saved = membersOf(first.entries.map(({ after }) => after));
      const second = planImport(rowsOf(file), [...untouched, ...saved], TODAY);
      expect(second.problems).toEqual([]);
      expect(
        second.entries.map(({ outcome, after }) => [outcome, after.id]),
      ).toEqual(saved.map(({ id }) => ['unchanged', id]));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
