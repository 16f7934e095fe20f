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
