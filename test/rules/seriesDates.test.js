import { expect, test } from '@playwright/test';
import { seriesDates } from '../../common/seriesDates.js';

const tuesdays = pattern =>
  seriesDates({
    from: '2027-02-02',
    until: '2027-03-30',
    weekday: 2,
    ...pattern,
  }).map(date => date.slice(5));

test('every n weeks counts from the first such weekday, with both ends included', () => {
  expect(tuesdays({ everyWeeks: 4 })).toEqual(['02-02', '03-02', '03-30']);
  expect(tuesdays({ everyWeeks: 4, from: '2027-02-03' })).toEqual([
    '02-09',
    '03-09',
  ]);
});

test('the last week may be the fourth or the fifth, and is never doubled', () => {
  expect(tuesdays({ weeksOfMonth: [1, -1] })).toEqual([
    '02-02',
    '02-23',
    '03-02',
    '03-30',
  ]);
  expect(tuesdays({ weeksOfMonth: [4, -1] })).toEqual([
    '02-23',
    '03-23',
    '03-30',
  ]);
  expect(tuesdays({ weeksOfMonth: [5] })).toEqual(['03-30']);
});
