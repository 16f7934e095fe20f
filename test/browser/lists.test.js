import { onDay } from '../support/attendance.js';
import { button, DESK, openTab, PHONE, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test.beforeEach(({ club }) =>
  Promise.all(
    Array.from({ length: 70 }, (_, i) =>
      club.secretary.post('/members', {
        name: `Member ${i + 10}`,
        joinedOn: '2020-07-01',
      }),
    ),
  ),
);

/** Gives the row's place, once the list has come to rest. */
async function scrollTo(row) {
  const { mouse } = row.page();
  await mouse.move(300, 300);
  await expect(async () => {
    await mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.click({ trial: true });
  return row.boundingBox();
}

const expectAt = (row, place) =>
  expect.poll(() => row.boundingBox()).toEqual(place);

test('a list keeps its place and its search behind a screen or a tab', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members');
  const row = text(page, 'Member 50');
  await expect(text(page, 'Member 10')).toBeVisible();
  await page.getByRole('searchbox').fill('member');
  const place = await scrollTo(row);

  // In one moment, so that the scroll ends behind the next screen.
  await row.evaluate(node => {
    for (let box = node; box; box = box.parentElement)
      if (box.scrollTop) box.dispatchEvent(new Event('scroll'));
    node.click();
  });
  await expect(button(page, 'Add leave')).toBeVisible();
  await button(page, 'Back').click();
  await expectAt(row, place);

  await openTab(page, 'Notices');
  await expect(text(page, 'No notices yet')).toBeVisible();
  await openTab(page, 'Members');
  await expectAt(row, place);
  await expect(page.getByRole('searchbox')).toHaveValue('member');
});

test('a sheet keeps its place and its unsaved ticks, and follows a window resized meanwhile', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting(onDay('2027-04-02'));
  const page = await open(club.secretary, `events/${id}/attendance`);
  const rowOf = name => page.getByRole('checkbox', { name });
  async function visitDoor(meanwhile) {
    await page.getByRole('button', { name: /door/i }).click();
    await expect(text(page, 'Add a visitor')).toBeVisible();
    await meanwhile?.();
    await page.goBack();
    await expect(text(page, '1 present')).toBeVisible();
  }
  await page.setViewportSize(DESK);
  await expect(rowOf('Member 10')).toBeVisible();
  await scrollTo(rowOf('Member 70'));
  await rowOf('Member 70').check();
  const place = await rowOf('Member 70').boundingBox();

  await visitDoor();
  await expectAt(rowOf('Member 70'), place);
  await expect(rowOf('Member 70')).toBeChecked();

  await page.getByRole('searchbox').fill('member 7');
  await visitDoor(() => page.setViewportSize(PHONE));
  await expect(rowOf('Member 70')).toBeChecked();
  await expect(async () => {
    const upper = await rowOf('Member 70').boundingBox();
    const lower = await rowOf('Member 71').boundingBox();
    expect(lower.x).toBe(upper.x);
    expect(lower.y).toBeGreaterThanOrEqual(upper.y + upper.height);
  }).toPass();
});

test('tabs are drawn ahead, out of sight and of the keyboard’s way, and read afresh when opened', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, '', { viewport: DESK });
  await expect(page.getByText('Member 10')).toBeAttached();
  for (const words of ['Member 10', 'Print the roster']) {
    const control = page.locator('button', { hasText: words });
    await expect(control).toBeHidden();
    await control.focus();
    await expect(control).not.toBeFocused();
  }

  await club.secretary.post('/members', { name: 'Member 0' });
  await openTab(page, 'Members');
  await expect(text(page, 'Member 0')).toBeVisible();
  await expect(button(page, 'Print the roster')).toBeVisible();
});
