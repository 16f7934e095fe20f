import { wordsFor } from '../../common/words.js';
import { button, field, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';

test.use({ locale: 'ja-JP' });

/** Finds each step by its words in this language. */
async function signInIn(language, page, { mailbox }, { email }) {
  const { t } = wordsFor(language);
  await button(page, t('signIn.title')).click();
  await field(page, t('signIn.emailOrPhone')).fill(email);
  const code = await codeAfter(mailbox.received, () =>
    page.keyboard.press('Enter'),
  );
  expect(mailbox.received.at(-1).html).toContain(`lang="${language}"`);
  await field(page, t('signIn.code')).fill(code);
  await page.keyboard.press('Enter');
}

test('a Japanese device stays Japanese in an English club', async ({
  server,
  club,
  page,
}) => {
  await page.goto(`${server.url}/app/?club=${club.code}`);
  await signInIn('ja', page, server, club.secretary);
  await expect(page.getByRole('tab', { name: '予定表' })).toBeVisible();
});

test('a language picked before signing in becomes the member’s, on their other devices too', async ({
  server,
  page,
}) => {
  const club = await server.addClub({ language: 'ja' });
  await page.goto(`${server.url}/app/?club=${club.code}`);
  await radio(page, 'English').click();
  await signInIn('en', page, server, club.secretary);
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();

  expect(
    await club.secretary.get('/me', undefined, { 'Device-Locale': 'ja' }),
  ).toMatchObject({ member: { language: 'en' } });
});

test('the demo is Japanese, and follows a change of language', async ({
  server,
  page,
}) => {
  await Promise.all(['en', 'ja'].map(one => server.demoVisitor(one)));
  await page.goto(`${server.url}/app/?club=demo`);
  await expect(text(page, '第1261回 例会')).toBeVisible();
  await button(page, 'マイページ').click();
  await expect(text(page, '森 愛子')).toBeVisible();

  await radio(page, 'English').click();
  await expect(text(page, 'Aiko Mori')).toBeVisible();
  await expect(radio(page, 'English')).toBeChecked();
  await button(page, 'Back').click();
  await expect(text(page, 'Weekly meeting No. 1261')).toBeVisible();
});
