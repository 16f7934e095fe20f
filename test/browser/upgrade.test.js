import { randomUUID } from 'node:crypto';
import { button, isApi, openTab, text } from '../support/browser.js';
import { expect, ids, released, SAVED_AT, test } from '../support/upgrade.js';

const TICKS = 'persist:tsudoi.ticks';

const storedTicks = page =>
  page.evaluate(row => localStorage.getItem(row), TICKS);

/** Today's app, in a browser as the released app left it. */
async function launch({ page, server }, who, moreRows = []) {
  await page.context().setStorageState({
    cookies: [],
    origins: [
      {
        origin: server.url,
        localStorage: [...released('devices')[who], ...moreRows],
      },
    ],
  });
  await page.clock.setSystemTime(SAVED_AT);

  return async function expectOn(path, words) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(text(page, words).first()).toBeVisible();
    expect(await page.pageErrors()).toEqual([]);
  };
}

test('with the API out of reach, old storage opens signed in and draws no old read', async ({
  page,
  server,
}) => {
  const expectOn = await launch({ page, server }, 'margaret');
  await page.route(isApi, route => route.abort());
  await expectOn('', 'Margaret Hale');
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
  await expectOn(`events/${ids.dinner4}`, 'Try again');
});

test(`a member’s old storage opens signed in`, async ({ page, server }) => {
  const expectOn = await launch({ page, server }, 'chair');
  await expectOn('', '第2409回例会');
  await openTab(page, '予定表');
  await expect(text(page, '2027年4月').first()).toBeVisible();
  await expectOn('notices', '下期会費のお願い');
  await expectOn('members', '伊藤 和子');
  await expectOn('me', '齋藤 健');
  await expectOn('committees', '社会奉仕委員会');
  await expectOn('polls', '忘年会の日程');
  await expectOn('makeups', '横浜東RC');
  await expectOn('documents', '週報 4月号');
  await expectOn(`committees/${ids.fellowship}`, '佐藤 海');
  await expectOn(`members/${ids.president}`, '03-5550-0101');
  await expectOn(`events/${ids.invited}`, '港の歴史');
  await expectOn(`polls/${ids.openPoll}`, '下見の日程');
  await expectOn(`notices/${ids.dues}`, '振込先');
});

test(`a secretary’s old storage keeps her unsaved ticks`, async ({
  page,
  server,
}) => {
  const expectOn = await launch({ page, server }, 'margaret');
  await expectOn('admin', 'Close “Thursday dinner”');
  await expectOn('report', 'Ada Jane Verrow');
  await expectOn(`members/${ids.ada}`, 'President');
  await expectOn(`events/${ids.dinner4}`, 'Town Hall');

  const sheet = `events/${ids.dinner3}/attendance`;
  await expectOn(sheet, '1 excused');
  await expectOn('', 'attendance ticks from before the update');
  await button(page, 'See them on the sheet').click();
  await button(page, 'Close meeting').click();
  await button(page.getByRole('dialog'), 'Close meeting').click();
  await expect(text(page, 'Attendance saved')).toBeVisible();
  await expect.poll(() => storedTicks(page)).toBeNull();

  await expectOn(sheet, '1 excused');
  const row = name => page.getByRole('checkbox', { name });
  await expect(row('Ada Jane Verrow')).toBeChecked();
  await expect(row('Ichiro Tanaka')).not.toBeChecked();
  await expect(row('Cora Whitlock')).toContainText('Excused');
  await expect(row('Margaret Hale')).toContainText('Exempt');
});

test('old corrections to a held sheet wait to be saved, and a deleted event’s go', async ({
  page,
  server,
}) => {
  const margaret = server.as('margaret');
  const sheet = `/events/${ids.dinner3}/attendance`;
  await margaret.put(sheet, { records: [] });
  const ticks = { [ids.ada]: { result: 'excused', exempt: true } };
  const hudson = JSON.stringify({
    [randomUUID()]: ticks,
    [ids.dinner3]: ticks,
  });
  const expectOn = await launch({ page, server }, 'margaret', [
    { name: TICKS, value: JSON.stringify({ hudson }) },
  ]);

  await expectOn('', 'from before the update');
  await button(page, 'See them on the sheet').click();
  await expect(text(page, 'Not found')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'See them on the sheet').click();
  await button(page, 'Save corrections').click();
  await expect.poll(() => storedTicks(page)).toBeNull();
  expect((await margaret.get(sheet)).records).toContainEqual(
    expect.objectContaining({ memberId: ids.ada, ...ticks[ids.ada] }),
  );
});
