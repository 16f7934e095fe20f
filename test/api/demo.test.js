import { expect, test } from '../support/fixtures.js';

test('the visitor sees a full roster without a contact field', async ({
  server,
}) => {
  const { items } = await (await server.demoVisitor()).get('/members');
  expect(items).toHaveLength(40);
  expect(JSON.stringify(items)).not.toMatch(/"(phone|email)"/);
});

test('the demo keeps its dates around today', async ({ server }) => {
  await server.demoVisitor();
  server.clock.set('2028-02-01T09:00:00+09:00');
  const { nextMeeting } = await (await server.demoVisitor()).get('/home');
  expect(nextMeeting).toMatchObject({
    startsAt: expect.stringMatching(/^2028-02-0/),
    open: true,
  });
});

test('the Japanese demo is a club of its own, with no English in it', async ({
  server,
}) => {
  const english = await server.demoVisitor();
  const visitor = await server.demoVisitor('ja');
  const read = await Promise.all(
    [
      '/home',
      '/members',
      '/committees?year=2027',
      '/announcements',
      '/documents',
      '/polls',
      '/makeups',
      '/events?from=2027-04-01&to=2027-05-31',
    ].map(path => visitor.get(path)),
  );
  // Codes, ids and file names have no capitalised word.
  expect(JSON.stringify(read).match(/[" ][A-Z][a-z]+[" ]/g)).toBeNull();

  const [{ nextMeeting }] = read;
  expect(nextMeeting).toMatchObject({ title: '例会', number: 1261 });
  const path = `/events/${nextMeeting.id}`;
  expect((await english.tries.get(path)).status).toBe(404);
  expect(
    await visitor.tries.put(`${path}/response`, { answer: 'attend' }),
  ).toMatchObject({ status: 403, body: { code: 'demo' } });
});
