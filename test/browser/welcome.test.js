import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';
import { nextMail, nextReaders } from '../support/mail.js';

test('a member follows the welcome’s steps, and the list shows who has not', async ({
  server,
  club,
  open,
  page,
}) => {
  for (const name of ['Aiko', 'Ben', 'Chie'])
    await club.secretary.post('/members', {
      name,
      email: `${name}@example.org`,
    });
  const desk = await open(club.secretary, 'admin');
  async function agreeTo(question) {
    await expect(text(desk, question)).toBeVisible();
    await button(desk.getByRole('dialog'), 'Send').click();
    await expect(text(desk, 'Welcome on its way').first()).toBeVisible();
  }
  await text(desk, 'Welcome your members').click();
  await button(desk, 'Send the welcome to 3 people').click();
  await agreeTo('Send the welcome mail to 3 people?');

  const [mail] = await nextMail(server);
  await page.setContent(mail.html);
  await page.getByRole('link', { name: 'Open in Tsudoi' }).click();
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill(mail.to);
  const code = await codeAfter(server.mailbox.received, () =>
    button(page, 'Send me a code').click(),
  );
  await field(page, '8-digit code').fill(code);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await nextMail(server);

  await desk.reload();
  await desk.getByRole('radio', { name: '2 Not heard from' }).click();
  await expect(text(desk, 'Aiko')).toHaveCount(0);
  await button(desk, 'Send the welcome to Ben').click();
  await agreeTo('It was last sent');
  expect(await nextReaders(server)).toEqual(['ben']);

  await desk.reload();
  await button(desk, 'Resend to 2 not heard from').click();
  await agreeTo('Send the welcome mail to 2 people?');
  expect(await nextReaders(server)).toEqual(['ben', 'chie']);
});

test('a name is found in its usual form, and Call offers each number', async ({
  club,
  open,
}) => {
  await club.addMember('Aiko', {
    name: '髙橋 一郎',
    phone: '03-1111-0006(201) 090-1111-0007',
  });
  const page = await open(club.secretary, 'members');
  await page.getByRole('searchbox').fill('高橋');
  await expect(text(page, 'Setsuko')).toBeHidden();
  await text(page, '髙橋 一郎').click();
  await text(page, '03-1111-0006').click();
  await expect(button(page, '090-1111-0007')).toBeVisible();
  const dialled = page.waitForRequest('tel:0311110006');
  await button(page, '03-1111-0006(201)').click();
  await dialled;
});
