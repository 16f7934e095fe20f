import { wordsFor } from '../../common/words.js';
import { aVisit, hold } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { cutsOn } from '../support/browserCuts.js';
import { codeAt } from '../support/checkIn.js';
import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll } from '../support/polls.js';
import { OUTING } from '../support/questions.js';

const NAMES = {
  en: {
    person: 'Margaret Fitzwilliam',
    committee: 'International Service and Youth Exchange Committee',
  },
  ja: {
    person: '勅使河原 宗一郎',
    committee: '国際奉仕・青少年交換・ロータリー財団委員会',
  },
};

/** The address of each screen that a member has, with words that show once it is filled. */
async function screensOf(club, member, title) {
  const committee = await addCommittee(club, title, [member]);
  const toCommittee = { title, committeeId: committee.id };
  const meeting = await club.addMeeting({
    title,
    agenda: title,
    questions: OUTING,
  });
  const held = await hold(club, '2027-03-30', { present: [member] });
  const document = await addDocument(club, { title });
  const notice = await addNotice(club, {
    ...toCommittee,
    attachmentIds: [document.id],
  });
  const poll = await club.secretary.post('/polls', aPoll(toCommittee));
  await member.post('/makeups', aVisit('2027-04-01', { visitedClub: title }));
  const { token } = await codeAt(club.secretary, meeting);

  return {
    '': title,
    calendar: '30',
    notices: title,
    members: title,
    me: '100.0%',
    makeups: title,
    'makeups/new': /optional|任意/,
    committees: title,
    documents: title,
    'documents/category/newsletter': title,
    polls: title,
    [`events/${meeting.id}`]: title,
    [`events/${held.id}`]: held.title,
    [`notices/${notice.id}`]: title,
    [`members/${member.id}`]: title,
    [`committees/${committee.id}`]: title,
    [`documents/${document.id}`]: title,
    [`polls/${poll.id}`]: title,
    [`check-in/${meeting.id}/${token}`]: title,
  };
}

Object.entries(NAMES).forEach(([language, { person, committee }]) =>
  test(`at 320 px and 150% text, a member’s screens are whole (${language})`, async ({
    server,
    open,
  }) => {
    const club = await server.addClub({ language });
    const member = await club.addMember(person, {
      email: 'member@example.org',
      phone: '090-0000-0001',
      position: committee,
    });
    const screens = await screensOf(club, member, committee);
    const page = await open(member, '', {
      locale: language,
      viewport: { width: 320, height: 1500 },
    });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });

    for (const [path, words] of Object.entries(screens)) {
      await page.goto(`${server.url}/app/${path}`);
      await expect(text(page, words).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(await cutsOn(page), path).toEqual([]);
    }
    await page.goto(`${server.url}/app/`);
    await expect(page.getByRole('tab').getByText(/Calendar|予定表/)).toHaveCSS(
      'font-size',
      /^1[89]/,
    );

    const { t } = wordsFor(language);
    await page.goto(`${server.url}/app/me`);
    for (const [pressed, shown] of [
      ['calendar.feed.turnOn', 'calendar.feed.google'],
      ['myPage.signOut', 'general.goBack'],
      ['myPage.signOut', 'signIn.title'],
    ]) {
      await button(page, t(pressed)).last().click();
      await expect(button(page, t(shown))).toBeVisible();
      expect.soft(await cutsOn(page), shown).toEqual([]);
    }
  }),
);
