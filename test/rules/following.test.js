import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { check } from '../../common/schemas/check.js';
import { eventSchema, meetingDetails } from '../../common/schemas/events.js';
import { shiftDate, shiftWallClock } from '../../common/time.js';
import { editedEvent, readTimes } from '../../server/rules/events.js';
import { followingEdits } from '../../server/rules/following.js';

// Its clocks go back on 7 November 2027, and forward on 12 March 2028.
const club = { timezone: 'America/New_York' };
const DAY = 24 * 60;

/** Times from such as `11-04 12:30-13:30`, with replies closing a day before. */
function at(text, deadlineMinutes = DAY) {
  const [, day, start, end] = /(\S+) (\S+)-(\S+)/.exec(text);
  const startsAt = `2027-${day}T${start}`;
  return readTimes(club, {
    startsAt,
    endsAt: `2027-${day}T${end}`,
    deadlineAt: shiftWallClock(startsAt, -deadlineMinutes),
  });
}

const meeting = facts => ({
  id: 'a-meeting',
  type: 'regular_meeting',
  committeeId: null,
  title: 'Lunch',
  place: 'Hotel',
  ...readTimes(club, {
    startsAt: facts.startsAt,
    inviteAt: shiftWallClock(facts.startsAt, -7 * DAY),
  }),
  ...facts,
});

function follow(changes, facts, ticked = [], first = at('11-04 12:30-13:30')) {
  const before = meeting(first);
  const edit = { before, after: editedEvent(club, before, changes) };
  const ticks = ticked.map(detail => ({ eventId: before.id, detail }));
  const [{ after, own }] = followingEdits(club, edit, [meeting(facts)], ticks);
  return { ...after, own };
}

test('what each later meeting makes of a lunch’s new times', () => {
  for (const [edited, later, becomes, ticked] of [
    ['11-05 12:30-13:30', '11-11 12:30-13:30', '11-12 12:30-13:30'],
    ['11-05 12:30-13:30', '11-06 18:30-20:30', '11-07 18:30-20:30'],
    ['11-04 12:30-14:00', '11-11 12:30-13:30', '11-11 12:30-14:00'],
    ['11-04 12:30-14:00', '11-11 18:30-20:30', '11-11 18:30-20:30'],
    ['11-04 12:30-14:00', '11-11 12:30-15:00', '11-11 12:30-15:00'],
    ['11-04 12:30-12:45', '11-11 13:00-13:30', '11-11 13:00-13:30'],
    ['11-03 07:00-08:00', '11-11 12:30-13:30', '11-10 07:00-08:00'],
    ['11-04 18:00-19:00', '11-11 12:30-15:00', '11-11 18:00-20:30'],
    ['11-04 18:00-19:00', '11-11 12:00-13:30', '11-11 12:00-13:30'],
    ['11-04 07:00-08:00', '11-11 18:30-20:30', '11-11 07:00-08:00', ['time']],
    ['11-05 12:30-13:30', '11-09 18:30-20:30', '11-12 18:30-20:30', ['day']],
  ]) {
    expect(
      follow(at(edited), at(later), ticked),
      `${edited}, ${later}`,
    ).toMatchObject(meeting(at(becomes)));
  }
});

test('a meeting keeps its own place or title unless that is ticked', () => {
  const changes = { place: 'Annex', title: 'Thursday lunch' };
  const visit = { ...at('11-11 12:30-13:30'), place: 'Pier', title: 'Visit' };
  expect(follow(changes, at('11-11 12:30-13:30'))).toMatchObject(changes);
  expect(follow(changes, visit, ['place'])).toMatchObject({
    place: 'Annex',
    title: 'Visit',
    own: ['place', 'title'],
  });
});

test('an agenda is offered only when it was edited, or nothing was', () => {
  const later = { ...at('11-11 18:30-20:30'), agenda: 'A talk' };
  expect(follow({ place: 'Annex' }, later).own).toEqual(['time']);
  expect(follow({ agenda: 'Dues' }, later).own).toEqual(['time', 'agenda']);
  expect(follow({}, later).own).toEqual(['time', 'agenda']);
});

test('no edit or tick puts a later meeting’s times out of order, or invites to it at once', () => {
  const halfHours = (min, max) => fc.integer({ min, max }).map(n => 30 * n);
  const timesAround = date =>
    fc
      .tuple(
        fc.nat(2),
        halfHours(0, 8),
        halfHours(1, 5),
        halfHours(0, 4),
        fc.nat(1),
      )
      .map(([days, start, length, lead, leadDays]) => {
        const startsAt = shiftWallClock(
          `${shiftDate(date, days)}T00:00`,
          start,
        );
        return readTimes(club, {
          startsAt,
          endsAt: shiftWallClock(startsAt, length),
          deadlineAt: shiftWallClock(startsAt, -lead - leadDays * DAY),
        });
      });

  fc.assert(
    fc.property(
      timesAround('2027-10-01'),
      timesAround('2027-10-01'),
      fc.oneof(timesAround('2027-11-06'), timesAround('2028-03-11')),
      fc.subarray(meetingDetails),
      (first, edited, later, ticked) => {
        const after = follow(edited, later, ticked, first);
        expect(check(eventSchema, after).problems).toBeUndefined();
        expect(after.inviteAt).toBeTruthy();
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
