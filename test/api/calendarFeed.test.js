import { addCommittee } from '../support/committees.js';
import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';

const titlesIn = async url =>
  (await readFeed(url)).map(({ summary }) => summary);

test('the feed is off until turned on, and a new address ends the old', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { get } = server.nobody.tries;
  expect(await aiko.get('/me/calendar-feed')).toEqual({ active: false });

  const first = await turnOnFeed(aiko);
  const second = await turnOnFeed(aiko);
  expect(await aiko.get('/me/calendar-feed')).toEqual({ active: true });
  expect((await get(first)).status).toBe(404);
  expect(await get(second)).toMatchObject({
    status: 200,
    headers: { 'content-type': 'text/calendar; charset=utf-8' },
  });

  await aiko.delete('/me/calendar-feed');
  expect((await get(second)).status).toBe(404);
});

test('deactivation ends the feed for good', async ({ server, club }) => {
  const aiko = await club.addMember('Aiko');
  const url = await turnOnFeed(aiko);
  for (const active of [false, true]) {
    await club.secretary.patch(`/members/${aiko.id}`, { active });
    expect((await server.nobody.tries.get(url)).status).toBe(404);
  }
});

test('a meeting that is moved, then cancelled, keeps its UID and raises its SEQUENCE', async ({
  club,
}) => {
  const { secretary } = club;
  const url = await turnOnFeed(secretary);
  const { id } = await club.addMeeting();
  const [planned] = await readFeed(url);
  await secretary.patch(`/events/${id}`, {
    startsAt: '2027-04-14T12:30',
    endsAt: '2027-04-14T13:30',
  });
  const [moved] = await readFeed(url);
  await secretary.post(`/events/${id}/cancel`);
  const [cancelled] = await readFeed(url);

  expect([planned, moved, cancelled]).toMatchObject([
    { uid: id, status: 'CONFIRMED', dtstart: '2027-04-13T03:30:00Z' },
    { uid: id, status: 'CONFIRMED', dtstart: '2027-04-14T03:30:00Z' },
    { uid: id, status: 'CANCELLED' },
  ]);
  expect(moved.sequence - planned.sequence).toBeGreaterThan(0);
  expect(cancelled.sequence - moved.sequence).toBeGreaterThan(0);
});

test('it holds the past year and the future, of what the member may see', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const youth = await addCommittee(club, 'Youth', [aiko]);
  for (const date of ['2026-04-04', '2026-04-06', '2040-01-10']) {
    await club.addMeeting({
      title: date,
      deadlineAt: `${date}T09:00`,
      startsAt: `${date}T12:30`,
      endsAt: `${date}T13:30`,
    });
  }
  await club.addMeeting({
    title: 'Youth',
    type: 'committee',
    committeeId: youth.id,
  });
  const url = await turnOnFeed(aiko);
  expect(await titlesIn(url)).toEqual(['2026-04-06', 'Youth', '2040-01-10']);

  await club.secretary.patch(`/committees/${youth.id}`, { members: [] });
  expect(await titlesIn(url)).toEqual(['2026-04-06', '2040-01-10']);
});

test('it shares only the title, times and place, and text stays text', async ({
  server,
}) => {
  const awkward = `新年例会; A, B \\ 🎍\nEND:VEVENT\nBEGIN:VEVENT\n${'長'.repeat(60)}`;
  const club = await server.addClub({ name: awkward });
  await club.addMeeting({ title: awkward, place: awkward, agenda: 'Private' });

  const events = await readFeed(await turnOnFeed(club.secretary));
  expect(events).toMatchObject([{ summary: awkward, location: awkward }]);
  expect(Object.keys(events[0]).sort().join(' ')).toBe(
    'dtend dtstamp dtstart location sequence status summary uid',
  );
});

test('unknown addresses are limited, and a true one never is', async ({
  server,
  club,
}) => {
  const url = await turnOnFeed(club.secretary);
  const statusOf = async path => (await server.nobody.tries.get(path)).status;
  for (let i = 0; i < 100; i += 1)
    expect(await statusOf('/feeds/ended.ics')).toBe(404);
  expect(await statusOf('/feeds/ended.ics')).toBe(429);
  expect(await statusOf(url)).toBe(200);
});

test('one event’s file is the feed’s entry, behind a link that soon ends', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting();
  const entries = await readFeed(await turnOnFeed(aiko));
  const newLink = async () =>
    (await aiko.get(`/events/${id}/calendar-link`)).url;
  const statusOf = async url => (await server.nobody.tries.get(url)).status;

  const url = await newLink();
  expect(await readFeed(url)).toEqual(entries);
  const other = await club.addMeeting();
  expect(await statusOf(url.replace(id, other.id))).toBe(404);
  server.clock.advance({ minutes: 3 });
  expect(await statusOf(url)).toBe(404);

  const lastUrl = await newLink();
  await aiko.post('/auth/signout');
  expect(await statusOf(lastUrl)).toBe(404);
});
