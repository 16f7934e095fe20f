import { button, isApi, openTab, text } from '../support/browser.js';
import { expect, ids, released, SAVED_AT, test } from '../support/upgrade.js';

/** Today's app, in a browser as the released app left it. */
async function launch({ page, server }, who) {
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: server.url, localStorage: released('devices')[who] }],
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

  await expectOn(`events/${ids.dinner3}/attendance`, '1 excused');
  const row = name => page.getByRole('checkbox', { name });
  await expect(row('Ada Jane Verrow')).toBeChecked();
  await expect(row('Ichiro Tanaka')).not.toBeChecked();
  await expect(row('Margaret Hale')).toContainText('Exempt');
  await expect(button(page, 'Discard ticks')).toBeVisible();
});
