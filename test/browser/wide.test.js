import { aVisit, onDay, sheetOf } from '../support/attendance.js';
import {
  button,
  DESK,
  field,
  PHONE,
  sideBarLink,
  text,
} from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test.use({ viewport: DESK });

const title = page => page.getByRole('heading', { level: 1 });
const current = page => page.locator('[aria-current=page]');

test('the side bar offers what its reader may use, on every screen but the door', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await aiko.post('/makeups', aVisit('2027-04-01'));
  await club.addMeeting();

  const members = await open(aiko, 'calendar');
  await expect(sideBarLink(members)).toContainText(
    'Home Calendar Notices Members Documents Polls Make-ups My'.split(' '),
  );
  await expect(sideBarLink(members)).toHaveCount(8);

  const page = await open(club.secretary);
  await expect(sideBarLink(page, 'Make-ups 1')).toBeVisible();
  for (const words of ['Someone rang', 'Review 1 make-up', 'Your own answer'])
    await expect(text(page, words)).toBeInViewport();

  await sideBarLink(page, 'Calendar').click();
  await text(button(page, /^Tue 13 Apr/), 'April lunch').click();
  await text(page, '12:30–13:30').click();
  await expect(text(page, /Head count/)).toBeInViewport();
  await expect(current(page)).toContainText('Calendar');

  await button(page, 'Open the door').click();
  await expect(page.getByRole('navigation')).toBeHidden();
  await button(page, 'Back').click();
  await expect(current(page)).toContainText('Calendar');
});

test('a resize loses nothing, and the side bar minds a form and the browser’s Back', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'admin');
  await button(page, 'New event').click();
  await field(page, 'Title').fill('Summer outing');

  await page.setViewportSize(PHONE);
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.setViewportSize(DESK);
  await expect(current(page)).toContainText('Admin');
  await expect(field(page, 'Title')).toHaveValue('Summer outing');
  await expect(field(page, 'Title')).toBeFocused();

  await sideBarLink(page, 'History').click();
  await page.getByRole('dialog').getByRole('button').first().click();
  await expect(title(page)).toHaveText('History');
  await sideBarLink(page, 'Settings').click();
  await expect(page).toHaveURL(/settings$/);
  await page.goBack();
  await expect(title(page)).toHaveText('History');

  await sideBarLink(page, 'Calendar').click();
  await expect(page).toHaveURL(/calendar$/);
  await page.goBack();
  await expect(title(page)).toHaveText('Admin');
});

test('the keyboard goes on from a new screen’s title, and comes back to where it was', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(club.secretary);

  const order = button(page, 'Order and extra meals');
  await order.press('Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(order).toBeFocused();
  await expect(order).toHaveCSS('outline-width', '3px');

  await sideBarLink(page, 'Admin').press('Enter');
  await expect(title(page)).toHaveText('Admin');
  await expect(title(page)).toBeFocused();
  await button(page, 'New poll').press('Enter');
  await expect(title(page)).toHaveText('New poll');
  await expect(title(page)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'New poll')).toBeFocused();

  await sideBarLink(page, 'Admin').press('Enter');
  await expect(title(page)).toBeFocused();
});

test('the sheet shows most of 56 names, and keeps its ticks in a narrower window', async ({
  club,
  open,
}) => {
  for (let i = 10; i < 66; i += 1) {
    const member = { name: `Member ${i}`, joinedOn: '2015-07-01' };
    await club.secretary.post('/members', member);
  }
  const meeting = await club.addMeeting(onDay('2027-03-30'));
  const page = await open(club.secretary, sheetOf(meeting).slice(1));
  const row = place =>
    page.getByRole('checkbox', { name: `Member ${place + 9}` });

  await expect(row(36)).toBeInViewport({ ratio: 1 });
  await row(2).click();

  await page.setViewportSize(PHONE);
  await expect(row(36)).not.toBeInViewport();
  await expect(row(2)).toBeChecked();
  await expect(row(2)).toBeInViewport({ ratio: 1 });
  expect((await row(2).boundingBox()).width).toBeGreaterThan(300);
});

test('at a desk a toast covers no control, on whichever screen follows it', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting();
  const page = await open(club.secretary, `events/${id}`, {
    viewport: { width: 1024, height: 768 },
  });
  // The toast's time never runs out.
  await page.evaluate(() => {
    const { setTimeout: start } = globalThis;
    globalThis.setTimeout = (run, ms) => (ms === 5000 ? 0 : start(run, ms));
  });
  await button(page, 'Attend').first().click();
  const covered = () =>
    page.getByRole('alert').evaluate(toast => {
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      return [...toast.ownerDocument.querySelectorAll('a, button, input')]
        .filter(control => {
          const box = control.getBoundingClientRect();
          return (
            !control.closest('[aria-hidden=true]') &&
            box.left < right &&
            box.right > left &&
            box.top < bottom &&
            box.bottom > top
          );
        })
        .map(control => control.outerHTML);
    });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  for (const name of [
    'Home',
    'Calendar',
    'Members',
    'Attendance book',
    'Polls',
  ]) {
    await expect.poll(covered).toEqual([]);
    await sideBarLink(page, name).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await expect.poll(covered).toEqual([]);

  // Home's title does not scroll away from under it.
  await page.setViewportSize({ width: 1024, height: 400 });
  await sideBarLink(page, 'Home').click();
  await button(page, 'Attend').evaluate(attend => attend.scrollIntoView());
  await expect(page.getByRole('heading', { level: 1 })).toBeInViewport();
});
