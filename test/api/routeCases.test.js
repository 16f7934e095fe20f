import { routes } from '../../server/routes/index.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { routeCases } from '../support/routeCases/index.js';

test('every route has a case, with its access and each of its fields', async ({
  server,
}) => {
  const club = await addFullClub(server);

  for (const { route, access, query, body } of routes) {
    const cases = routeCases.filter(routeCase => routeCase.route === route);
    const sent = cases
      .flatMap(({ requestFor }) => Object.values(requestFor(club)))
      .flatMap(Object.keys);

    expect(cases.length, route).toBeGreaterThan(0);
    expect(cases[0].access === 'public', route).toBe(access === 'public');
    expect(sent, route).toEqual(
      expect.arrayContaining(
        Object.keys({ ...query?.fields, ...body?.fields }),
      ),
    );
  }
});
