import { addCommittee, seatsFor } from '../support/committees.js';
import { expect, test as base } from '../support/fixtures.js';

/** Aiko is on the committee, and has been invited to its meeting. Ben is not. */
const test = base.extend({
  async youth({ server, club }, provide) {
    const aiko = await club.addMember('Aiko');
    const ben = await club.addMember('Ben');
    const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
    const { id } = await club.addMeeting({ type: 'committee', committeeId });
    await server.runJobs();
    await provide({
      aiko,
      ben,
      path: `/events/${id}`,
      seat: (...members) =>
        club.secretary.patch(`/committees/${committeeId}`, {
          members: seatsFor(members),
        }),
    });
  },
});

const ATTEND = { answer: 'attend' };
const UNSEEN = { listed: 0, waiting: 0, detail: 404, reply: 404 };
const ASKED = { listed: 1, waiting: 1, detail: 200, reply: 200 };

const accessOf = async (member, path) => ({
  listed: (await member.get('/events?from=2027-04-01&to=2027-04-30')).items
    .length,
  waiting: (await member.get('/home')).unanswered.length,
  detail: (await member.tries.get(path)).status,
  reply: (await member.tries.put(`${path}/response`, ATTEND)).status,
});

const mailed = server => server.mailbox.received.map(({ to }) => to);

test('only the committee is invited and may reply, and the secretariat looks on', async ({
  server,
  club: { secretary },
  youth: { aiko, ben, path },
}) => {
  expect(mailed(server)).toEqual([aiko.email]);
  expect(await accessOf(aiko, path)).toEqual(ASKED);
  expect(await accessOf(ben, path)).toEqual(UNSEEN);
  expect(await accessOf(secretary, path)).toEqual({
    ...UNSEEN,
    listed: 1,
    detail: 200,
  });
  expect(
    (await secretary.tries.put(`${path}/responses/${ben.id}`, ATTEND)).status,
  ).toBe(404);
  expect(await secretary.get(path)).toMatchObject({
    countsForAttendance: false,
    tally: { attending: [{ name: 'Aiko' }], noReply: [] },
  });
});

test('someone who leaves the committee loses the event, their reply link and its news', async ({
  server,
  club: { secretary },
  youth: { aiko, path, seat },
}) => {
  const [{ replyToken: token }] = (await aiko.get('/messages')).items;
  await server.nobody.post('/reply', { token, ...ATTEND });
  await seat();

  expect(await accessOf(aiko, path)).toEqual(UNSEEN);
  expect(
    (await server.nobody.tries.post('/reply', { token, ...ATTEND })).status,
  ).toBe(404);
  expect((await secretary.get(path)).tally.headCount).toBe(0);

  await secretary.patch(path, { place: 'The back room' });
  await server.runJobs();
  expect(JSON.stringify(await aiko.get('/messages'))).not.toContain(
    'back room',
  );
  expect((await server.nobody.tries.get(`/r/${token}`)).body).not.toContain(
    'back room',
  );
  await secretary.post(`${path}/cancel`);
  await server.runJobs();
  expect(server.mailbox.received).toMatchObject([
    { to: aiko.email, subject: 'Sakura Club: April lunch' },
    {
      to: aiko.email,
      subject: 'Sakura Club: Invitation withdrawn – April lunch',
    },
  ]);
});

test('someone who joins later shows as no reply, is invited and reminded, and may reply', async ({
  server,
  club,
  youth: { ben, path, seat },
}) => {
  await seat(ben);
  expect((await club.secretary.get(path)).tally.noReply).toMatchObject([
    { name: 'Ben' },
  ]);

  await server.runJobs();
  server.clock.set('2027-04-11T12:00:00+09:00');
  await server.runJobs();
  expect(
    server.mailbox.received.filter(({ to }) => to === ben.email),
  ).toMatchObject([
    { subject: 'Sakura Club: April lunch' },
    { subject: 'Sakura Club: Reminder – April lunch' },
  ]);
  expect(await accessOf(ben, path)).toEqual(ASKED);
});

test('an event that moves to another committee changes its audience', async ({
  club,
  youth: { aiko, ben, path },
}) => {
  const { id } = await addCommittee(club, 'Fellowship', [ben]);
  await club.secretary.patch(path, { committeeId: id });
  expect(await accessOf(aiko, path)).toEqual(UNSEEN);
  expect(await accessOf(ben, path)).toEqual(ASKED);

  await club.secretary.patch(path, { type: 'event' });
  expect(await accessOf(aiko, path)).toEqual(ASKED);
});
