import { closingOf } from '../../utils/sheet.js';
import { makeUp, mark, onDay, sheetOf } from '../support/attendance.js';
import { meetingDay } from '../support/browserDoor.js';
import { addChair, forCommittee } from '../support/chairs.js';
import { tap, visitorsOf, whoArrived } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';

const presentOn = ({ records }) =>
  records.filter(({ result }) => result === 'present').map(({ name }) => name);

test('closing starts from arrivals once there is one, and never from an assumption', async ({
  server,
  club,
}) => {
  const { helper, aiko, ben, chie, meeting } = await meetingDay(server, club);
  const { get, patch, post } = club.secretary;
  const present = async () => presentOn(await get(sheetOf(meeting)));
  await patch(`/events/${meeting.id}`, { expectSilent: true });
  await tap(helper, meeting, ben);
  await tap(helper, meeting, ben, { arrived: false });
  expect(await present()).toEqual(['Aiko', 'Ben']);

  await tap(helper, meeting, aiko);
  await tap(helper, meeting, chie);
  expect(presentOn(await mark(club, meeting))).toEqual(['Aiko', 'Chie']);

  // After reopening, only a later tap outweighs a record.
  await mark(club, meeting, { absent: [chie], present: [helper] });
  await post(`/events/${meeting.id}/reopen`);
  expect(await present()).toEqual(['Aiko', 'Hana']);
  await tap(helper, meeting, ben);
  await tap(helper, meeting, aiko, { arrived: false });
  expect(presentOn(await mark(club, meeting))).toEqual(['Ben', 'Hana']);
  expect((await storyOf(club, { memberId: ben.id }))[0]).toMatch(
    /Absent.+Present/i,
  );
});

test('a meeting that is put off leaves its arrivals behind, until it is moved back', async ({
  server,
  club,
}) => {
  const { helper, aiko, chie, meeting } = await meetingDay(server, club);
  const { secretary } = club;
  const moveTo = date => secretary.patch(`/events/${meeting.id}`, onDay(date));
  await tap(helper, meeting, chie);
  server.clock.advance({ minutes: 5 });
  await moveTo('2027-04-20');
  const waited = await tap(secretary, meeting, helper, { tappedMsAgo: 60_000 });
  expect(waited.arrived).toBe(false);
  expect(presentOn(await secretary.get(sheetOf(meeting)))).toEqual([
    'Aiko',
    'Ben',
  ]);

  await moveTo('2027-04-13');
  expect(await whoArrived(club, meeting)).toEqual(['Hana', 'Chie']);

  server.clock.set('2027-04-20T12:40:00+09:00');
  await tap(secretary, meeting, aiko, { tappedMsAgo: 60_000 });
  await moveTo('2027-04-20');
  expect(presentOn(await mark(club, meeting))).toEqual(['Aiko']);
});

test('a closing saves what was confirmed, or nothing', async ({
  server,
  club,
}) => {
  const { helper, aiko, ben, chie, meeting } = await meetingDay(server, club);
  const { get, post, put } = club.secretary;
  async function confirm() {
    const records = closingOf((await get(sheetOf(meeting))).records);
    return () => put(sheetOf(meeting), { seenStatus: 'scheduled', records });
  }

  await tap(helper, meeting, aiko);
  for (const [meanwhile, refusal] of [
    [() => tap(helper, meeting, chie), /409.*arrivedMeanwhile.*Chie/],
    [
      () => tap(helper, meeting, chie, { arrived: false }),
      /409.*sheetOutdated/,
    ],
    [() => club.addMember('Dai'), /409.*sheetOutdated/],
  ]) {
    const close = await confirm();
    await meanwhile();
    await expect(close()).rejects.toThrow(refusal);
  }

  const closeAtAnotherDesk = await confirm();
  await tap(helper, meeting, aiko, { arrived: false });
  const close = await confirm();
  await put(`/events/${meeting.id}/responses/${chie.id}`, { answer: 'attend' });
  await tap(helper, meeting, ben);
  expect(presentOn(await close())).toEqual(['Aiko', 'Ben']);
  const story = await storyOf(club, { eventId: meeting.id });
  await close();
  await expect(closeAtAnotherDesk()).rejects.toThrow(/409.*closedMeanwhile/);
  expect(await storyOf(club, { eventId: meeting.id })).toEqual(story);

  const correct = change =>
    put(sheetOf(meeting), {
      seenStatus: 'held',
      records: [{ memberId: ben.id, ...change }],
    });
  await expect(correct({})).rejects.toThrow(/400/);
  expect(presentOn(await correct({ exempt: true }))).toEqual(['Aiko', 'Ben']);
  await post(`/events/${meeting.id}/reopen`);
  await expect(correct({ result: 'absent' })).rejects.toThrow(
    /409.*reopenedMeanwhile/,
  );
});

test('a held event tells each reader their share of what happened', async ({
  server,
  club,
}) => {
  const { chair, aiko, ben, youth } = await addChair(club);
  const { secretary } = club;
  const lunch = await club.addMeeting();
  const planning = await club.addMeeting(forCommittee(youth));
  server.clock.set('2027-04-13T14:00:00+09:00');
  await secretary.post(visitorsOf(planning), { name: 'Lena', paid: true });
  await mark(club, planning, { present: [chair], excused: [ben] });
  await mark(club, lunch);
  await makeUp(club, aiko, '2027-04-10');
  const bothReads = async (reader, { id }) => [
    await reader.get(`/events/${id}`),
    (await reader.get('/events?from=2027-04-01&to=2027-04-30')).items.find(
      event => event.id === id,
    ),
  ];

  for (const { myRecord, turnout } of await bothReads(aiko, lunch)) {
    expect(myRecord).toMatchObject({
      result: 'absent',
      makeup: { visitedClub: 'Hillside Club' },
    });
    expect(turnout).toBeUndefined();
  }
  for (const { turnout } of await bothReads(chair, lunch))
    expect(turnout).toBeUndefined();
  for (const { turnout } of await bothReads(chair, planning)) {
    expect(turnout.counts).toEqual({ present: 1, absent: 2 });
    expect(JSON.stringify(turnout)).not.toMatch(/excused|paid|madeUp/);
  }
  for (const { turnout } of await bothReads(secretary, planning))
    expect(turnout.counts).toEqual({ present: 1, absent: 1, excused: 1 });

  await secretary.post(`/events/${lunch.id}/reopen`);
  for (const { myRecord, turnout } of await bothReads(secretary, lunch))
    expect([myRecord, turnout]).toEqual([null, undefined]);
});
