import { button, field, radio } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import { OUTING } from '../support/questions.js';

async function enter(page, label, value) {
  await page.getByLabel(label).fill(value);
  await page.keyboard.press('Enter');
}

test('axe finds nothing on the way in', async ({ server, club, page }) => {
  const { received } = server.mailbox;
  const { email } = await club.addMember('Aiko');
  await club.addMember('Ben', { email });

  await page.goto(server.url);
  await expectAccessible(page, 'Club code');
  await enter(page, 'Club code', club.code);
  await expectAccessible(page, 'There is no password');
  await button(page, 'Sign in').click();
  await expectAccessible(page, 'Send me a code');
  const code = await codeAfter(received, () =>
    enter(page, 'E-mail address', email),
  );
  await enter(page, '8-digit code', '00000000');
  await page.getByRole('alert').waitFor();
  await expectAccessible(page, 'Enter your code');
  await enter(page, '8-digit code', code);
  await expectAccessible(page, 'Who are you?');

  await page.goto('about:blank');
  await page.setContent(received.at(-1).html);
  await expectAccessible(page, code);
});

test('axe finds nothing in an invitation or on its reply pages', async ({
  server,
  club,
  page,
}) => {
  await club.addMeeting({ agenda: 'A speech\n'.repeat(6), questions: OUTING });
  const [mail] = await nextMail(server);
  await page.setContent(mail.html);
  await expectAccessible(page, 'You are invited');

  await page.goto(replyLinkIn(mail));
  await expectAccessible(page, 'Will you attend?');
  await radio(page, 'Absent').check();
  await field(page, 'Comment (optional)').fill('Travelling');
  await button(page, 'Send').click();
  await expectAccessible(page, 'Saved: you will be absent');

  server.clock.set('2027-04-12T13:00:00+09:00');
  await page.goto(replyLinkIn(mail));
  await expectAccessible(page, 'Deadline passed');
  await page.goto(`${server.url}/r/unknown`);
  await expectAccessible(page, 'ask your club’s secretariat');
});
