import { aMeeting } from '../support/clubs.js';
import { expect, test } from '../support/fixtures.js';

test('times come in with any offset or none, and go out with the club’s', async ({
  server,
  club,
}) => {
  const times = {
    startsAt: '2027-06-30T22:30:00Z',
    endsAt: '2027-07-01T08:30',
  };
  expect(await club.addMeeting(times)).toMatchObject({
    startsAt: '2027-07-01T07:30:00+09:00',
    endsAt: '2027-07-01T08:30:00+09:00',
    countsForAttendance: true,
    reminderOffsetsHours: [48, 24],
  });

  const newYork = await server.addClub({
    code: 'hudson',
    timezone: 'America/New_York',
  });
  expect((await newYork.addMeeting(times)).startsAt).toBe(
    '2027-06-30T18:30:00-04:00',
  );

  const july = '/events?from=2027-07-01&to=2027-07-01';
  expect((await club.secretary.get(july)).items).toHaveLength(1);
  expect((await newYork.secretary.get(july)).items).toHaveLength(0);
});

test('deadline, start and end must be in order, in an edit too', async ({
  club,
}) => {
  const { id } = await club.addMeeting();
  for (const change of [
    { endsAt: '2027-04-13T12:30' },
    { deadlineAt: '2027-04-13T03:31:00Z' },
    { inviteAt: '2027-04-12T12:00' },
  ]) {
    const created = await club.secretary.tries.post(
      '/events',
      aMeeting(change),
    );
    const edited = await club.secretary.tries.patch(`/events/${id}`, change);
    expect(Object.keys(created.body.fields)).toEqual(Object.keys(change));
    expect(edited.body).toEqual(created.body);
  }
});

test('only the secretariat creates events and sees the tally', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id, tally } = await club.addMeeting();
  expect(tally.noReply).toHaveLength(2);
  expect(await aiko.get(`/events/${id}`)).not.toHaveProperty('tally');
  expect((await aiko.tries.post('/events', aMeeting())).status).toBe(403);
});

test('another club’s event, or a malformed id, is not found', async ({
  server,
  club,
}) => {
  const other = await server.addClub({ code: 'other' });
  for (const id of [(await other.addMeeting()).id, 'nonsense', '%zz']) {
    expect(await club.secretary.tries.get(`/events/${id}`)).toMatchObject({
      status: 404,
      body: { message: 'Not found' },
    });
  }
});

test('PostgreSQL refuses a club’s statement that forgets the club', async ({
  server,
  club,
}) => {
  const db = server.database.forClub(club);
  await expect(db.many('select id from events')).rejects.toThrow(
    'supplies 1 parameters',
  );
  await expect(
    db.many('select id from events where title = $title', { title: 'x' }),
  ).rejects.toThrow('parameter $1');
});

test('Home lists only what has been sent, is open and is unanswered', async ({
  club,
}) => {
  const waiting = await club.addMeeting();
  const answered = await club.addMeeting();
  await club.addMeeting({ inviteAt: '2027-04-10T09:00' });
  await club.addMeeting({ deadlineAt: '2027-04-01T09:00' });
  await club.secretary.put(`/events/${answered.id}/response`, {
    answer: 'attend',
  });

  expect((await club.secretary.get('/home')).unanswered).toMatchObject([
    { id: waiting.id },
  ]);
});
