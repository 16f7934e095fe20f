import {
  hold,
  makeUp,
  rateOf,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { button, field, openTab, text } from '../support/browser.js';
import { scan } from '../support/browserCheckIn.js';
import { tile } from '../support/browserDoor.js';
import { expect, test } from '../support/fixtures.js';

const TABLET = { viewport: { width: 1180, height: 820 } };

const nameOf = number => `Member ${String(number).padStart(2, '0')}`;
const names = (first, last = first) =>
  Array.from({ length: last - first + 1 }, (_, i) => nameOf(first + i));

/**
 * Setsuko and 54 others, of whom 45 came last week. This week she and 01–40 said Attend,
 * with two guests for 03, and 41–48 said Absent. 54 is on leave. With the speaker's,
 * 41 + 2 + 1 = 44 meals were ordered.
 */
async function prepare({ clock }, club) {
  const { secretary } = club;
  const members = [secretary];
  for (const [i, name] of names(1, 54).entries())
    members.push(await club.addMember(name, { duties: i ? [] : ['door'] }));
  clock.set('2027-04-07T09:00:00+09:00');
  await hold(club, '2027-04-06', { present: members.slice(0, 45) });

  const meeting = await club.addMeeting();
  for (const [i, member] of members.slice(0, 49).entries()) {
    await member.put(`/events/${meeting.id}/response`, {
      answer: i <= 40 ? 'attend' : 'absent',
      guests: i === 3 ? 2 : 0,
    });
  }
  await secretary.post(`/members/${members[54].id}/leaves`, {
    from: '2027-04-10',
    to: '2027-04-30',
  });
  await secretary.patch(`/events/${meeting.id}/meals`, {
    extra: 1,
    ordered: 44,
  });
  clock.set('2027-04-13T12:30:00+09:00');
  return { members, meeting };
}

async function tapAll(door, ...lists) {
  for (const name of lists.flat()) await tile(door, name).click();
}

async function addVisitor(door, name) {
  await button(door, 'Add a visitor').click();
  await field(door, 'Name').fill(name);
  await button(door, 'Save').click();
  await expect(door.getByRole('dialog')).toBeHidden();
}

test('two doors and a member’s phone record a meeting of 55, as reckoned by hand', async ({
  server,
  club,
  open,
}) => {
  test.slow();
  const { members, meeting } = await prepare(server, club);
  const front = await open(club.secretary, '', TABLET);
  const side = await open(members[1], '', TABLET);

  await field(front, 'Name or reading').fill('Member 40');
  await expect(button(front, 'Absent: Member 49')).toBeHidden();
  await button(front, 'Absent: Member 40').click();
  await expect(text(front, 'Ordered 44: 1 fewer now')).toBeVisible();
  for (const door of [front, side]) await button(door, 'Open the door').click();
  await tapAll(side, names(1));
  await expect(tile(front, 'Member 01')).toBeChecked();

  // Both doors tap 20. 41 had said Absent, and 49 nothing. 50 is a slip of the finger.
  await side.context().setOffline(true);
  await tapAll(side, names(20, 35), names(49));
  await expect(text(side, '17 taps wait to be sent')).toBeVisible();
  await tapAll(front, names(3, 20), names(41), names(50), 'Setsuko', names(50));
  await button(front, 'Undo arrival').click();
  await addVisitor(front, 'Lena Voss');

  await button(front, 'Show the code').click();
  const phone = await open(members[2]);
  await phone.goto(await scan(front));
  await button(phone, 'Check in').click();
  await expect(text(front, '22 arrived, 19 to come')).toBeVisible();

  await side.context().setOffline(false);
  await expect(text(side, 'All taps saved')).toBeVisible();
  await addVisitor(side, 'Akira Noda');
  // Setsuko, 01–35, 41 and 49.
  for (const door of [front, side])
    await expect(text(door, '38 arrived, 4 to come')).toBeVisible();

  // 36 slipped past both doors, and 39 was away for the club.
  await button(front, 'Close meeting').click();
  await expect(
    front.getByRole('status').filter({ hasText: '4 members were expected' }),
  ).toContainText(names(36, 39).join(', '));
  await front.getByRole('searchbox').fill('Member 3');
  await expect(tile(front, 'Member 01')).toBeHidden();
  await tapAll(front, names(36));
  await button(front, 'More choices for Member 39').click();
  await button(front, 'Excused').click();
  await button(front, 'Close meeting').click();
  const totals = '39 present · 14 absent · 2 excused';
  await expect(front.getByRole('dialog')).toContainText(totals);
  await button(front.getByRole('dialog'), 'Close meeting').click();
  await expect(text(side, 'This meeting is closed')).toBeVisible();

  const { records } = await club.secretary.get(sheetOf(meeting));
  const whoWere = wanted =>
    records.filter(({ result }) => result === wanted).map(({ name }) => name);
  expect(['present', 'absent', 'excused'].map(whoWere)).toEqual([
    [names(1, 36), names(41), names(49), 'Setsuko Jimu'].flat(),
    [names(37, 38), names(40), names(42, 48), names(50, 53)].flat(),
    [names(39), names(54)].flat(),
  ]);

  // 40 + 2 + 2 + 1 = 45 meals.
  await front.goto(`${server.url}/app/calendar`);
  await text(front, totals).click();
  for (const words of [
    '40 members, 2 guests, 2 visitors, 1 extra',
    'Ordered 44: 1 more now',
    'Lena Voss',
    'Akira Noda',
  ])
    await expect(text(front, words)).toBeVisible();

  // On the day (45 + 39) / (55 + 53), and with 37's make-up 85 / 108. Visitors are in neither.
  await makeUp(club, members[37], '2027-04-12');
  expect(await club.secretary.get(YEAR_REPORT)).toMatchObject({
    counted: 108,
    clubRateOnTheDay: 77.8,
    clubRate: 78.7,
  });
  const rates = {
    2: 100,
    21: 100,
    37: 100,
    38: 50,
    39: 100,
    49: 50,
    50: 0,
    54: 0,
  };
  for (const [number, rate] of Object.entries(rates))
    expect(await rateOf(members[number]), nameOf(number)).toBe(rate);

  const absentee = await open(members[37]);
  await openTab(absentee, 'Calendar');
  await absentee.getByRole('button', { name: /April lunch.*Made up/ }).click();
  await expect(text(absentee, 'Made up at Hillside Club')).toBeVisible();
  await expect(text(absentee, /Attend|Not answered|Lena/)).toHaveCount(0);
});
