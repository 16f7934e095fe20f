import { expect, test } from '@playwright/test';
import { unitedPeriods } from '../../server/rules/merging.js';

const TODAY = '2027-04-05';

/** From "member 2015-07-01 2020-06-30 ?", where the end may be missing or in doubt. */
const periodsOf = lines =>
  lines.map(line => {
    const [kind, from, to = null, doubt] = line.split(' ');
    return { kind, from, to, endUnknown: doubt === '?' };
  });

for (const [what, kept, other, united] of [
  [
    'overlapping periods become one',
    ['member 2020-01-01'],
    ['member 2015-07-01 2021-06-30'],
    ['member 2015-07-01'],
  ],
  [
    'time away stays',
    ['member 2015-07-01 2018-06-30'],
    ['member 2027-05-01'],
    ['member 2015-07-01 2018-06-30', 'member 2027-05-01'],
  ],
  [
    'the kept kind wins the days of both',
    ['honorary 2020-01-01'],
    ['member 2015-07-01'],
    ['member 2015-07-01 2019-12-31', 'honorary 2020-01-01'],
  ],
  [
    'staff take no past day from a member',
    ['staff 2020-01-01'],
    ['member 2015-07-01'],
    ['member 2015-07-01 2027-04-04', 'staff 2027-04-05'],
  ],
  [
    'a known end settles an unknown one',
    ['member 2015-07-01 2019-03-05 ?'],
    ['member 2016-01-01 2020-06-30'],
    ['member 2015-07-01 2020-06-30'],
  ],
  [
    'a first joining with no known end is still asked about',
    ['member 2020-01-01'],
    ['member 2005-07-01 -infinity ?'],
    ['member 2005-07-01 -infinity ?', 'member 2020-01-01'],
  ],
  [
    'two who count nowhere keep the earlier date',
    ['member 2020-01-01 -infinity ?'],
    ['member 2005-07-01 -infinity ?'],
    ['member 2005-07-01 -infinity ?'],
  ],
]) {
  test(`in a merge, ${what}`, () => {
    expect(unitedPeriods(periodsOf(kept), periodsOf(other), TODAY)).toEqual(
      periodsOf(united),
    );
  });
}
