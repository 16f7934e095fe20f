import { wordsFor } from '../../common/words.js';
import { button, radio, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { pickWith } from '../support/browserFiles.js';
import { addDocument, addNotice, PDF_BYTES } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { fileLinksIn, nextMail, pollLinkIn } from '../support/mail.js';
import { aPoll, fixDate, mark, marking } from '../support/polls.js';

test('a member who never signs in replies, marks a poll and reads the bulletin, and her mail scanner saves nothing', async ({
  server,
  club,
  browser,
}) => {
  const { t } = wordsFor('ja');
  const { secretary } = club;
  await secretary.patch('/club', { language: 'ja' });
  await secretary.patch('/me', { mailPreference: 'never' });
  await secretary.post('/members', {
    name: '森 望',
    email: 'mori@example.org',
  });
  const meeting = await club.addMeeting();
  const poll = await secretary.post('/polls', aPoll());
  const { id } = await addDocument(club, { purpose: 'notice' });
  await addNotice(club, { attachmentIds: [id], linkFiles: true });
  const mail = await nextMail(server);

  const page = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 320, height: 568 },
  });
  async function follow(name) {
    await page.goto('about:blank');
    await page.setContent(mail.find(({ html }) => html.includes(name)).html);
    await page.getByRole('link', { name }).click();
  }
  const send = () => button(page, t('delivery.page.send')).click();
  // Any write gives a row a new xmin.
  const stored = () =>
    Promise.all(
      ['responses', 'poll_answers', 'announcement_reads', 'personal_links'].map(
        table => server.database.many(`select xmin from ${table}`),
      ),
    );
  async function expectScanSavesNothing() {
    const before = await stored();
    for (const letter of mail) {
      const [link] = letter.text.match(/^http\S+/m);
      if (fileLinksIn(letter).includes(link)) await server.nobody.get(link);
      else await page.goto(link).then(send);
      await page.waitForLoadState();
    }
    expect(await stored()).toEqual(before);
  }

  await expectScanSavesNothing();

  await follow(t('delivery.reply'));
  await radio(page, t('events.answer.attend')).check();
  await send();
  await expect(text(page, t('events.replied.attend'))).toBeVisible();

  await follow(t('delivery.markDates'));
  await mark(page, '4月20日', t('polls.mark.yes')).check();
  await mark(page, '4月21日', t('polls.mark.no')).check();
  await expect(mark(page, '4月21日', t('polls.mark.no'))).toBeInViewport();
  await send();
  await expect(text(page, t('polls.answersSaved'))).toBeInViewport();

  const [file] = await Promise.all([
    page.waitForResponse('**/f/*'),
    follow(t('delivery.openFile', { title: 'April bulletin' })),
  ]);
  expect(file.headers()).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(PDF_BYTES.length),
  });

  await expectScanSavesNothing();
  const { tally } = await secretary.get(`/events/${meeting.id}`);
  expect(tally.attending).toMatchObject([{ name: '森 望' }]);
  expect((await secretary.get(`/polls/${poll.id}`)).candidates).toMatchObject([
    { marks: [{ name: '森 望', mark: 'yes' }] },
    { marks: [{ name: '森 望', mark: 'no' }] },
    { marks: [] },
  ]);
  await page.close();
});

test('axe finds nothing on a poll’s pages, which show a clash where it is', async ({
  server,
  club: { secretary },
  page,
}) => {
  const description = 'With partners\n'.repeat(6);
  const poll = await secretary.post('/polls', aPoll({ description }));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(pollLinkIn((await nextMail(server))[0]));
  await mark(page, '27 Apr', 'Maybe').check();
  await secretary.put(
    `/polls/${poll.id}/answers`,
    marking(poll, 'yes', null, 'no'),
  );
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'changed meanwhile to “× No”');
  await button(page, 'Send').click();
  await expectAccessible(page, 'Your answers are saved');

  await fixDate(secretary, poll, 0);
  await page.getByRole('link', { name: 'Change your answer' }).click();
  await expectAccessible(page, 'Fixed for Tue 20 Apr');
});

test('the bulletin’s tick starts off and is remembered, and a correction says when it links nothing', async ({
  server,
  club,
  open,
}) => {
  const page = await open(club.secretary);
  const tick = page.getByRole('checkbox', { name: /Open from the mail/ });
  await pickWith(page, 'Send bulletin', 'scan.pdf');
  await expect(tick).not.toBeChecked();
  await tick.click();
  await button(page, 'Send to everyone').click();
  await expect(text(page, 'Sent to every member')).toBeVisible();
  expect((await nextMail(server)).flatMap(fileLinksIn)).toHaveLength(1);
  await pickWith(page, 'Send bulletin', 'next.pdf');
  await expect(tick).toBeChecked();

  const [{ id }] = (await club.secretary.get('/announcements')).items;
  await page.goto(`${server.url}/app/notices/${id}`);
  await button(page, 'Correct notice').click();
  await pickWith(page, 'Attach a file', 'erratum.pdf');
  await expect(text(page, 'gains no link')).toBeVisible();
  await page.getByRole('checkbox', { name: /Notify everyone again/ }).click();
  await expect(text(page, 'gains no link')).toBeHidden();
});
