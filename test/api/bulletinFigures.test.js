import { hold, makeUp, mark, onDay } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('the bulletin has the latest meeting on its day, and an earlier one after make-ups', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const reader = await club.addMember('Aiko', { duties: ['reports'] });
  const ben = await club.addMember('Ben');
  await club.addMember('Chie');
  const exempt = await club.addMember('Dan', { exemptFromAttendance: true });
  const honorary = await club.addMember('Emi', { kind: 'honorary' });
  const figures = (query = '') => reader.get(`/reports/bulletin${query}`);
  expect((await figures()).meeting).toBeNull();

  const oldest = await hold(club, '2027-03-09');
  const settled = await hold(club, '2027-03-23', { present: [reader] });
  const latest = await hold(club, '2027-03-30', {
    present: [reader, exempt, honorary],
  });
  for (const member of [ben, exempt]) await makeUp(club, member, '2027-03-24');
  const today = await club.addMeeting(onDay('2027-04-06'));
  await ben.put(`/events/${today.id}/response`, { answer: 'attend' });
  server.clock.set('2027-04-06T12:20:00+09:00');

  expect(await figures()).toMatchObject({
    meeting: {
      id: latest.id,
      closed: true,
      members: 4,
      present: 3,
      attended: 1,
      counted: 3,
      rateOnTheDay: 33.33,
    },
    earlier: [
      { id: settled.id, attended: 1, credited: 2, rate: 66.67 },
      { rate: 0 },
    ],
    suggestedId: oldest.id,
  });
  expect((await figures(`?eventId=${today.id}`)).meeting).toBeNull();

  for (const { id } of [reader, ben])
    await secretary.put(`/events/${today.id}/arrivals/${id}`, {
      arrived: true,
    });
  await secretary.post(`/events/${today.id}/visitors`, {
    name: 'Lena Voss',
    club: 'Harbour North',
  });
  const soFar = await figures();
  expect(soFar).toMatchObject({
    meeting: {
      id: today.id,
      closed: false,
      attended: 2,
      rateOnTheDay: 50,
      visitors: [{ name: 'Lena Voss' }],
    },
    suggestedId: settled.id,
  });
  server.clock.set(today.endsAt);
  await mark(club, today);
  expect((await figures()).meeting).toEqual({ ...soFar.meeting, closed: true });

  await secretary.patch('/club', { makeupWindowDays: null });
  expect((await figures()).suggestedId).toBe(settled.id);
  expect(await figures(`?eventId=${oldest.id}`)).toMatchObject({
    earlier: [],
    suggestedId: null,
  });
});
