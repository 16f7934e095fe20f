import { aVisit, hold, mark } from '../support/attendance.js';
import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { historyOf, storyOf, told, wholeHistory } from '../support/history.js';
import { importRoster } from '../support/rosters.js';
import { addSeries } from '../support/series.js';

test('an event’s history says who changed what, from what to what, and keeps no comment', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const clerk = await club.addMember('Kenji', { role: 'secretariat' });
  const { id: eventId } = await club.addMeeting();
  const event = `/events/${eventId}`;
  await clerk.post(`${event}/remind`);
  await aiko.put(`${event}/response`, {
    answer: 'attend',
    comment: 'Hospital',
  });
  const phoned = { answer: 'absent', comment: 'Surgery' };
  await clerk.put(`${event}/responses/${aiko.id}`, phoned);
  await clerk.put(`${event}/responses/${aiko.id}`, phoned);
  await clerk.post(`${event}/preview`, { place: 'Nowhere' });
  await clerk.patch(event, { title: 'April lunch' });
  server.clock.set('2027-04-06T09:15:00+09:00');
  await clerk.patch(event, { place: 'Annex', endsAt: '2027-04-13T14:00' });

  const entries = await historyOf(club, { eventId });
  expect(entries[0]).toMatchObject({
    at: expect.stringMatching(/^2027-04-06T09:15:00.*\+09:00$/),
    actorId: clerk.id,
    before: { place: 'Harbour Hotel' },
    after: { place: 'Annex' },
  });
  const lunch = '“April lunch” (13 Apr 2027)';
  expect(entries.map(entry => told(entry))).toEqual([
    `Kenji changed ${lunch}. End changed from Tue 13 Apr 2027, 13:30 to Tue 13 Apr 2027, 14:00. Place changed from “Harbour Hotel” to “Annex”.`,
    `Kenji edited the comment on the reply of Aiko to ${lunch}.`,
    `Kenji changed the reply of Aiko to ${lunch}. Answer changed from “Attend” to “Absent”.`,
    `Kenji sent 3 members a reminder of ${lunch}.`,
    `Setsuko Jimu created ${lunch}.`,
  ]);
  expect(told(entries[2], 'ja')).toBe(
    'Kenjiさんが「April lunch」（2027年4月13日）へのAikoさんの回答を変更しました。 回答を「出席」から「欠席」に変更しました。',
  );
  expect(JSON.stringify(entries)).not.toMatch(/Hospital|Surgery/);
});

test('a member’s history holds all that is theirs, and no other entry holds their name or words', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  await secretary.patch(`/members/${aiko.id}`, {
    phone: '090-5550-0101',
    exemptFromAttendance: true,
  });
  await secretary.patch(`/members/${aiko.id}`, { position: 'Treasurer' });
  const { id } = await addCommittee(club, 'Youth');
  for (const roles of [['member'], ['chair'], []])
    await secretary.patch(`/committees/${id}`, {
      members: roles.map(role => ({ memberId: aiko.id, role })),
    });
  const meeting = await hold(club, '2027-03-30');
  await mark(club, meeting, { present: [aiko] });
  const makeup = await aiko.post(
    '/makeups',
    aVisit('2027-04-01', { note: 'My niece' }),
  );
  await secretary.post(`/makeups/${makeup.id}/reject`, { reason: 'No card' });

  expect((await storyOf(club, { memberId: aiko.id })).reverse()).toEqual([
    'Setsuko Jimu added Aiko to the roster.',
    'Setsuko Jimu changed the details of Aiko. Phone changed from none to “090-5550-0101”. Exemption from attendance changed from “No” to “Yes”.',
    'Setsuko Jimu made Aiko “Treasurer” for fiscal year 2026.',
    'Setsuko Jimu put Aiko on the committee “Youth” as “Member” for fiscal year 2026.',
    'Setsuko Jimu changed Aiko from “Member” to “Chair” of the committee “Youth” for fiscal year 2026.',
    'Setsuko Jimu took Aiko, who was “Chair”, off the committee “Youth” for fiscal year 2026.',
    'Setsuko Jimu corrected the attendance of Aiko at “Meeting of 2027-03-30” (30 Mar 2027). Attendance changed from “Absent” to “Present”.',
    'Aiko applied for a make-up at “Hillside Club” on 1 Apr 2027.',
    'Setsuko Jimu rejected the make-up of Aiko at “Hillside Club” on 1 Apr 2027. Status changed from “Pending” to “Rejected”. Reason changed from none to “No card”.',
  ]);
  expect(await storyOf(club, { memberId: secretary.id })).toEqual([
    'The server’s operator added Setsuko Jimu to the roster.',
  ]);
  expect(
    await server.database.many(
      `select distinct member_id as id from history h where h::text ~* 'aiko|5550-0101|niece|hillside'`,
    ),
  ).toEqual([{ id: aiko.id }]);
});

test('an import or a series is one item of the club’s history, and its entries stay small', async ({
  club,
}) => {
  const agenda = '🌸'.repeat(4000);
  const meetings = await addSeries(club, {
    until: '2028-06-01',
    agenda: `${agenda} Soup ${agenda}`,
  });
  const first = `/events/${meetings[0].id}`;
  await club.secretary.patch(first, {
    scope: 'following',
    agenda: `${agenda} Fish ${agenda}`,
  });
  await club.secretary.post(`${first}/cancel`, { scope: 'following' });
  const rows = Array.from(
    { length: 120 },
    (_, i) => `Person ${i},p${i}@example.org`,
  );
  await importRoster(club.secretary, ['Name,E-mail', ...rows].join('\n'));

  const items = await historyOf(club);
  expect(items.map(item => [told(item), item.partCount])).toEqual([
    ['Setsuko Jimu imported a roster.', 120],
    [
      'Setsuko Jimu cancelled 61 meetings of “Weekly lunch”, from 8 Apr 2027 to 1 Jun 2028.',
      61,
    ],
    [
      'Setsuko Jimu changed 61 meetings of “Weekly lunch”, from 8 Apr 2027 to 1 Jun 2028.',
      61,
    ],
    [
      'Setsuko Jimu created the series “Weekly lunch”, with 61 meetings from 8 Apr 2027 to 1 Jun 2028.',
      61,
    ],
    ['The server’s operator added Setsuko Jimu to the roster.', 0],
  ]);

  const entries = await wholeHistory(club);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(5 + 120 + 3 * 61);
  const sizes = entries.map(
    ({ about, before, after }) => JSON.stringify([about, before, after]).length,
  );
  expect(Math.max(...sizes)).toBeLessThan(1000);
  expect(await storyOf(club, { eventId: meetings.at(-1).id })).toEqual([
    expect.stringContaining('from “Scheduled” to “Cancelled”'),
    expect.stringMatching(/from “…🌸+ Soup 🌸+…” to “…🌸+ Fish 🌸+…”/u),
    expect.stringContaining('as part of a series'),
  ]);
});
