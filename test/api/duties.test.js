import { hold, onDay, YEAR_REPORT } from '../support/attendance.js';
import { addChair, forCommittee } from '../support/chairs.js';
import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';

test('a reader’s figures are the secretariat’s, but name no meeting of another committee', async ({
  club,
}) => {
  const { secretary } = club;
  const reader = await club.addMember('Rin', { duties: ['reports'] });
  const ben = await club.addMember('Ben');
  const nominations = await addCommittee(club, 'Nominations', [ben]);
  const facts = forCommittee(nominations, {
    title: 'Choosing a president',
    countsForAttendance: true,
  });
  const lunch = await hold(club, '2027-03-23', { present: [reader] });
  const unseen = await hold(club, '2027-03-30', { present: [ben] }, facts);
  const unclosed = await club.addMeeting(onDay('2027-04-01'));
  await club.addMeeting({ ...onDay('2027-04-02'), ...facts });
  const secret = new RegExp(`${unseen.id}|${unseen.title}|2027-03-30`);

  for (const path of [YEAR_REPORT, `/members/${ben.id}/attendance`]) {
    const { meetings, unclosed: _, ...figures } = await secretary.get(path);
    const seen = await reader.get(path);
    expect([meetings.length, figures.meetingsUnseen]).toEqual([2, 0]);
    expect(seen).toMatchObject({
      ...figures,
      meetings: [{ id: lunch.id }],
      meetingsUnseen: 1,
    });
    expect(JSON.stringify(seen)).not.toMatch(secret);
  }
  expect((await reader.get(YEAR_REPORT)).unclosed).toMatchObject([
    { id: unclosed.id },
  ]);
  const march = '/reports/month?month=2027-03';
  const { averageRate, meetingsHeld } = await secretary.get(march);
  expect(await reader.get(march)).toMatchObject({ averageRate, meetingsHeld });
  expect(await reader.get(`${march}&format=csv`)).not.toMatch(secret);
  expect((await reader.get('/reports/bulletin')).meeting.id).toBe(lunch.id);
  const file = `${YEAR_REPORT}&format=csv`;
  expect(await secretary.get(file)).toMatch(secret);
  expect(await reader.get(file)).not.toMatch(secret);
  expect(await reader.get(file)).toContain('The figures include 1 meeting');

  await secretary.patch(`/committees/${nominations.id}`, { members: [] });
  expect((await ben.get('/me/attendance')).meetings).toMatchObject([
    { title: unseen.title, result: 'present', unseen: true },
    { id: lunch.id },
  ]);
});

test('the door is a helper’s on each of the club’s days that an event touches', async ({
  server: { clock },
  club,
}) => {
  const helper = await club.addMember('Dai', { duties: ['door'] });
  const events = [
    await club.addMeeting({ endsAt: '2027-04-14T00:00' }),
    await club.addMeeting({ endsAt: '2027-04-14T00:30' }),
  ];

  for (const [time, ...expected] of [
    ['2027-04-12T23:59', false, false],
    ['2027-04-13T00:00', true, true],
    ['2027-04-14T00:00', false, true],
    ['2027-04-15T00:00', false, false],
  ]) {
    clock.set(`${time}:00+09:00`);
    for (const [i, { id }] of events.entries()) {
      const { can, tally } = await helper.get(`/events/${id}`);
      expect(can.includes('door.keep'), time).toBe(expected[i]);
      expect(tally).toBeUndefined();
    }
  }
});

test('the roster tells chairs and door helpers of no exemption but their own', async ({
  club,
}) => {
  const { chair, aiko, ben } = await addChair(club);
  const exempt = await club.addMember('Dai', {
    exemptFromAttendance: true,
    duties: ['door'],
  });
  const reader = await club.addMember('Emi', { duties: ['door', 'reports'] });
  await club.secretary.patch(`/members/${aiko.id}`, { duties: ['door'] });

  for (const [caller, told] of [
    [chair, null],
    [aiko, null],
    [exempt, true],
    [reader, true],
    [ben, true],
    [club.secretary, true],
  ]) {
    const { items } = await caller.get('/members');
    expect(
      [
        items.find(({ id }) => id === exempt.id),
        await caller.get(`/members/${exempt.id}`),
      ].map(one => one.exemptFromAttendance),
      caller.name,
    ).toEqual([told, told]);
  }
});
