import {
  casesFor,
  expectRefusal,
  read,
  secretsOf,
  signedInCases,
  withOtherIds,
} from '../support/access/walk.js';
import { aVisit } from '../support/attendance.js';
import { callerFor } from '../support/caller.js';
import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub, NOT_FOR_AIKO } from '../support/fullClub.js';
import { nextMail } from '../support/mail.js';
import { routeCases, send } from '../support/routeCases/index.js';
import { dumpRows } from '../support/rows.js';

test('nobody, a deactivated member and a member who claims more are refused, and change no row', async ({
  server,
}) => {
  const club = await addFullClub(server);
  const former = await club.addMember('Former', { role: 'secretariat' });
  await club.secretary.patch(`/members/${former.id}`, { active: false });
  // Keys that open something else are no way in either.
  const strangers = [
    server.nobody,
    former,
    callerFor(server.url, club.keys.feedToken),
  ];
  const before = await dumpRows(server);

  for (const { route, requestFor } of signedInCases) {
    const request = requestFor(club);
    for (const stranger of strangers)
      await expectRefusal(stranger, route, request, 401, 'signedOut');
  }
  const json = aVisit('2027-04-01', { approve: true });
  await expectRefusal(
    club.aiko,
    'POST /makeups',
    { json },
    403,
    'secretariatOnly',
  );
  await club.aiko.patch('/me', { role: 'secretariat', id: club.ben.id });

  expect(await dumpRows(server)).toEqual(before);
});

test('a visit to the demo reaches no real club, sees no contact and changes no row', async ({
  server,
}) => {
  const club = await addFullClub(server);
  await server.demoVisitor();
  server.clock.advance({ hours: 1 });
  const before = await dumpRows(server);

  await server.nobody.get('/clubs/lookup?code=demo');
  const visitor = await server.demoVisitor();
  for (const routeCase of signedInCases) {
    const { access, route, writes, requestFor } = routeCase;
    const refused = (...refusal) =>
      expectRefusal(visitor, route, requestFor(club), ...refusal);

    if (writes) await refused(403, 'demo');
    else if (access === 'secretariat') await refused(403, 'secretariatOnly');
    else if (withOtherIds(routeCase, {}, club.ids).length > 0)
      await refused(404, 'notFound');
    else
      expect(await read(visitor, routeCase, club), route).not.toMatch(
        /sakura|"(phone|email)"/,
      );
  }

  expect(await dumpRows(server)).toEqual(before);
});

test('another club’s id is not found, in a path, a query or a body', async ({
  server,
}) => {
  const east = await addFullClub(server, 'eastside');
  const west = await addFullClub(server, 'westside');
  const before = await dumpRows(server);

  for (const routeCase of signedInCases) {
    for (const request of withOtherIds(routeCase, west, east.ids))
      await expectRefusal(
        west.secretary,
        routeCase.route,
        request,
        404,
        'notFound',
      );
  }

  expect(await dumpRows(server)).toEqual(before);
});

test('every route works in its own club, and neither shows nor changes another', async ({
  server,
}) => {
  const east = await addFullClub(server, 'eastside');
  const west = await addFullClub(server, 'westside');
  const ofEast = new RegExp([east.code, ...Object.values(east.ids)].join('|'));
  const before = await dumpRows(server, east.id);

  for (const routeCase of routeCases) {
    const { access, route, writes, requestFor } = routeCase;
    const caller = await west.callerWith(access);
    if (!writes)
      expect((await send(caller, route, requestFor(west))).status, route).toBe(
        200,
      );
    expect(await read(caller, routeCase, west), route).not.toMatch(ofEast);
  }

  expect(await dumpRows(server, east.id)).toEqual(before);
});

test('a member gets nothing of other committees, or of others’ answers, make-ups and rates', async ({
  server,
}) => {
  const club = await addFullClub(server);
  const { aiko, ben, hiddenIds } = club;
  const former = await club.secretary.post('/members', {
    name: NOT_FOR_AIKO,
    active: false,
  });
  const hidden = secretsOf(club);

  expect(await aiko.get(await turnOnFeed(aiko))).not.toMatch(hidden);
  const mail = await nextMail(server);
  const mailTo = ({ email }) =>
    mail
      .filter(({ to }) => to === email)
      .map(({ text }) => text)
      .join();
  expect(mailTo(ben)).toMatch(hidden);
  expect(mailTo(aiko)).not.toMatch(hidden);

  for (const routeCase of casesFor('member')) {
    const { route } = routeCase;
    for (const request of withOtherIds(routeCase, club, {
      ...hiddenIds,
      member: former.id,
    }))
      await expectRefusal(aiko, route, request, 404, 'notFound');

    const seen = await read(await club.callerWith('member'), routeCase, club);
    expect(seen, route).not.toMatch(hidden);
    // Ben has a reply, marks, a make-up and a rate, but only the roster names him.
    if (!/^GET \/(members|committees)/.test(route))
      expect(seen, route).not.toMatch(new RegExp(`${ben.id}|"Ben"`));
  }
});
