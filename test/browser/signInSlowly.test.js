import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';

/** Taps again once the server has answered the first tap, but before that answer arrives. */
async function tapTwice(page, name) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  let answer;
  await page.route(
    '**/auth/**',
    async route => {
      answer = await route.fetch({ maxRedirects: 0 });
    },
    { times: 1 },
  );
  await tap();
  await expect.poll(() => answer?.status(), { intervals: [20] }).toBe(303);
  await tap();
}

async function giveAddress(page, server, address) {
  await page.goto(`${server.url}/app/?club=sakura`);
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill(address);
}

const askForCode = (page, { mailbox }) =>
  codeAfter(mailbox.received, () => button(page, 'Send me a code').click());

async function enterCode(page, code) {
  await field(page, '8-digit code').fill(code);
  await page.keyboard.press('Enter');
}

const expectHomeOf = (page, name) =>
  expect(text(page, new RegExp(`, ${name}$`))).toBeVisible();

for (const isShared of [false, true]) {
  test(`a double tap at each step signs in, at ${isShared ? 'a shared' : 'her own'} address`, async ({
    server,
    club,
    page,
  }) => {
    const { email } = await club.addMember('Aiko');
    if (isShared) await club.addMember('Ben', { email });
    await giveAddress(page, server, email);

    const first = await codeAfter(server.mailbox.received, () =>
      tapTwice(page, 'Send me a code'),
    );
    await field(page, '8-digit code').fill(first);
    await tapTwice(page, 'Sign in');
    if (isShared) await tapTwice(page, 'Aiko');
    await expectHomeOf(page, 'Aiko');
  });
}

test('Back and reload post nothing at any step, and lead Home once signed in', async ({
  server,
  club,
  page,
}) => {
  const { email } = await club.addMember('Aiko');
  await club.addMember('Ben', { email });
  const posted = [];
  page.on('request', request => {
    if (request.method() === 'POST')
      posted.push(new URL(request.url()).pathname);
  });
  async function expectToStay(words) {
    await expect(text(page, words)).toBeVisible();
    await page.reload();
    await page.goBack();
    await page.goForward();
    await expect(text(page, words)).toBeVisible();
  }

  await giveAddress(page, server, 'aiko');
  await page.keyboard.press('Enter');
  await expectToStay('Enter the whole address');
  await expect(page.getByLabel('E-mail address')).toHaveValue('aiko');
  expect(page.url()).not.toContain('aiko');
  await page.getByLabel('E-mail address').fill(email);
  const code = await askForCode(page, server);
  await expectToStay(email);
  await enterCode(page, '1');
  await expectToStay('That code is not right');
  await enterCode(page, code);
  await expectToStay('Who are you?');
  await button(page, 'Aiko').click();
  await expectHomeOf(page, 'Aiko');

  for (let forms = 5; forms > 0; forms -= 1) {
    await page.goBack();
    await expectHomeOf(page, 'Aiko');
  }
  expect(posted).toEqual(
    ['login', 'login', 'code', 'code', 'member', 'session'].map(
      step => `/auth/${step}`,
    ),
  );
});

test('a mistyped address is shown and corrected, and its code outlives starting again', async ({
  server,
  club,
  page,
}) => {
  const { email } = await club.addMember('Aiko');
  const address = page.getByLabel('E-mail address');
  await giveAddress(page, server, 'aiko@exmaple.org');
  await page.keyboard.press('Enter');
  await expect(text(page, 'aiko@exmaple.org')).toBeVisible();
  expect(page.url()).not.toContain('exmaple');

  await page.getByRole('link', { name: 'Correct the address' }).click();
  await expect(address).toHaveValue('aiko@exmaple.org');
  await address.fill(email);
  const first = await askForCode(page, server);

  await giveAddress(page, server, email);
  await askForCode(page, server);
  await enterCode(page, first);
  await expectHomeOf(page, 'Aiko');
});

test('a return to the app that is cut off is finished by a reload', async ({
  server,
  club,
  page,
}) => {
  await giveAddress(page, server, (await club.addMember('Aiko')).email);
  await page.route('**/auth/session', () => {}, { times: 1 });
  const cutOff = page.waitForRequest('**/auth/session');
  await enterCode(page, await askForCode(page, server));
  await cutOff;

  await page.reload();
  await expectHomeOf(page, 'Aiko');
});
