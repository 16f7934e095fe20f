import assert from 'node:assert/strict';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { follows, standingOf } from '../../common/membership.js';
import { kinds } from '../../common/schemas/members.js';
import { shiftDate } from '../../common/time.js';
import { changedPeriods } from '../../server/rules/membership.js';

const TODAY = '2027-04-05';
const SINCE_2020 = [{ kind: 'member', from: '2020-07-01', to: null }];

const after = (...steps) =>
  steps
    .reduce((periods, step) => changedPeriods(periods, step, TODAY), SINCE_2020)
    .map(({ kind, from, to }) => `${kind} ${from} ${to}`);

test('leaving and rejoining make a list of periods', () => {
  const left = { active: false, leftOn: '2024-06-30' };
  expect(after(left, { active: true, kind: 'honorary' })).toEqual([
    'member 2020-07-01 2024-06-30',
    `honorary ${TODAY} null`,
  ]);
  expect(after(left, { active: true }, { rejoinedOn: '2026-07-01' })).toEqual([
    'member 2020-07-01 2024-06-30',
    'member 2026-07-01 null',
  ]);
});

test('a slip that is undone the same day leaves no trace', () => {
  expect(after({ active: false }, { active: true })).toEqual(after());
  expect(after({ kind: 'staff' }, { kind: 'member' })).toEqual(after());
});

test('a change of kind starts today', () => {
  expect(after({ kind: 'honorary' })).toEqual([
    'member 2020-07-01 2027-04-04',
    `honorary ${TODAY} null`,
  ]);
});

test('dates out of order are refused, by their field', () => {
  for (const [steps, field] of [
    [[{ active: false, leftOn: '2027-04-06' }], 'leftOn'],
    [[{ active: false, leftOn: '2020-06-30' }], 'leftOn'],
    [[{ leftOn: TODAY }], 'leftOn'],
    [[{ active: false }, { joinedOn: '2027-05-01' }], 'joinedOn'],
    [
      [{ active: false }, { active: true, rejoinedOn: '2027-04-01' }],
      'rejoinedOn',
    ],
  ])
    expect(() => after(...steps)).toThrow(new RegExp(`^${field}:`));
});

test('whatever is changed, periods stay in order and only the last can be open', () => {
  const day = fc.integer({ min: -6, max: 12 }).map(n => shiftDate(TODAY, n));
  const change = fc.record(
    {
      active: fc.boolean(),
      kind: fc.constantFrom(...kinds),
      joinedOn: day,
      leftOn: day,
      rejoinedOn: day,
    },
    { requiredKeys: [] },
  );
  const sparse = fc
    .tuple(
      change,
      fc.subarray(['active', 'kind', 'joinedOn', 'leftOn', 'rejoinedOn']),
    )
    .map(([all, fields]) =>
      Object.fromEntries(fields.map(field => [field, all[field] ?? null])),
    );

  fc.assert(
    fc.property(fc.array(sparse, { maxLength: 12 }), changes => {
      let periods = SINCE_2020;
      changes.forEach((step, i) => {
        const today = shiftDate(TODAY, i);
        const { active } = standingOf(periods);
        try {
          periods = changedPeriods(periods, step, today);
        } catch (error) {
          assert.equal(error.code, 'invalid');
          return;
        }
        const standing = standingOf(periods);
        assert.equal(standing.active, step.active ?? active);
        assert(!(standing.leftOn > today));
        periods.slice(1).forEach((period, at) => {
          const earlier = periods[at];
          assert(earlier.from < period.from && earlier.to < period.from);
          assert(!follows(earlier, period) || earlier.kind !== period.kind);
        });
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
