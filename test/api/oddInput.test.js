import fc from 'fast-check';
import { foldTyped } from '../../common/folding.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import {
  ODD_BODIES,
  ODD_HEADERS,
  oddValue,
  placesIn,
  withValueAt,
} from '../support/oddInput.js';
import { routeCases, send } from '../support/routeCases/index.js';

// For a longer search: ODD_SEED=2 ODD_RUNS=100 npx playwright test oddInput --timeout 0
const seed = Number(process.env.ODD_SEED ?? 1);
const runsPerPlace = Number(process.env.ODD_RUNS ?? 8);

/** Throws on a fault, or on a refusal that does not say why. */
async function sendOdd(caller, route, request) {
  const { status, body } = await send(caller, route, request);
  const explained = body.message || /<h1/.test(body);
  if (
    status >= 500 ||
    (status >= 400 && !explained) ||
    /\[missing /.test(body.message)
  )
    throw new Error(
      `${route} gave ${status} for ${JSON.stringify(request).slice(0, 1000)}`,
    );
}

/** Whatever was accepted must not break a later reading or a mailing. */
async function expectStillWorking(server, club) {
  await server.runJobs();
  for (const { route, requestFor } of routeCases.filter(
    ({ writes }) => !writes,
  )) {
    const { status } = await send(club.secretary, route, requestFor(club));
    expect(status, route).toBeLessThan(500);
  }
  for (const { id } of (await club.secretary.get('/documents')).items)
    await club.secretary.get(`/documents/${id}/file`);
  expect(server.logged).toEqual([]);
}

test('no odd value in a path, query, JSON, form or upload is a fault', async ({
  server,
}) => {
  test.slow();
  const club = await addFullClub(server);

  for (const { access, route, requestFor } of routeCases) {
    const caller = await club.callerWith(access);
    const request = requestFor(club);
    const places = placesIn({ ...request, headers: undefined });
    if (places.length > 0) {
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...places), oddValue, (place, value) =>
          sendOdd(caller, route, withValueAt(request, place, value)),
        ),
        {
          seed: seed * 1000 + route.length,
          numRuns: runsPerPlace * places.length,
          unbiased: true,
        },
      );
    }
  }

  await expectStillWorking(server, club);
});

test('no odd header or broken body is a fault', async ({ server }) => {
  const club = await addFullClub(server);

  for (const { access, route, requestFor } of routeCases) {
    const caller = await club.callerWith(access);
    const request = requestFor(club);
    const hasBody = request.json ?? request.form ?? request.multipart;
    for (const odd of [
      ...ODD_HEADERS.map(headers => ({ headers })),
      ...(hasBody ? ODD_BODIES : []),
    ])
      await sendOdd(caller, route, { ...request, ...odd });
  }
  for (const path of [
    '/%',
    '/app/%ff',
    '/app/assets/%00',
    '/app/_expo/..%2f..%2fpackage.json',
  ])
    expect((await server.nobody.tries.get(path)).status, path).toBe(404);

  await expectStillWorking(server, club);
});

test('a change that is not JSON is refused, not answered as if it were saved', async ({
  club,
}) => {
  const form = new URLSearchParams({ name: 'Renamed' });

  expect(await club.secretary.tries.patch('/club', form)).toMatchObject({
    status: 400,
    body: { code: 'unreadable' },
  });
});

test('a megabyte of accents is cut short before it is normalised, and refused', async ({
  server,
}) => {
  const accented = count =>
    `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`;
  // First, since the request would otherwise run for minutes.
  expect(foldTyped(accented(100))).toHaveLength(30);

  const clubCode = accented(250_000);
  expect(
    (await server.nobody.tries.post('/auth/session', { clubCode })).body.fields,
  ).toHaveProperty('clubCode');
});
