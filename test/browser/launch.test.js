import { messages } from '../../common/messages/index.js';
import { launchMessages } from '../../common/messages/launch.js';
import { stackRoutes } from '../../navigation/routes/index.js';
import sideBar from '../../navigation/routes/sideBar.js';
import {
  button,
  DESK,
  field,
  FIRST_SCRIPT,
  openTab,
  savedReads,
  SECOND_SCRIPT,
  text,
} from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { expect, test } from '../support/fixtures.js';

test('the mark needs no script, and the first screen at most 400 KB', async ({
  page,
  server,
}) => {
  await page.route('**/*.js', route => route.abort());
  await page.goto(`${server.url}/app/`);
  await expect(page.locator('#mark')).toBeInViewport();
  await page.unrouteAll();

  const sizes = [];
  page.on('requestfinished', request => sizes.push(request.sizes()));
  await page.route(SECOND_SCRIPT, route => route.abort());
  await page.reload({ waitUntil: 'networkidle' });
  await field(page, 'Club code').fill('zz99');
  await page.evaluate(() => document.fonts.ready);
  const bytes = (await Promise.all(sizes)).reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  expect(bytes).toBeLessThan(400_000);

  await button(page, 'Continue').click();
  const code = field(page, 'Club code');
  await expect(code).toHaveAccessibleDescription(/Club code not found/);
  await expect(code).toBeFocused();

  await code.clear();
  await code.press('Enter');
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await expect(code).toBeFocused();
  await server.addClub({ code: 'sakura' });
  await code.fill('ＳＡＫＵＲＡ\u3000');
  await code.press('Enter');
  await expect(text(page, 'Sakura Club')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('[missing');
});

/** Opens a page and holds the app back. Resolves to what lets it come. */
async function openAhead(page, address) {
  const held = new Promise(resolve => {
    page.route(FIRST_SCRIPT, resolve, { times: 1 });
  });
  await page.goto(address, { waitUntil: 'commit' });
  return async () => (await held).continue();
}

test('the page asks for the club code ahead of the app, which takes over unnoticed', async ({
  page,
  server,
}) => {
  const letAppCome = await openAhead(page, `${server.url}/app/`);
  const code = field(page, 'Club code');
  await code.fill('zz');
  await code.press('ArrowLeft');
  await expectAccessible(page, 'Club code');
  const place = await code.boundingBox();
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'く',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await letAppCome();
  const appsField = page.locator('#root input');
  await expect(appsField).toBeAttached();
  await expect(appsField).toBeHidden();
  await page.keyboard.insertText('9');
  await expect(appsField).toBeFocused();
  await page.keyboard.type('8');
  await expect(code).toHaveValue('z98z');
  expect(await code.boundingBox()).toEqual(place);
});

test('a Continue ahead of the app is carried out, and a link or a known club is not asked', async ({
  page,
  server,
  club,
}) => {
  const app = `${server.url}/app/`;
  const expectNotAsked = async address => {
    await page.route(FIRST_SCRIPT, route => route.abort(), { times: 1 });
    await page.goto(address);
    await expect(page.locator('input')).toHaveCount(0);
  };
  await expectNotAsked(`${app}?club=${club.code}`);

  const letAppCome = await openAhead(page, app);
  await field(page, 'Club code').fill(club.code);
  await button(page, 'Continue').click();
  await letAppCome();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectNotAsked(app);
});

test('the app still comes after the line has dropped, and the keyboard keeps its place', async ({
  page,
  server,
  club,
}) => {
  await page.route(FIRST_SCRIPT, route => route.abort());
  await page.goto(`${server.url}/app/`);
  await field(page, 'Club code').fill(club.code);
  await page.keyboard.press('Tab');

  await page.unrouteAll();
  await expect(button(page.locator('#root'), 'Continue')).toBeFocused();
  await page.keyboard.press('Space');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the first script has every word that it names', async ({ server }) => {
  const { get } = server.nobody;
  const script = await get(/[^"]+\/index-\w+\.js/.exec(await get('/app/'))[0]);
  const has = (tree, key) =>
    key.split('.').reduce((branch, name) => branch?.[name], tree.en);
  const shownLater = [
    ...stackRoutes.map(({ title }) => title),
    ...sideBar.work.map(({ label }) => label),
  ];
  // Whole keys, and the fixed start of those that are put together.
  const keys = script
    .match(/(?<=["'`])\w+((\.\w+)+|(?=\.\$\{))/g)
    .filter(key => has(messages, key) && !shownLater.includes(key));

  expect(keys).toContain('home.greeting');
  expect(
    keys.filter(key => !has(launchMessages, key)),
    'See common/messages/launch.js',
  ).toEqual([]);
});

test('a member replies without the second script, which comes when the line mends', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(await club.addMember('Aiko'), '', { viewport: DESK });
  await page.route(SECOND_SCRIPT, route => route.abort());
  await page.reload();
  await button(page, 'Attend').click();
  await expect(page.getByRole('alert')).toContainText('you will attend');
  await expect(page.locator('#root')).not.toContainText('[missing');

  await openTab(page, 'Polls');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('[missing');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page).toHaveTitle('Polls · Tsudoi');
  await expect(text(page, 'No polls yet')).toBeVisible();
});

test('on a later visit the meeting is answered ahead of the tabs, and no press is lost', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(await club.addMember('Aiko'));
  const attend = button(page, 'Attend');
  const tabs = page.getByRole('tablist');
  const place = await attend.boundingBox();
  await expect.poll(() => savedReads(page)).toContain('nextMeeting');
  // A finger that comes down the moment the buttons do.
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const first = document.querySelector('[aria-pressed]');
      if (!first) return;
      observer.disconnect();
      first.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
    }).observe(document, { childList: true, subtree: true });
  });
  const sent = new Promise(resolve => {
    page.route('**/response', resolve);
  });

  await page.reload();
  await expect.poll(() => attend.boundingBox()).toEqual(place);
  await expect(tabs).toHaveCount(0);
  await attend.click();
  await expect(tabs).toBeVisible();
  await expect(attend).toHaveAttribute('aria-busy', 'true');
  await (await sent).continue();
  await expect(page.getByRole('alert')).toContainText('you will attend');

  await page.reload();
  await button(page, 'Your account').click();
  await expect(page).toHaveTitle('My page · Tsudoi');
});
