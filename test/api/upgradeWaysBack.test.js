import { expect, ids, test } from '../support/upgrade.js';

test('the release’s doubled visit keeps its credit, and To do lists it', async ({
  server,
}) => {
  const clerk = server.as('clerk');
  expect((await clerk.get('/todo')).doubledMakeups).toMatchObject([
    { id: ids.doubledVisit, original: { id: ids.visit } },
  ]);
  const { meetings } = await clerk.post(
    `/makeups/${ids.doubledVisit}/settle/preview`,
  );
  expect(meetings).toHaveLength(1);
});

test.describe('a meeting that the release cancelled ahead of its invitation', () => {
  test.use({
    beforeUpgrade: `
      update public.events set status = 'cancelled', invite_at = null where id = '${ids.dinner5}';`,
  });

  test('takes the lead of its series when it is restored', async ({
    server,
  }) => {
    expect(
      await server.as('margaret').post(`/events/${ids.dinner5}/restore`),
    ).toMatchObject({
      invitedAt: null,
      inviteAt: expect.stringMatching(/^2027-04-1[78]/),
    });
  });
});
