import { expect, test } from '@playwright/test';
import { eventOfPoll } from '../../server/rules/polls.js';
import { bestCandidates } from '../../utils/polls.js';

const bestOf = (...counts) =>
  bestCandidates(
    counts.map(([yes, maybe], id) => ({ id, counts: { yes, maybe } })),
  ).map(({ id }) => id);

test('the best date has the most ○, then the most △, and ties share it', () => {
  expect(bestOf([2, 9], [3, 0])).toEqual([1]);
  expect(bestOf([3, 1], [3, 0])).toEqual([0]);
  expect(bestOf([3, 1], [1, 1], [3, 1])).toEqual([0, 2]);
  expect(bestOf([0, 0], [0, 0])).toEqual([]);
});

test('a fixed date’s deadline keeps its wall-clock time across a clock change', () => {
  const club = { timezone: 'America/New_York' };
  const { deadlineAt } = eventOfPoll(
    club,
    {},
    '2027-11-07T18:00:00-05:00',
    new Date('2027-10-01'),
  );
  expect(deadlineAt).toBe('2027-11-06T18:00:00-04:00');
});
