import { button, field, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { signInByMail } from '../support/hostedLogin.js';
import { aMeeting } from '../support/clubs.js';
import { comingTimes } from '../support/liveClub.js';
import {
  addMembers,
  nextMail,
  nextReaders,
  readersOf,
} from '../support/mail.js';
import { createClubByCommand, withRelease } from '../support/release.js';

test('5. Reminder targeting', async ({ server, club, open }) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  for (const { name, put } of [aiko, ben, club.secretary])
    await put('/devices', { pushToken: name, platform: 'ios' });
  const { id } = await club.addMeeting({ reminderOffsetsHours: [24] });
  await server.runJobs();

  const phone = await open(aiko);
  await button(phone, 'Attend').click();
  await expect(text(phone, 'Saved: you will attend')).toBeVisible();
  const desk = await open(club.secretary, `events/${id}`);
  await expect(radio(desk, '2 No reply')).toBeVisible();
  await expect(text(desk, 'Next reminder: Sun 11 Apr, 12:00')).toBeVisible();

  server.clock.set('2027-04-11T12:00:00+09:00');
  await server.runJobs();
  const reminded = server.push.sent
    .filter(({ message }) => message.kind === 'reminder')
    .map(({ pushToken }) => pushToken);
  expect(reminded.sort()).toEqual(['Ben', 'Setsuko Jimu']);
});

test('the release server takes a member from a real e-mail to the tally', ({
  browser,
  open,
}) =>
  withRelease(async release => {
    const { received } = release.mailbox;
    await createClubByCommand(release.databaseUrl);
    const secretary = await signInByMail(
      release,
      'sakura',
      'secretary@example.org',
    );
    await secretary.post('/members', {
      name: 'Aiko',
      email: 'aiko@example.org',
    });
    const { id } = await secretary.post('/events', aMeeting(comingTimes()));
    await expect.poll(() => readersOf(received)).toContain('aiko');

    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.setContent(
      received.find(({ to }) => to.startsWith('aiko')).html,
    );
    await page.getByRole('link', { name: 'Reply: attend or absent' }).click();
    await radio(page, 'Absent').check();
    await field(page, 'Comment (optional)').fill('Travelling');
    await button(page, 'Send').click();
    await expect(page.getByRole('status')).toContainText(
      'Saved: you will be absent',
    );
    await page.close();

    const desk = await open(secretary, `events/${id}`);
    await expect(radio(desk, '1 Absent')).toBeChecked();
    await expect(
      desk.getByRole('button', {
        name: /Aiko From mail or notification.*Travelling/,
      }),
    ).toBeVisible();
    await desk.close();
  }));

test('the secretariat reminds, sees whom to call, and enters a phoned reply', async ({
  server,
  club,
  open,
}) => {
  await club.addMember('Exempt', { exemptFromAttendance: true });
  await club.secretary.post('/members', {
    name: 'Shiro',
    phone: '090-0000-0001',
  });
  const { id } = await club.addMeeting();
  await nextMail(server);
  const page = await open(club.secretary, `events/${id}`);

  await button(page, 'Remind 2 who have not replied').click();
  await expect(text(page, 'Mail will not reach 1 of them')).toBeVisible();
  await button(page, 'Remind now').click();
  await expect(
    text(page, 'Reminding 2, but mail will not reach 1'),
  ).toBeVisible();
  expect(await nextReaders(server)).toEqual(['secretary']);

  await expect(text(page, 'No e-mail address')).toBeVisible();
  await page.getByRole('button', { name: /Shiro 090/ }).click();
  await radio(page, 'Attend').click();
  await button(page.getByRole('dialog'), 'Guests: one more').click();
  await button(page, 'Save').click();

  await radio(page, '1 Attending').click();
  await expect(text(page, 'Entered by the secretariat')).toBeVisible();
  await expect(text(page, 'Head count: 2 (guests: 1)')).toBeVisible();

  const dialled = page.waitForRequest('tel:09000000001');
  await button(page, 'Call Shiro').click();
  await dialled;
});

test('a long tally is searched by name', async ({ club, open }) => {
  await addMembers(
    club,
    Array.from({ length: 35 }, (_, i) => `Member ${i}`),
  );
  const { id } = await club.addMeeting();
  const page = await open(club.secretary, `events/${id}`);
  await expect(text(page, 'Member 0')).toBeVisible();
  await expect(text(page, 'Setsuko Jimu')).toBeHidden();

  await field(page, 'Find a name').fill('setsu');
  await expect(text(page, 'Setsuko Jimu')).toBeVisible();
  await expect(text(page, 'Member 0')).toBeHidden();
});
