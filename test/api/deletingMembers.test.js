import { hold, makeUp, onDay, YEAR_REPORT } from '../support/attendance.js';
import { aMeeting } from '../support/clubs.js';
import { addCommittee } from '../support/committees.js';
import { addNotice } from '../support/documents.js';
import { tap } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { addMembers } from '../support/mail.js';
import { outcomeOf, reply } from '../support/removal.js';
import { dumpRows, tablesMentioning } from '../support/rows.js';

test('nobody with a presence, a reply or a make-up is deleted, nor the caller', async ({
  server,
  club,
}) => {
  const { tries } = club.secretary;
  const [aiko, ben, chie, dai] = await addMembers(club, [
    'Aiko',
    'Ben',
    'Chie',
    'Dai',
  ]);
  await hold(club, '2027-03-30', { present: [aiko] });
  await reply(ben, await club.addMeeting(), 'absent');
  await makeUp(club, chie, '2027-04-01');
  await tap(club.secretary, await club.addMeeting(onDay('2027-04-05')), dai);
  const before = await dumpRows(server);

  for (const [{ id }, body] of [
    [aiko, { values: { presences: 1, replies: 0, makeups: 0 } }],
    [ben, { values: { presences: 0, replies: 1, makeups: 0 } }],
    [chie, { values: { presences: 0, replies: 0, makeups: 1 } }],
    [dai, { values: { presences: 1, replies: 0, makeups: 0 } }],
    [club.secretary, { code: 'deletingSelf' }],
  ]) {
    const refusal = { status: 409, body };
    expect(await tries.post(`/members/${id}/delete/preview`)).toMatchObject(
      refusal,
    );
    expect(await tries.delete(`/members/${id}`)).toMatchObject(refusal);
  }

  expect(await dumpRows(server)).toEqual(before);
});

test('deleting takes a person off closed sheets, and leaves what they did for the club', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const clerk = await club.addMember('Clerk', { role: 'secretariat' });
  const path = `/members/${clerk.id}`;
  await addCommittee(club, 'Youth', [clerk]);
  await hold(club, '2027-03-30', { present: [aiko] });
  const event = await clerk.post('/events', aMeeting());
  const notice = await addNotice({ secretary: clerk });
  await makeUp({ secretary: clerk }, aiko, '2027-04-01');

  expect(await secretary.post(`${path}/delete/preview`)).toMatchObject({
    holdings: { records: 1, events: 1, notices: 1, reviews: 1 },
    seats: [{ committee: 'Youth' }],
    meetings: [{ result: 'absent' }],
    years: [{ before: 50, after: 100 }],
  });
  expect((await secretary.tries.delete(path)).status).toBe(204);

  expect((await secretary.get(YEAR_REPORT)).clubRate).toBe(100);
  expect(
    await secretary.patch(`/events/${event.id}`, { place: 'Annex' }),
  ).toMatchObject({ createdBy: null });
  expect(await aiko.get(`/announcements/${notice.id}`)).toMatchObject({
    senderName: 'Sakura Club',
  });
  expect((await aiko.get('/makeups')).items).toMatchObject([
    { status: 'approved' },
  ]);
  expect((await storyOf(club, { eventId: event.id })).at(-1)).toMatch(
    /^Clerk /,
  );
  expect(await tablesMentioning(server, clerk.id)).toEqual(['history']);
  expect(await tablesMentioning(server, clerk.email)).toEqual([]);
  expect(outcomeOf(await clerk.tries.get('/home'))).toEqual([401, 'signedOut']);
  expect(outcomeOf(await secretary.tries.delete(path))).toEqual([
    404,
    'notFound',
  ]);
});
