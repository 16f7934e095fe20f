import { strFromU8, unzipSync } from 'fflate';
import { hold, mark, onDay, YEAR_REPORT } from '../support/attendance.js';
import { addChair, forCommittee } from '../support/chairs.js';
import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { nextLetters } from '../support/mail.js';
import { addSeries, kindsSentTo } from '../support/series.js';

const MAY = { from: '2027-05-01', until: '2027-05-14' };

const numbersIn = async club =>
  (await club.secretary.get('/events?from=2027-03-01&to=2027-06-30')).items.map(
    ({ number }) => number,
  );

test('the count runs through series, and follows whatever happens to a meeting', async ({
  club,
}) => {
  const { post, patch } = club.secretary;
  const expectNumbers = async (...numbers) =>
    expect(await numbersIn(club)).toEqual(numbers);
  const [first, second, third] = (
    await addSeries(club, { number: 10, skipDates: ['2027-04-22'] })
  ).map(({ id }) => `/events/${id}`);
  await addSeries(club, { ...MAY, takesNextNumber: true });
  await expectNumbers(10, 11, 12, 13, 14);

  expect(await post(`${second}/cancel/preview`)).toMatchObject({
    renumbered: 3,
  });
  await post(`${second}/cancel`, { scope: 'following' });
  await expectNumbers(10, null, null, 11, 12);
  const extra = await club.addMeeting({
    ...onDay('2027-04-10'),
    takesNextNumber: true,
  });
  await expectNumbers(10, 11, null, null, 12, 13);
  await post(`${second}/restore`, { scope: 'following' });
  await expectNumbers(10, 11, 12, 13, 14, 15);

  const moved = await patch(`/events/${extra.id}`, onDay('2027-05-01'));
  expect(moved.number).toBe(13);
  await expectNumbers(10, 11, 12, 13, 14, 15);
  await patch(`/events/${extra.id}`, { number: null });
  await expectNumbers(10, 11, 12, null, 13, 14);
  await patch(`/events/${extra.id}`, { number: 13 });
  await club.secretary.delete(third);
  await expectNumbers(10, 11, 12, 13, 14);

  await patch(second, { number: 21 });
  await patch(first, { number: 20, renumber: false });
  await expectNumbers(20, 21, 22, 23, 24);
  await expect(
    patch(second, { number: 12, was: { number: 11 } }),
  ).rejects.toThrow(/editedMeanwhile/);
});

test('meetings that had none are numbered in one step, and closed ones change only when told to', async ({
  club,
}) => {
  const { post, patch } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const [first, forgotten, held, next] = await addSeries(club, {
    from: '2027-03-18',
    until: '2027-04-08',
    takesNextNumber: true,
  });
  await mark(club, held);
  expect(await numbersIn(club)).toEqual([null, null, null, null]);

  await patch(`/events/${first.id}`, { number: 2411 });
  expect(await numbersIn(club)).toEqual([2411, 2412, 2413, 2414]);
  await post(`/events/${forgotten.id}/cancel`);
  expect(await numbersIn(club)).toEqual([2411, null, 2413, 2414]);
  await patch(`/events/${held.id}`, { number: 2412 });
  expect(await numbersIn(club)).toEqual([2411, null, 2412, 2413]);

  expect(await kindsSentTo(aiko)).toEqual(['invitation']);
  expect((await storyOf(club, { eventId: next.id }))[0]).toMatch(
    /renumbered .*Weekly lunch No. 2413.* from No. 2414 to No. 2413/,
  );
});

test('a committee has a count of its own, which can start again', async ({
  club,
}) => {
  const { chair, aiko, youth, nominations } = await addChair(club);
  const monday = { weekday: 1, until: '2027-04-20', number: 1 };
  const [first] = await addSeries(club, forCommittee(youth, monday));
  await addSeries(club, forCommittee(youth, { ...monday, ...MAY }));
  await club.addMeeting(
    forCommittee(nominations, { ...onDay('2027-04-13'), number: 2 }),
  );

  await chair.post(`/events/${first.id}/cancel`);
  expect(await numbersIn(club)).toEqual([null, 2, 1, 1, 2]);

  const offer = `/next-number?${new URLSearchParams(
    forCommittee(nominations, { startsAt: '2027-06-01T12:00' }),
  )}`;
  expect((await club.secretary.get(offer)).number).toBe(3);
  for (const outsider of [aiko, chair])
    expect((await outsider.tries.get(offer)).status).toBe(403);
});

test('mail, notifications, the reply page and the feed name the number in the reader’s language', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await aiko.patch('/me', { language: 'ja' });
  const [held] = await addSeries(club, {
    title: '例会',
    from: '2027-04-01',
    until: '2027-04-08',
    number: 2410,
  });

  const letters = (await nextLetters(server)).join('\n');
  expect(letters).toMatch(/aiko.*第2411回 例会/i);
  expect(letters).toContain('例会 No. 2411');
  const [{ title, replyToken }] = (await aiko.get('/messages')).items;
  expect(title).toContain('第2411回 例会');
  expect(await server.nobody.get(`/r/${replyToken}`)).toContain(
    '第2411回 例会',
  );

  const feed = await turnOnFeed(aiko);
  await mark(club, held);
  await club.secretary.patch(`/events/${held.id}`, { number: 2500 });
  expect(await readFeed(feed)).toMatchObject([
    { summary: '第2500回 例会' },
    { summary: '第2501回 例会', sequence: '1' },
  ]);
  expect(await nextLetters(server)).toEqual([]);
  expect((await aiko.get('/me/attendance')).meetings).toMatchObject([
    { title: '例会', number: 2500 },
  ]);
});

test('files name the number too', async ({ server }) => {
  const club = await server.addClub({ language: 'ja' });
  const { get, tries } = club.secretary;
  await club.addMember('Aiko');
  const { id } = await hold(
    club,
    '2027-03-30',
    {},
    { title: '例会', number: 2411 },
  );
  const reports = [YEAR_REPORT, '/reports/month?month=2027-03'];

  for (const path of reports)
    expect(await get(`${path}&format=csv`), path).toContain('第2411回 例会');
  for (const path of [...reports, `/events/${id}/export?`]) {
    const { bytes } = await tries.get(`${path}&format=xlsx`);
    const parts = Object.values(unzipSync(bytes));
    expect(parts.map(part => strFromU8(part)).join(), path).toContain(
      '第2411回 例会',
    );
  }
});

test('a club in Japan is told its public holidays, which the API skips only if asked', async ({
  server,
  club,
}) => {
  const { known, days } = await club.secretary.get('/holidays');
  expect(known.to).toBe('2050-12-31');
  expect(days).toContainEqual({ date: '2027-04-29', name: 'Showa Day' });
  expect((await addSeries(club)).at(-1)).toMatchObject({
    startsAt: '2027-04-29T12:30:00+09:00',
    number: null,
  });

  await server.database.run(`update clubs set timezone = 'Asia/Seoul'`);
  expect(await club.secretary.get('/holidays')).toEqual({
    known: null,
    days: [],
  });
});
