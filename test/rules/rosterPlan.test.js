import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { newMember } from '../../server/rules/members.js';
import { planImport } from '../../server/rules/roster/plan.js';
import { readRoster } from '../support/rosters.js';

const TODAY = '2027-04-05';

const rowsOf = people =>
  people.map((person, i) => ({
    line: i + 2,
    seats: [],
    kept: [],
    particulars: [],
    notes: [],
    // A row has no key for what is blank.
    ...JSON.parse(JSON.stringify(person)),
  }));
const plan = (file, members, answers = {}) =>
  planImport({ people: rowsOf(file), otherNames: [] }, members, {
    today: TODAY,
    answers,
  });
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
  ['a', 'b', ['line 2']],
  ['a', 'ab', ['unchanged', 'created']],
  ['', 'ab', ['created', 'created']],
  ['', 'a--', ['created']],
  ['a-', '-a', ['unchanged', 'unchanged']],
  ['ab', '-', ['line 2']],
  ['--', 'a', ['line 2']],
  ['-', 'ab', ['line 2', 'line 3']],
  ['', 'ab-', ['created', 'created', 'line 4']],
]) {
  test(`namesakes: “${club}” in the club and “${file}” in the file`, () => {
    const { entries, doubts } = plan(taros(file), membersOf(taros(club)));
    expect([
      ...entries.map(({ outcome }) => outcome),
      ...doubts.map(({ line }) => `line ${line}`),
    ]).toEqual(expected);
  });
}

const ADA = {
  name: 'Ada Jane Verrow',
  email: 'ada@example.org',
  phone: '202-555-0101',
  joinedOn: '2019-07-01',
  memberNumber: '0042',
};
const { name, email, phone, joinedOn } = ADA;

for (const [row, expected] of [
  [{ name: 'Ada Oake', memberNumber: '42' }, 'updated Ada Oake'],
  [{ name: 'A. Verrow', memberNumber: '42' }, `unchanged ${name}`],
  [{ name: 'VERROW, Ada Jane' }, `unchanged ${name}`],
  [{ name, email, memberNumber: '43' }, `updated ${name}`],
  [{ name: 'Ben Verrow', email }, 'created Ben Verrow'],
  [{ name, memberNumber: '43' }, 'asked'],
  [{ name: 'Ada Verrow' }, 'asked'],
  [{ name: 'Ada Oake', email, phone }, 'asked'],
  [{ name: 'Ada Oake', email, joinedOn }, 'asked'],
]) {
  test(`the row ${Object.values(row)} is ${expected}`, () => {
    const { entries, doubts } = plan([row], membersOf([ADA]));
    expect([
      ...entries.map(({ outcome, after }) => `${outcome} ${after.name}`),
      ...doubts.map(() => 'asked'),
    ]).toEqual([expected]);
  });
}

test('a newcomer with a member’s old number does not take over their records', () => {
  const { entries, problems, doubts } = plan(
    [
      { name: 'Ben Oake', memberNumber: '42' },
      { ...ADA, memberNumber: '43' },
    ],
    membersOf([ADA]),
  );
  expect([...problems, ...doubts]).toEqual([]);
  expect(entries).toMatchObject([
    { outcome: 'created', after: { name: 'Ben Oake' } },
    { before: { name }, after: { name, memberNumber: '43' } },
  ]);
});

test('the secretariat keeps the address that they sign in with', () => {
  const members = membersOf([{ ...ADA, role: 'secretariat' }]);
  const row = { name, email: 'old@example.org', phone: '202-555-0102' };
  expect(
    plan([row], members, { 'person:2': members[0].id }).entries,
  ).toMatchObject([
    { after: { email, phone: row.phone }, notes: ['keepsAddress'] },
  ]);
});

test('namesakes whom only a spare column tells apart are asked about', async () => {
  async function asked(rows) {
    const reading = await readRoster(`No.,Name,Company,E-mail\n${rows}`);
    const { doubts } = planImport(reading, [], { today: TODAY, answers: {} });
    return doubts.map(({ line, value }) => `${line} ${value}`);
  }
  expect(await asked('1,Ben Oake,Mill\n2,Ben Oake,Forge')).toEqual(['3 Forge']);
  expect(await asked('1,Ben Oake,Mill\n2,Ben Oake,')).toEqual([]);
  expect(
    await asked(`1,Ben Oake,Mill,${email}\n2,Ben Oake,Forge,${email}`),
  ).toEqual([]);
});

test('no answer makes two rows one member, or gives two people one number', () => {
  const members = membersOf([ADA]);
  const [{ id }] = members;
  const twice = plan(
    ['a', 'b'].map(letter => ({ name, email: `${letter}@example.org` })),
    members,
    { 'person:2': id, 'person:3': id },
  );
  expect(twice.entries.map(({ outcome }) => outcome)).toEqual([
    'updated',
    'created',
  ]);

  const { problems } = plan(
    [ADA, { name: 'Ben', memberNumber: '42' }],
    members,
    { 'disagrees:3': 'other', 'person:2': id },
  );
  expect(problems).toMatchObject([{ line: 3, code: 'members.numberTaken' }]);
});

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
      const first = plan(file, members);
      fc.pre(first.problems.length + first.doubts.length === 0);
      const untouched = members.filter(member =>
        first.entries.every(({ before }) => before !== member),
      );
      const saved = membersOf(first.entries.map(({ after }) => after));
      const second = plan(file, [...untouched, ...saved]);
      expect([...second.problems, ...second.doubts]).toEqual([]);
      expect(
        second.entries.map(({ outcome, after }) => [outcome, after.id]),
      ).toEqual(saved.map(({ id }) => ['unchanged', id]));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
