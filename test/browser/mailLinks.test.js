import { wordsFor } from '../../common/words.js';
import { button, field, radio, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

test.use({ viewport: { width: 390, height: 664 } });

const WHOLE = { ratio: 1 };

for (const language of ['en', 'ja']) {
  test(`the reply page keeps Send and its errors in view, and a reload sends nothing (${language})`, async ({
    server,
    club,
    page,
  }) => {
    const { t } = wordsFor(language);
    const { secretary } = club;
    await secretary.patch('/me', { language });
    const { id } = await club.addMeeting({
      title:
        'Joint evening meeting with the Harbour Club, and the Governor’s visit',
      agenda: 'A speech of welcome\n'.repeat(30),
    });
    const link = replyLinkIn((await nextMail(server))[0]);
    const send = button(page, t('delivery.page.send'));
    const comment = field(page, t('events.comment'));
    const saved = async () => (await secretary.get(`/events/${id}`)).myResponse;
    async function expectRefusal(words) {
      await send.click();
      await expect(
        page.getByRole('alert').filter({ hasText: words }),
      ).toBeInViewport(WHOLE);
      await expect(comment).toBeInViewport(WHOLE);
      await expect(send).toBeInViewport(WHOLE);
    }

    await page.goto(link);
    await expect(send).toBeInViewport(WHOLE);
    await expect(field(page, t('events.guests'))).toBeInViewport(WHOLE);
    await expectRefusal(t('delivery.page.choose'));
    await radio(page, t('events.answer.absent')).check();
    await comment.fill('あ'.repeat(201));
    await expectRefusal('200');
    expect(await saved()).toBeNull();

    await comment.fill('A cold');
    await send.click();
    await expect(text(page, t('events.replied.absent'))).toBeInViewport();
    await secretary.put(`/events/${id}/response`, { answer: 'attend' });
    await page.reload();
    await expect(text(page, t('events.replied.attend'))).toBeVisible();

    await page.getByRole('link', { name: t('delivery.changeReply') }).click();
    await expect(comment).toHaveValue('A cold');
    await comment.clear();
    await radio(page, t('events.answer.attend')).check();
    await send.click();
    await page.getByRole('status').waitFor();
    expect(await saved()).toMatchObject({ answer: 'attend', comment: null });
  });
}

test('a link from her mail says that the account is his, and leads on as either', async ({
  server,
  club,
  open,
}) => {
  const email = 'home@example.org';
  const sora = await club.addMember('Sora', { email });
  const umi = await club.addMember('Umi', { email });
  const { id } = await club.addMeeting();
  const mail = await nextMail(server);
  const pathFor = ({ name }) =>
    /\/app\/(\S+)/.exec(
      mail.find(sent => sent.text.includes(`Dear ${name}`)).text,
    )[1];
  const replyOf = async ({ get }) => (await get(`/events/${id}`)).myResponse;

  const page = await open(await club.signIn(sora), pathFor(sora));
  const event = page.getByRole('heading', { name: 'April lunch' });
  const followHers = () => page.goto(`${server.url}/app/${pathFor(umi)}`);
  await expect(event).toBeVisible();

  await followHers();
  await expectAccessible(page, 'That mail was sent to Umi');
  await expect(text(page, 'Signed in as Sora')).toBeInViewport();
  await expect(button(page, 'Absent')).toBeHidden();
  await button(page, 'Continue as Sora').click();
  await expect(event).toBeVisible();
  await expect(page).toHaveURL(new RegExp(id));

  await followHers();
  await button(page, 'Sign in as someone else').click();
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill(email);
  const code = await codeAfter(server.mailbox.received, () =>
    page.keyboard.press('Enter'),
  );
  await field(page, '8-digit code').fill(code);
  await page.keyboard.press('Enter');
  await button(page, 'Umi').click();
  await button(page, 'Absent').click();
  await expect(text(page, 'Saved: you will be absent')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(id));
  expect([await replyOf(sora), await replyOf(umi)]).toMatchObject([
    null,
    { answer: 'absent' },
  ]);
});
