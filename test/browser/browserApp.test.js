import { button, field, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('the build is served compressed and cached, and its page never stale', async ({
  server,
}) => {
  const get = path => server.nobody.tries.get(path);
  expect((await get('/')).headers.location).toBe('/app/');

  const index = await get('/app/some/screen');
  expect(index.headers['cache-control']).toBe('no-cache');
  expect(
    (await get(/src="(.+?\.js)"/.exec(index.body)[1])).headers,
  ).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': expect.stringMatching(/gzip|br/),
  });
  expect((await get('/app/_expo/static/js/web/gone.js')).status).toBe(404);
});

test('addresses, reload, Back and Forward work as on any site', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting();
  const page = await open(club.secretary);
  const heading = name => page.getByRole('heading', { name, exact: true });

  await openTab(page, 'Admin');
  await expect(page).toHaveURL(/\/app\/admin$/);
  await expect(page).toHaveTitle('Admin · Tsudoi');
  await page.goBack();
  await text(page, 'April lunch').click();
  await expect(page).toHaveURL(new RegExp(`/app/events/${id}$`));

  await page.goBack();
  await expect(text(page, 'Next meeting')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(heading('April lunch')).toBeVisible();
});

test('the browser’s Back asks before a changed form is left', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'admin');
  await button(page, 'New event').click();
  await field(page, 'Title').fill('Half typed');
  await page.goBack();
  await button(page, 'Go back').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await expect(page).toHaveURL(/events\/new$/);
});

test('a form can be filled in with the keyboard alone', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'events/new');
  await page.getByRole('radio', { name: 'Regular meeting' }).focus();
  for (const key of ['Tab', 'Space', 'Tab', 'Tab'])
    await page.keyboard.press(key);
  await page.keyboard.type('Picnic');
  await button(page, 'Save').press('Enter');

  await expect(page.getByRole('heading', { name: 'Picnic' })).toBeVisible();
  expect((await club.secretary.get('/home')).unanswered).toMatchObject([
    { type: 'event' },
  ]);
});

test('the keyboard cannot reach a tab that is behind another', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(club.secretary);
  const attend = await button(page, 'Attend').elementHandle();
  const takesFocus = () =>
    attend.evaluate(element => {
      element.focus();
      return document.activeElement === element;
    });

  expect(await takesFocus()).toBe(true);
  await openTab(page, 'Members');
  expect(await takesFocus()).toBe(false);
});
