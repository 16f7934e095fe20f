import { expect, test } from '../support/fixtures.js';
import {
  addMembers,
  nextMail,
  nextReaders,
  readersOf,
  replyLinkIn,
} from '../support/mail.js';
import { startTestServer } from '../support/server.js';

// The meeting's deadline is 12 April at 12:00.
const AT_48_HOURS = '2027-04-10T12:00:00+09:00';
const AT_24_HOURS = '2027-04-11T12:00:00+09:00';

const answer = (member, event) =>
  member.put(`/events/${event.id}/response`, { answer: 'attend' });

async function invite({ server, club }, facts) {
  const event = await club.addMeeting(facts);
  await nextMail(server);
  return { ...event, path: `/events/${event.id}` };
}

function readersAt(server, time) {
  server.clock.set(time);
  return nextReaders(server);
}

async function jobStates({ database }) {
  const jobs = await database.many(
    'select offset_hours, state from reminder_jobs',
  );
  return Object.fromEntries(jobs.map(Object.values));
}

test('twelve runs with a restart between remind each silent member once', async ({
  server,
  club,
  databaseUrl,
}) => {
  await addMembers(club, ['Aiko', 'Ben']);
  await answer(club.secretary, await invite({ server, club }));
  expect(await readersAt(server, '2027-04-10T11:59:58+09:00')).toEqual([]);

  const restarted = await startTestServer(databaseUrl);
  for (const running of [server, restarted]) {
    running.clock.set(AT_48_HOURS);
    for (let run = 0; run < 6; run += 1) await running.runJobs();
  }
  await restarted.stop();
  expect(readersOf(server.mailbox.received)).toEqual(['aiko', 'ben']);
  expect(restarted.mailbox.received).toEqual([]);
  expect(await jobStates(server)).toEqual({ 48: 'sent', 24: 'queued' });
});

test('schedulers running at once invite and remind once', async ({
  server,
  club,
}) => {
  await club.addMember('Aiko');
  await club.addMeeting({ inviteAt: '2027-04-06T09:00' });
  expect(await nextReaders(server)).toEqual([]);

  for (const time of ['2027-04-06T09:00:00+09:00', AT_48_HOURS]) {
    server.clock.set(time);
    await Promise.all(Array.from({ length: 6 }, server.runJobs));
    expect(await nextReaders(server)).toEqual(['aiko', 'secretary']);
  }
});

test('nobody deactivated, exempt, on leave, muted or answered is reminded', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [gone, exempt, away, muted, back] = await addMembers(club, [
    'Gone',
    'Exempt',
    'Away',
    'Muted',
    'Back',
  ]);
  await answer(secretary, await invite({ server, club }));
  await secretary.patch(`/members/${gone.id}`, { active: false });
  await secretary.patch(`/members/${exempt.id}`, {
    exemptFromAttendance: true,
  });
  await muted.patch('/me', { muteReminders: true });
  await secretary.post(`/members/${away.id}/leaves`, {
    from: '2027-04-13',
    to: '2027-04-13',
  });
  await secretary.post(`/members/${back.id}/leaves`, {
    from: '2027-04-01',
    to: '2027-04-12',
  });

  expect(await readersAt(server, AT_48_HOURS)).toEqual(['back']);
});

test('a job with nobody to remind is skipped', async ({ server, club }) => {
  await answer(club.secretary, await invite({ server, club }));
  expect(await readersAt(server, AT_48_HOURS)).toEqual([]);
  expect(await jobStates(server)).toEqual({ 48: 'skipped', 24: 'queued' });
});

test('someone who joins late is reminded, with a link that works', async ({
  server,
  club,
}) => {
  await invite({ server, club });
  await club.addMember('Aiko');
  server.clock.set(AT_48_HOURS);
  const [mail] = await nextMail(server);
  expect(await server.nobody.get(replyLinkIn(mail))).toContain('For Aiko');
});

test('an offset already past when the invitation goes is skipped', async ({
  server,
  club,
}) => {
  await club.addMeeting({ inviteAt: '2027-04-06T09:00' });
  server.clock.set('2027-04-10T13:00:00+09:00');
  expect(await nextMail(server)).toMatchObject([
    { subject: 'Sakura Club: April lunch' },
  ]);
  expect(await jobStates(server)).toEqual({ 48: 'skipped', 24: 'queued' });
});

