import { expect, ids, test } from '../support/upgrade.js';

test('the release’s clubs have no first steps, and know who has been heard from', async ({
  server,
}) => {
  for (const who of ['clerk', 'margaret']) {
    const { firstSteps } = await server.as(who).get('/todo');
    expect(firstSteps.map(({ state }) => state)).not.toContain('open');
  }

  const { items } = await server.as('clerk').get('/welcome');
  const standings = Object.fromEntries(
    items.map(({ memberId, standing }) => [
      Object.keys(ids).find(name => ids[name] === memberId),
      standing,
    ]),
  );
  expect(standings).toMatchObject({
    wife: 'signedIn',
    phoneOnly: 'signedIn',
    exempt: 'byMail',
    husband: 'unheard',
    refused: 'unheard',
    noContact: 'noAddress',
  });
});
