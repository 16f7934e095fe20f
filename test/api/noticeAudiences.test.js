import { mark } from '../support/attendance.js';
import { addCommittee, seatsFor } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail } from '../support/mail.js';

const addPeople = club =>
  Promise.all(['Aiko', 'Ben', 'Chie'].map(name => club.addMember(name)));

async function addNoticeWithFile(club, audience) {
  const { id } = await addDocument(club, { purpose: 'notice' });
  return addNotice(club, { ...audience, attachmentIds: [id] });
}

const answer = (member, { id }, given) =>
  member.put(`/events/${id}/response`, { answer: given });

/** The names of those who reach a notice and its file. Each does by every road, or by none. */
async function readersOf({ id, attachmentIds: [fileId] }, people) {
  const readers = [];
  for (const { name, tries } of people) {
    const shows = async (path, what) =>
      (await tries.get(path)).bytes.includes(what);
    const opens = async path => (await tries.get(path)).status !== 404;
    const roads = await Promise.all([
      shows('/home', id),
      shows('/announcements', id),
      shows(`/announcements/${id}`, fileId),
      opens(`/announcements?after=${id}`),
      shows('/documents', fileId),
      shows('/document-categories', fileId),
      opens(`/documents/${fileId}`),
      opens(`/documents/${fileId}/file`),
    ]);
    expect(roads, name).toEqual(roads.map(() => roads[0]));
    if (roads[0]) readers.push(name);
  }
  return readers;
}

const badgesOf = people =>
  Promise.all(people.map(async ({ get }) => (await get('/home')).unreadCount));

const mailedOf = async (server, { title }) =>
  (await nextMail(server)).filter(({ subject }) => subject.includes(title));

test('a committee’s notice is for whoever sits on it, and the secretariat can look', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben, chie] = await addPeople(club);
  const people = [aiko, ben, chie, secretary];
  const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
  expect(
    await secretary.get(`/announcement-audience?committeeId=${committeeId}`),
  ).toEqual({ members: 1 });

  const notice = await addNoticeWithFile(club, { committeeId });
  const path = `/announcements/${notice.id}`;
  expect(await readersOf(notice, people)).toEqual(['Aiko', secretary.name]);
  expect(await badgesOf(people)).toEqual([1, 0, 0, 0]);
  expect((await ben.tries.post(`${path}/read`)).status).toBe(404);
  expect(await mailedOf(server, notice)).toMatchObject([
    { to: aiko.email, text: expect.stringContaining('To: Members of Youth') },
  ]);

  await secretary.patch(`/committees/${committeeId}`, {
    members: seatsFor([ben]),
  });
  expect(await readersOf(notice, people)).toEqual(['Ben', secretary.name]);
  expect(await badgesOf(people)).toEqual([0, 1, 0, 0]);
  expect((await aiko.get('/messages')).items).toEqual([]);
  expect((await secretary.get(`${path}/unread`)).items).toMatchObject([
    { name: 'Ben' },
  ]);
  expect(await mailedOf(server, notice)).toEqual([]);

  expect(
    await secretary.patch(path, { notifyAgain: true, committeeId: null }),
  ).toMatchObject({
    committeeId,
    readership: { members: 1, unread: 1 },
  });
  expect(await mailedOf(server, notice)).toMatchObject([{ to: ben.email }]);
});

test('a notice to attenders follows their answers, and then who came', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const people = await addPeople(club);
  const [aiko, ben, chie] = people;
  const event = await club.addMeeting();
  await answer(aiko, event, 'attend');
  await answer(ben, event, 'absent');
  expect(
    await secretary.get(`/announcement-audience?eventId=${event.id}`),
  ).toEqual({ members: 1 });

  const notice = await addNoticeWithFile(club, { eventId: event.id });
  expect(await readersOf(notice, people)).toEqual(['Aiko']);
  expect(await mailedOf(server, notice)).toMatchObject([{ to: aiko.email }]);

  await answer(aiko, event, 'absent');
  await answer(ben, event, 'attend');
  expect(await readersOf(notice, people)).toEqual(['Ben']);
  expect(await badgesOf(people)).toEqual([0, 1, 0]);

  await secretary.patch(`/events/${event.id}`, { expectSilent: true });
  expect(await readersOf(notice, people)).toEqual(['Ben', 'Chie']);

  server.clock.set(event.endsAt);
  await mark(club, event, { absent: [ben], present: [chie] });
  expect(await readersOf(notice, people)).toEqual(['Chie']);
});

test('attenders keep a notice when its event is deleted, and nobody gains it', async ({
  club,
}) => {
  const { secretary } = club;
  const people = await addPeople(club);
  const event = await club.addMeeting();
  await answer(people[0], event, 'attend');
  await secretary.post(`/events/${event.id}/cancel`, {});
  const notice = await addNoticeWithFile(club, { eventId: event.id });
  await secretary.delete(`/events/${event.id}`);

  expect(
    await secretary.tries.delete(`/announcements/${notice.id}?keepFiles=true`),
  ).toMatchObject({
    status: 409,
    body: { code: 'nowhereToKeep' },
  });
  expect(await readersOf(notice, people)).toEqual(['Aiko']);
});

test('a committee with a notice or a paper is not deleted', async ({
  club,
}) => {
  for (const add of [addNotice, addDocument]) {
    const { id } = await addCommittee(club, add.name);
    await add(club, { committeeId: id });
    const { body } = await club.secretary.tries.delete(`/committees/${id}`);
    expect(body.code).toBe('committeeInUse');
  }
});

test('staff get the club’s notices', async ({ server, club }) => {
  const clerk = await club.addMember('Kumi', { kind: 'staff' });
  expect(await club.secretary.get('/announcement-audience')).toEqual({
    members: 2,
  });
  const notice = await addNoticeWithFile(club);
  expect(await readersOf(notice, [clerk])).toEqual(['Kumi']);
  expect(await badgesOf([clerk])).toEqual([1]);
  expect((await mailedOf(server, notice)).map(({ to }) => to)).toContain(
    clerk.email,
  );
});
