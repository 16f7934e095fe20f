import { wordsFor } from '../../common/words.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter, openHostedLogin } from '../support/hostedLogin.js';
import { nextMail } from '../support/mail.js';

const on = locale => ({ 'Device-Locale': locale });
const languageOf = html => /<html lang="(\w+)"/.exec(html)[1];

async function languageOn(caller, locale) {
  const { member } = await caller.get('/me', undefined, on(locale));
  return member.language;
}

async function nextInvitation(server, club, { email }) {
  await club.addMeeting();
  return (await nextMail(server)).find(({ to }) => to === email);
}

test('each device keeps its language and mail follows the newest, until the member picks one', async ({
  server,
  club,
}) => {
  const phone = await club.addMember('Aiko');
  const laptop = await club.signIn(phone);
  const mailed = async () =>
    languageOf((await nextInvitation(server, club, phone)).html);

  expect(await languageOn(laptop, 'en')).toBe('en');
  expect(await languageOn(phone, 'ja')).toBe('ja');
  expect(await languageOn(laptop, 'en')).toBe('en');
  expect(await languageOn(await club.signIn(phone), 'other')).toBe('ja');
  expect(await mailed()).toBe('ja');

  await phone.patch('/me', { language: 'en' });
  expect(await languageOn(await club.signIn(phone), 'ja')).toBe('en');
  expect(await mailed()).toBe('en');
});

test('a US device’s dates reach its member’s mail, reply page and files', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  await secretary.get('/home', undefined, on('en us12'));
  const { text, html } = await nextInvitation(server, club, secretary);
  const page = await server.nobody.get(/\S+\/r\/\S+/.exec(text)[0]);
  for (const shown of [text, html, page])
    expect(shown).toMatch(/Tue, Apr 13, 12:30\sPM/);

  const { nextMeeting } = await secretary.get('/home');
  await secretary.patch(`/events/${nextMeeting.id}/meals`, { ordered: 1 });
  expect(
    await secretary.get(`/events/${nextMeeting.id}/export?format=csv`),
  ).toContain('Mon, Apr 5');
  expect(await secretary.get(`/print/events/${nextMeeting.id}/door`)).toContain(
    'Apr 13',
  );
});

test('a club in the US mails US dates, until a member signs in on another kind of device', async ({
  server,
}) => {
  const club = await server.addClub({ timezone: 'America/Chicago' });
  const ada = await club.secretary.post('/members', {
    name: 'Ada',
    email: 'ada@example.org',
  });
  const mailed = async () => (await nextInvitation(server, club, ada)).text;
  expect(await mailed()).toMatch(/When: \w+, Apr \d+, [\d:]+\sPM/);
  await languageOn(await club.signIn(ada), 'en');
  expect(await mailed()).toMatch(/When: \w+ \d+ Apr/);
});

test('the sign-in pages and the code follow the app, or else the browser, or else the club', async ({
  server,
}) => {
  const { secretary, code } = await server.addClub({ language: 'ja' });
  const { received } = server.mailbox;
  async function pageAndMail(browser, fromApp) {
    const headers = { 'Accept-Language': browser };
    const visit = await openHostedLogin(server.url, code, {
      headers,
      ...fromApp,
    });
    await codeAfter(received, () => visit.submit({ contact: secretary.email }));
    return [visit.page.body, received.at(-1).html].map(languageOf);
  }

  expect(await pageAndMail('fr-FR')).toEqual(['ja', 'ja']);
  expect(await pageAndMail('fr, ja;q=0.5, en-US;q=0.8')).toEqual(['en', 'en']);
  expect(await pageAndMail('ja', { language: 'en' })).toEqual(['en', 'en']);
  // The page cannot follow a member's pick, or it would give away a known address.
  await secretary.patch('/me', { language: 'ja' });
  expect(await pageAndMail('en')).toEqual(['en', 'ja']);
});

test('a page that knows no member is in the browser’s language', async ({
  server,
}) => {
  const { get } = server.nobody.tries;
  const browser = { Accept: 'text/html,*/*;q=0.8', 'Accept-Language': 'ja-JP' };
  for (const path of ['/auth/login', '/r/no-such-token', '/nowhere']) {
    const { body } = await get(path, undefined, browser);
    expect(languageOf(body), path).toBe('ja');
    expect(body, path).not.toContain(wordsFor('en').t('general.pageHelp'));
  }
  expect((await get('/nowhere')).body).toMatchObject({ code: 'notFound' });
});
