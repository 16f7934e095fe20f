import { routes } from '../../server/routes/index.js';
import { aVisit } from '../support/attendance.js';
import { aNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { routeCases, send } from '../support/routeCases/index.js';
import { dumpRows } from '../support/rows.js';

const headers = { 'Idempotency-Key': 'one-tap' };

// A member has one feed, whose secret address cannot be kept to repeat.
const creates = routes.filter(
  ({ route, status }) => status === 201 && route !== 'POST /me/calendar-feed',
);

test('every create sent with one key, at once or later, makes one thing', async ({
  server,
}) => {
  const club = await addFullClub(server);

  for (const { route } of creates) {
    const { access, requestFor } = routeCases.find(
      routeCase => routeCase.route === route,
    );
    const caller = await club.callerWith(access);
    const create = async () => {
      const { status, body } = await send(caller, route, {
        ...requestFor(club),
        headers,
      });
      return { status, body };
    };

    const answers = await Promise.all(Array.from({ length: 12 }, create));
    const first = { status: 201, body: answers[0].body };
    expect(answers, route).toEqual(Array(12).fill(first));

    const rows = await dumpRows(server);
    expect(await create(), route).toEqual(first);
    expect(await dumpRows(server), route).toEqual(rows);
  }
});

test('a key is its sender’s own, and another key makes another thing', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const visit = aVisit('2027-04-01');

  const made = [
    await aiko.post('/makeups', visit, headers),
    await aiko.post('/makeups', aVisit('2027-04-02'), {
      'Idempotency-Key': 'another',
    }),
    await club.secretary.post('/makeups', visit, headers),
  ];

  expect(new Set(made.map(({ id }) => id)).size).toBe(3);
});

test('a refusal does not use a key up', async ({ club: { secretary } }) => {
  const lost = aNotice({ attachmentIds: [secretary.id] });

  expect(
    (await secretary.tries.post('/announcements', lost, headers)).status,
  ).toBe(404);
  await secretary.post('/announcements', aNotice(), headers);
  expect((await secretary.get('/announcements')).items).toHaveLength(1);
});

test('a sender can ask what became of a write, and the answer holds', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const outcomeOf = (method, path, caller = secretary) =>
    caller.post('/outcomes', { method, path, key: 'one-tap' });

  const result = await secretary.post('/announcements', aNotice(), headers);
  expect(await outcomeOf('POST', '/announcements')).toEqual({
    saved: true,
    result,
  });
  expect(await outcomeOf('POST', '/announcements', aiko)).toEqual({
    saved: false,
  });

  const notice = `/announcements/${result.id}`;
  const tellAgain = () =>
    secretary.patch(notice, { notifyAgain: true }, headers);
  await Promise.all([tellAgain(), tellAgain()]);
  expect((await aiko.get('/messages')).items).toHaveLength(2);

  await secretary.delete(notice, undefined, headers);
  expect(await outcomeOf('DELETE', notice)).toEqual({ saved: true });

  expect(await outcomeOf('POST', '/makeups')).toEqual({ saved: false });
  expect(
    await secretary.tries.post('/makeups', aVisit('2027-04-01'), headers),
  ).toMatchObject({ status: 409, body: { code: 'givenUp' } });
  expect((await secretary.get('/makeups')).items).toEqual([]);
});
