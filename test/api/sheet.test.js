import {
  hold,
  mark,
  onDay,
  rateOf,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

const AT_THE_DOOR = '2027-04-13T12:30:00+09:00';

const resultsOf = ({ records }) =>
  Object.fromEntries(records.map(({ name, result }) => [name, result]));

test('a sheet is in kana order, prefilled from replies and leave', async ({
  club,
}) => {
  const [wada, abe, mori, endo] = await Promise.all(
    Object.entries({
      Wada: 'わだ',
      Abe: 'アベ',
      Mori: 'もり',
      Endo: 'えんどう',
    }).map(([name, kana]) => club.addMember(name, { kana })),
  );
  const meeting = await club.addMeeting();
  await wada.put(`/events/${meeting.id}/response`, { answer: 'attend' });
  await abe.put(`/events/${meeting.id}/response`, { answer: 'absent' });
  const giveLeave = ({ id }, to) =>
    club.secretary.post(`/members/${id}/leaves`, { from: '2027-04-01', to });
  await giveLeave(mori, '2027-04-13');
  await giveLeave(endo, '2027-04-12');

  const sheet = await club.secretary.get(sheetOf(meeting));
  expect(Object.entries(resultsOf(sheet))).toEqual([
    ['Setsuko Jimu', 'absent'],
    ['Abe', 'absent'],
    ['Endo', 'absent'],
    ['Mori', 'excused'],
    ['Wada', 'present'],
  ]);
  expect((await wada.tries.get(sheetOf(meeting))).status).toBe(403);
});

test('a meeting closes once it has started, and never if cancelled', async ({
  server,
  club,
}) => {
  const [meeting, cancelled] = [
    await club.addMeeting(),
    await club.addMeeting(),
  ];
  await club.secretary.post(`/events/${cancelled.id}/cancel`);
  await expect(mark(club, meeting)).rejects.toThrow(/409.*meetingNotStarted/);

  server.clock.set(AT_THE_DOOR);
  const toClose = async () =>
    (await club.secretary.get('/todo')).meetingsToClose;
  expect(await toClose()).toMatchObject([{ id: meeting.id }]);
  await expect(mark(club, cancelled)).rejects.toThrow(/409.*eventCancelled/);
  expect((await mark(club, meeting)).event.status).toBe('held');
  expect(await toClose()).toEqual([]);
});

test('those who joined later are left out, and can be added', async ({
  club,
}) => {
  await club.addMember('On the day', { joinedOn: '2027-03-02' });
  const late = await club.addMember('Late', { joinedOn: '2027-03-03' });
  const meeting = await hold(club, '2027-03-02');

  expect(await club.secretary.get(sheetOf(meeting))).toMatchObject({
    records: [{ name: 'On the day' }],
    joinedLater: [{ name: 'Late' }, { name: 'Setsuko Jimu' }],
  });
  expect(await rateOf(late)).toBeNull();
  await mark(club, meeting, { present: [late] });
  expect(await rateOf(late)).toBe(100);
});

test('changes to the roster never rewrite a closed sheet, but a correction does', async ({
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben] = [
    await club.addMember('Aiko'),
    await club.addMember('Ben'),
  ];
  const meeting = await hold(club, '2027-03-02', { present: [aiko] });

  await club.addMember('Backdated');
  await secretary.patch(`/members/${aiko.id}`, { active: false });
  await secretary.patch(`/members/${ben.id}`, { exemptFromAttendance: true });
  await secretary.post(`/members/${ben.id}/leaves`, {
    from: '2027-03-01',
    to: '2027-03-31',
  });
  expect(resultsOf(await mark(club, meeting))).toEqual({
    Aiko: 'present',
    Ben: 'absent',
  });
  expect((await secretary.get(YEAR_REPORT)).clubRate).toBe(50);

  await secretary.put(sheetOf(meeting), {
    records: [{ memberId: ben.id, result: 'absent', exempt: true }],
  });
  await mark(club, meeting, { absent: [ben] });
  expect((await secretary.get(YEAR_REPORT)).clubRate).toBe(100);
});

test('a sheet that names an outsider saves nothing', async ({
  server,
  club,
}) => {
  const [aiko, ben] = [
    await club.addMember('Aiko'),
    await club.addMember('Ben'),
  ];
  const { secretary: stranger } = await server.addClub({ code: 'other' });
  const committee = await club.secretary.post('/committees', {
    name: 'Youth',
    members: [{ memberId: aiko.id, role: 'chair' }],
  });
  const meeting = await club.addMeeting({
    ...onDay('2027-03-02'),
    type: 'committee',
    committeeId: committee.id,
  });
  const withAiko = other => mark(club, meeting, { present: [aiko, other] });

  await expect(withAiko(ben)).rejects.toThrow(/409.*Ben is not on/);
  await expect(withAiko(stranger)).rejects.toThrow(/: 404 /);
  await expect(withAiko(aiko)).rejects.toThrow(/400.*listed twice/);
  expect((await stranger.tries.get(sheetOf(meeting))).status).toBe(404);
  expect(await club.secretary.get(sheetOf(meeting))).toMatchObject({
    event: { status: 'scheduled' },
    records: [{ name: 'Aiko', result: 'absent' }],
  });
});

test('two people closing at once keep each other’s ticks', async ({ club }) => {
  const members = [await club.addMember('Aiko'), await club.addMember('Ben')];
  const meeting = await club.addMeeting(onDay('2027-03-02'));
  await Promise.all(
    members.map(member => mark(club, meeting, { present: [member] })),
  );
  expect(resultsOf(await club.secretary.get(sheetOf(meeting)))).toEqual({
    Aiko: 'present',
    Ben: 'present',
  });
});

test('leave is added, listed and removed by the club’s own secretariat', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { secretary: stranger } = await server.addClub({ code: 'other' });
  const path = `/members/${secretary.id}/leaves`;
  const period = { from: '2027-04-01', to: '2027-04-30' };
  const leave = await secretary.post(path, period);

  expect((await secretary.get(path)).items).toMatchObject([period]);
  await expect(
    secretary.post(path, { ...period, to: '2027-03-31' }),
  ).rejects.toThrow(/400.*The last day cannot be before the first/);
  expect([
    await stranger.tries.get(path),
    await stranger.tries.post(path, period),
    await stranger.tries.delete(`${path}/${leave.id}`),
  ]).toMatchObject(Array(3).fill({ status: 404 }));

  await secretary.delete(`${path}/${leave.id}`);
  expect((await secretary.get(path)).items).toEqual([]);
});