test('after an outage, overdue offsets make one reminder', async ({
  server,
  club,
}) => {
  await invite({ server, club });
  expect(await readersAt(server, AT_24_HOURS)).toEqual(['secretary']);
  expect((await club.secretary.get('/messages')).items).toHaveLength(2);
});

test('no invitation or reminder goes after the deadline', async ({
  server,
  club,
}) => {
  await invite({ server, club });
  await club.addMeeting({ inviteAt: '2027-04-06T09:00' });
  expect(await readersAt(server, '2027-04-12T12:00:01+09:00')).toEqual([]);
  expect(await jobStates(server)).toEqual({ 48: 'skipped', 24: 'skipped' });
});

test('an edit rebuilds the unsent reminders only', async ({ server, club }) => {
  const { path } = await invite(
    { server, club },
    { reminderOffsetsHours: [48, 24, 12] },
  );
  await readersAt(server, AT_48_HOURS);
  const { tally } = await club.secretary.patch(path, {
    deadlineAt: '2027-04-12T18:00',
    reminderOffsetsHours: [48, 24, 3],
  });
  await nextMail(server);

  expect(tally.nextReminderAt).toBe('2027-04-11T18:00:00+09:00');
  expect(await readersAt(server, AT_24_HOURS)).toEqual([]);
  expect(await readersAt(server, tally.nextReminderAt)).toEqual(['secretary']);
  expect(await jobStates(server)).toEqual({
    48: 'sent',
    24: 'sent',
    3: 'queued',
  });
});

test('a meeting put off by a week has its reminders again', async ({
  server,
  club,
}) => {
  const { path } = await invite({ server, club });
  await readersAt(server, AT_24_HOURS);
  await club.secretary.patch(path, {
    startsAt: '2027-04-20T12:30',
    endsAt: '2027-04-20T13:30',
    deadlineAt: '2027-04-19T12:00',
  });
  expect(await jobStates(server)).toEqual({ 48: 'queued', 24: 'queued' });
});

test('cancelling between two reminders sends one notice and ends the rest', async ({
  server,
  club,
}) => {
  const { path } = await invite({ server, club });
  server.clock.set(AT_48_HOURS);
  const [reminder] = await nextMail(server);
  await club.secretary.post(`${path}/cancel`);
  await club.secretary.post(`${path}/cancel`);

  server.clock.set(AT_24_HOURS);
  const mail = await nextMail(server);
  expect(mail).toMatchObject([
    { subject: 'Sakura Club: Cancelled – April lunch' },
  ]);
  expect(replyLinkIn(mail[0])).toBeUndefined();
  expect(await jobStates(server)).toEqual({ 48: 'sent', 24: 'skipped' });

  const form = new URLSearchParams({ answer: 'attend' });
  expect(
    await server.nobody.tries.post(replyLinkIn(reminder), form),
  ).toMatchObject({
    status: 409,
    body: expect.stringContaining('This event was cancelled'),
  });
  expect((await club.secretary.get(path)).myResponse).toBeNull();
});

test('“remind now” goes to the silent, and leaves the planned reminders', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const event = await invite({ server, club });
  await answer(club.secretary, event);

  expect((await aiko.tries.post(`${event.path}/remind`)).status).toBe(403);
  expect(await club.secretary.post(`${event.path}/remind`)).toEqual({
    reminded: 1,
  });
  expect(await nextReaders(server)).toEqual(['aiko']);
  expect(await jobStates(server)).toEqual({ 48: 'queued', 24: 'queued' });
});

test('“remind now” says why it cannot', async ({ server, club }) => {
  const why = async ({ id }, caller = club.secretary) =>
    (await caller.tries.post(`/events/${id}/remind`)).body.code;
  const unsent = await club.addMeeting({ inviteAt: '2027-04-06T09:00' });
  const sent = await club.addMeeting();
  const other = await server.addClub({ code: 'other' });

  expect(await why(sent, other.secretary)).toBe('notFound');
  expect(await why(unsent)).toBe('notInvitedYet');
  await club.secretary.post(`/events/${unsent.id}/cancel`);
  expect(await why(unsent)).toBe('eventCancelled');
  server.clock.set('2027-04-12T12:00:01+09:00');
  expect(await why(sent)).toBe('deadlinePassed');
});

test('the demo club sends nothing, whatever falls due', async ({ server }) => {
  const visitor = await server.demoVisitor();
  server.clock.advance({ days: 6 });
  expect(await nextMail(server)).toEqual([]);
  expect((await visitor.get('/messages')).items).toEqual([]);
});
