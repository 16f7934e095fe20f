import { mark } from '../support/attendance.js';
import { doorOf } from '../support/door.js';
import { expect, test as base } from '../support/fixtures.js';

const MORNING = '2027-04-13T09:40:00+09:00';

const test = base.extend({
  async late({ server, club }, provide) {
    const aiko = await club.addMember('Aiko');
    const meeting = await club.addMeeting();
    const path = `/events/${meeting.id}`;
    await aiko.put(`${path}/response`, { answer: 'absent' });
    server.clock.set(MORNING);
    const note = reply =>
      club.secretary.tries.put(`${path}/responses/${aiko.id}`, reply);
    await provide({ aiko, meeting, path, note });
  },
});

test('a call after the deadline reaches the head count, the door and the member', async ({
  club: { secretary },
  late: { aiko, meeting, path, note },
}) => {
  await note({ answer: 'attend', guests: 2 });

  expect((await secretary.get(path)).tally).toMatchObject({
    attending: [
      {
        late: true,
        enteredBy: { id: secretary.id, name: secretary.name },
      },
    ],
    headCount: 3,
  });
  expect((await secretary.get(doorOf(meeting))).people[0]).toMatchObject({
    name: 'Aiko',
    expected: true,
    guests: 2,
  });
  expect(
    (await aiko.tries.put(`${path}/response`, { answer: 'absent' })).body.code,
  ).toBe('deadlinePassed');
  expect(await aiko.get(path)).toMatchObject({
    open: false,
    myResponse: { answer: 'attend', via: 'secretariat', late: true },
  });
});

test('only a change is late, until the member answers in time again', async ({
  club,
  late: { aiko, path, note },
}) => {
  const isLate = async reply => (await note(reply)).body.late;
  expect(await isLate({ answer: 'absent', comment: 'Away' })).toBe(false);
  expect(await isLate({ answer: 'attend' })).toBe(true);
  expect(await isLate({ answer: 'attend' })).toBe(true);

  await club.secretary.patch(path, { deadlineAt: '2027-04-13T11:00' });
  expect(
    await aiko.put(`${path}/response`, { answer: 'attend' }),
  ).toMatchObject({ late: false, via: 'app' });
  expect(await isLate({ answer: 'absent' })).toBe(false);
});

test('changes are taken after the meeting’s end, until it is closed or cancelled', async ({
  server,
  club,
  late: { meeting, path, note },
}) => {
  server.clock.set('2027-04-14T09:00:00+09:00');
  expect((await note({ answer: 'attend' })).status).toBe(200);

  await mark(club, meeting);
  expect(await note({ answer: 'absent' })).toMatchObject({
    status: 409,
    body: { code: 'meetingClosed' },
  });
  await club.secretary.post(`${path}/reopen`);
  expect((await note({ answer: 'absent' })).status).toBe(200);
  await club.secretary.post(`${path}/cancel`);
  expect((await note({ answer: 'attend' })).body.code).toBe('eventCancelled');
});
