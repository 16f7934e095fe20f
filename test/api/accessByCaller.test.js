import { callers } from '../support/access/callers.js';
import {
  expectRefusal,
  read,
  secretsOf,
  signedInCases,
  withOtherIds,
} from '../support/access/walk.js';
import { refusalFor, SECRETARIAT } from '../support/access/whoMay.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { dumpRows } from '../support/rows.js';

/** Makes all that is the whole club's Aiko's committee's, so that each case serves twice. */
const giveToCommittee = ({ database }, club) =>
  database.run(
    `with moved as (
       update events set committee_id = $committee, type = 'committee', counts_for_attendance = false
       where committee_id is null
     ), readdressed as (
       update announcements set committee_id = $committee, audience = 'committee'
       where audience = 'club'
     ), refiled as (
       update documents set committee_id = $committee where event_id is null
     )
     update polls set committee_id = $committee where committee_id is null`,
    club.ids,
  );

/** For each of the club's things, one of a committee that Aiko is not on. */
const unseenIdsOf = ({ ids, hiddenIds }) => ({
  ...Object.fromEntries(
    Object.keys(ids).flatMap(name => {
      const [noun] =
        /event|poll|notice|document/.exec(name.toLowerCase()) ?? [];
      return noun ? [[name, hiddenIds[noun]]] : [];
    }),
  ),
  ...hiddenIds,
});

async function walkRefused(server, club, kind, owner) {
  const before = await dumpRows(server);
  for (const routeCase of signedInCases) {
    const { route, requestFor } = routeCase;
    const refusal = refusalFor(kind, routeCase, owner);
    if (refusal)
      await expectRefusal(club.aiko, route, requestFor(club), ...refusal);
  }
  expect(await dumpRows(server)).toEqual(before);
}

async function walkAllowed(club, kind, cases) {
  const seesAll = SECRETARIAT.includes(kind);
  const unseenIds = seesAll ? {} : unseenIdsOf(club);
  for (const routeCase of cases) {
    const { route } = routeCase;
    for (const request of withOtherIds(routeCase, club, unseenIds))
      await expectRefusal(club.aiko, route, request, 404, 'notFound');

    const seen = await read(await club.callerWith('member'), routeCase, club);
    if (!seesAll) expect(seen, route).not.toMatch(secretsOf(club));
  }
}

for (const [kind, become] of Object.entries(callers)) {
  test(`${kind}: each route allows or refuses as the table says, and tells no secret`, async ({
    server,
  }) => {
    const club = await addFullClub(server);
    await become(club, server.clock);
    const allowedOn = owner =>
      signedInCases.filter(routeCase => !refusalFor(kind, routeCase, owner));

    await walkRefused(server, club, kind, 'club');
    // A write can use its thing up, so it is made only in the second round.
    const reads = allowedOn('club').filter(({ writes }) => !writes);
    await walkAllowed(club, kind, reads);

    await giveToCommittee(server, club);
    await walkRefused(server, club, kind, 'committee');
    await walkAllowed(club, kind, allowedOn('committee'));
  });
}
