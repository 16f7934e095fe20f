import { strFromU8, unzipSync } from 'fflate';
import ICAL from 'ical.js';
import { aVisit, hold, YEAR_REPORT } from '../support/attendance.js';
import { addNotice } from '../support/documents.js';
import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter, openHostedLogin } from '../support/hostedLogin.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import { aPoll } from '../support/polls.js';

const MARKUP = `"'></textarea>]]><x-run a="b">&amp;\x01\x0b\uffff\r\nX-Run: 1\rX-Run: 2\nend`;

// What neither XML nor iCalendar may hold: a control character that is no tab or line end.
const CONTROL = /[^\P{Cc}\t\r\n]/u;

/** A club whose every text is markup. */
async function addMarkedClub(server) {
  const club = await server.addClub({ name: MARKUP, adminName: MARKUP });
  const texts = { title: MARKUP, place: MARKUP, agenda: MARKUP };
  const meeting = await club.addMeeting(texts);
  await club.secretary.put(`/events/${meeting.id}/response`, {
    answer: 'absent',
    comment: MARKUP,
  });
  await hold(club, '2027-03-30', { present: [club.secretary] }, texts);
  return { ...club, meeting };
}

function expectOnlyText(html) {
  expect(html).toContain('&lt;x-run');
  expect(html).not.toMatch(/<x-run|a="b"/);
}

test('markup stays text in every kind of mail, and on every page', async ({
  server,
}) => {
  const club = await addMarkedClub(server);
  const { post } = club.secretary;
  await addNotice(club, { title: MARKUP, body: MARKUP });
  await post('/polls', aPoll({ title: MARKUP, description: MARKUP }));
  const makeup = await post(
    '/makeups',
    aVisit('2027-04-01', { visitedClub: MARKUP }),
  );
  await post(`/makeups/${makeup.id}/reject`, { reason: MARKUP });
  const mail = await nextMail(server);

  const link = mail.map(replyLinkIn).find(Boolean);
  const { tries } = server.nobody;
  const pages = [
    await tries.get(link),
    await tries.post(link, new URLSearchParams({ comment: MARKUP })),
  ];

  const contact = 'home@example.org';
  await post('/members', { name: MARKUP, email: contact });
  await post('/members', { name: MARKUP, email: contact });
  const visit = await openHostedLogin(server.url, club.code, { state: MARKUP });
  pages.push(visit.page, await visit.submit({ contact: '"><x-run a="b">' }));
  const code = await codeAfter(server.mailbox.received, () =>
    visit.submit({ contact }),
  );
  pages.push(visit.page, await visit.submit({ code }));
  mail.push(...server.mailbox.received);

  expect(pages.map(({ status }) => status)).toEqual([
    200, 400, 200, 400, 200, 200,
  ]);
  pages.forEach(({ body }) => expectOnlyText(body));
  expect(mail).toHaveLength(5);
  for (const { html, headers } of mail) {
    expectOnlyText(html);
    expect(headers.has('x-run')).toBe(false);
  }
});

test('markup stays text in workbooks and their headers', async ({ server }) => {
  const { secretary, meeting } = await addMarkedClub(server);

  for (const path of [
    '/members/export',
    `/events/${meeting.id}/export`,
    `${YEAR_REPORT}&format=xlsx`,
  ]) {
    const { bytes, headers } = await secretary.tries.get(path);
    const xml = Object.values(unzipSync(bytes))
      .map(part => strFromU8(part))
      .join();

    expect(headers, path).not.toHaveProperty('x-run');
    expect(xml, path).toContain('&lt;x-run');
    expect(xml, path).not.toMatch(/<x-run|\uffff/);
    expect(xml, path).not.toMatch(CONTROL);
  }
});

test('markup stays text in a calendar feed', async ({ server }) => {
  const { secretary } = await addMarkedClub(server);

  const feed = await secretary.get(await turnOnFeed(secretary));

  expect(feed).not.toMatch(/^X-Run/m);
  expect(feed).not.toMatch(CONTROL);
  expect(
    ICAL.Component.fromString(feed)
      .getFirstSubcomponent('vevent')
      .getFirstPropertyValue('summary'),
  ).toContain('<x-run a="b">');
});
