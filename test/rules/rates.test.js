import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { shiftDate } from '../../common/time.js';
import { creditMakeups } from '../../server/rules/credits.js';
import { percent } from '../../server/rules/rates.js';

test('a rate is rounded half up, on integers', () => {
  expect(percent(23, 80)).toBe(28.8);
  expect(percent(2, 3)).toBe(66.7);
  expect(percent(0, 4)).toBe(0);
  expect(percent(0, 0)).toBeNull();
});

test('every rate of up to 400 meetings is within half a tenth, the half going up', () => {
  const wrong = [];
  for (let whole = 1; whole <= 400; whole += 1) {
    for (let part = 0; part <= whole; part += 1) {
      const tenths = Math.round(percent(part, whole) * 10);
      const twiceOver = 2 * (tenths * whole - part * 1000);
      if (twiceOver > whole || twiceOver <= -whole) wrong.push([part, whole]);
    }
  }
  expect(wrong).toEqual([]);
});

const dated = dates => dates.map(date => ({ date }));

/** The date of the absence that each make-up covers. */
function covered(makeupDates, absenceDates, makeupWindowDays = 14) {
  const makeups = dated(makeupDates);
  const credits = creditMakeups(
    { makeups, absences: dated(absenceDates) },
    { makeupWindowDays, fiscalYearStartMonth: 7 },
  );
  return makeups.map(makeup => credits.get(makeup)?.date ?? null);
}

test('a make-up takes the nearest absence, and the earlier of two as near', () => {
  const absences = ['2027-04-06', '2027-04-20'];
  expect(covered(['2027-04-14'], absences)).toEqual(['2027-04-20']);
  expect(covered(['2027-04-13'], absences)).toEqual(['2027-04-06']);
});

test('make-ups choose by date, then by creation', () => {
  const absence = '2027-04-13';
  expect(covered(['2027-04-14', '2027-04-01'], [absence])).toEqual([
    null,
    absence,
  ]);
  expect(covered(['2027-04-14', '2027-04-14'], [absence])).toEqual([
    absence,
    null,
  ]);
});

test('with no window in days, a make-up stays within its fiscal year', () => {
  expect(covered(['2027-06-30'], ['2026-07-01', '2027-07-01'], null)).toEqual([
    '2026-07-01',
  ]);
});

test('no absence is covered twice, and none in reach of an unused make-up is left', () => {
  const day = fc.integer({ min: 0, max: 90 });
  const dateOf = offset => shiftDate('2027-02-01', offset);
  fc.assert(
    fc.property(fc.array(day), fc.uniqueArray(day), (visits, missed) => {
      const taken = covered(visits.map(dateOf), missed.map(dateOf).sort());
      const used = taken.filter(Boolean);
      expect(new Set(used).size).toBe(used.length);
      visits.forEach((visit, i) => {
        const inReach = missed
          .filter(other => Math.abs(other - visit) <= 14)
          .map(dateOf);
        if (taken[i]) expect(inReach).toContain(taken[i]);
        else expect(used).toEqual(expect.arrayContaining(inReach));
      });
    }),
    { seed: 4, numRuns: 300 },
  );
});
