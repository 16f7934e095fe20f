import { button, field, openTab, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { readersAfter } from '../support/mail.js';

const HELD = 'E-mail has been held since Mon 5 Apr';

test('the secretariat sees that mail is held wherever they look, until it goes', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  server.mailbox.refuse('data', '550 5.4.5 Quota exceeded');
  const event = await club.addMeeting();
  const notice = await addNotice(club);
  await server.runJobs();

  const desk = await open(club.secretary);
  await expectAccessible(desk, HELD);
  await openTab(desk, 'Admin');
  await expect(text(desk, 'No member’s address is at fault')).toBeVisible();
  for (const path of [`notices/${notice.id}`, `events/${event.id}`]) {
    await desk.goto(`${server.url}/app/${path}`);
    await expect(text(desk, HELD)).toBeVisible();
  }

  const phone = await open(aiko, `notices/${notice.id}`);
  await expect(text(phone, notice.title)).toBeVisible();
  await expect(text(phone, HELD)).toBeHidden();

  server.mailbox.accept();
  await readersAfter(server, { minutes: 1 });
  await expect(text(desk, HELD)).toBeHidden({ timeout: 30_000 });
});

test('a member who is sent to the secretariat can call or write from there', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const event = await club.addMeeting();
  server.clock.set(event.deadlineAt);
  const phone = await open(aiko, `events/${event.id}`);
  await expectAccessible(phone, club.secretary.email);

  const desk = await open(club.secretary, 'admin');
  await button(desk, 'Settings').click();
  await field(desk, 'Office phone').fill('03-1111-0000');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Saved')).toBeVisible();

  await phone.goto(`${server.url}/app/makeups/new`);
  await field(phone, 'Date').fill('2026-12-01');
  await button(phone, 'Submit').click();
  const call = phone.getByRole('button', {
    name: /Call the secretariat\s*03-1111-0000/,
  });
  await expect(call).toBeVisible();

  await aiko.post('/auth/signout');
  await phone.goto(`${server.url}/app/`);
  await button(phone, 'Use another club code').click();
  await field(phone, 'Club code').fill(club.code);
  await button(phone, 'Continue').click();
  await expect(button(phone, 'Sign in')).toBeVisible();
  await expect(call).toBeVisible();
  await expect(text(phone, club.secretary.email)).toBeHidden();
});
