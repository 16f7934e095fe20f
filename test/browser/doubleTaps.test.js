import { aVisit, onDay, sheetOf } from '../support/attendance.js';
import { button, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

/**
 * A finger over `target`, with the page's clock stopped, so that its taps are
 * one double tap however busy this machine is. The second strays a little.
 */
async function fingerOver(target, { hasTouch }) {
  const page = target.page();
  // A timer from before the clock stopped could not be cleared, and would lift the next shield.
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  const tap = stray => () => {
    const spot = [x + width / 2 + stray, y + height / 2 + stray];
    return hasTouch ? page.touchscreen.tap(...spot) : page.mouse.click(...spot);
  };
  return { tap: tap(0), tapAgain: tap(9) };
}

async function doubleTap(target, options, outcome) {
  const finger = await fingerOver(target, options);
  await finger.tap();
  await outcome();
  await finger.tapAgain();
  await target.page().clock.resume();
  await outcome();
}

for (const [device, options] of [
  ['a mouse', { hasTouch: false }],
  ['a touch screen', { hasTouch: true, isMobile: true }],
]) {
  test(`with ${device}, a double tap approves one make-up, on a fast line or a slow one`, async ({
    club,
    open,
  }) => {
    for (const name of ['Aiko', 'Ben', 'Chie'])
      await (await club.addMember(name)).post('/makeups', aVisit('2027-04-02'));
    const page = await open(club.secretary, 'makeups/approvals', options);
    const approve = button(page, 'Approve');
    let approvals = 0;
    let delay;
    await page.route('**/makeups/*/approve', async route => {
      approvals += 1;
      await page.clock.runFor(delay);
      await route.continue();
    });

    for (const [i, ms] of [0, 2000].entries()) {
      delay = ms;
      const finger = await fingerOver(approve.first(), options);
      await finger.tap();
      await expect(approve).toHaveCount(2 - i);
      await finger.tapAgain();
      await page.clock.resume();
      await expect(approve.first()).toBeEnabled();
      expect(approvals).toBe(i + 1);
    }
  });

  test(`with ${device}, a second tap lands on no dialog or screen that the first opened or closed`, async ({
    club,
    open,
  }) => {
    await club.addMember('Aiko');
    const { id } = await club.addMeeting();
    const page = await open(club.secretary, `events/${id}`, options);
    const remind = button(page, 'Remind 2 who have not replied');
    const dialog = page.getByRole('dialog');

    // The window is made as tall as puts the dialog's button over the screen's.
    await remind.click();
    const [below, above] = await Promise.all(
      [remind, button(dialog, 'Remind now')].map(one => one.boundingBox()),
    );
    await button(dialog, 'Go back').click();
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: Math.round(height + 2 * (below.y - above.y)),
    });

    await doubleTap(remind, options, () => expect(dialog).toBeVisible());
    await doubleTap(button(dialog, 'Remind now'), options, () =>
      Promise.all([expect(dialog).toBeHidden(), expect(remind).toBeEnabled()]),
    );
    await button(page, 'Back').click();
    await doubleTap(
      page.getByRole('button', { name: 'April lunch' }),
      options,
      () => expect(remind).toBeVisible(),
    );
    expect((await club.secretary.get(`/events/${id}`)).myResponse).toBeNull();
  });

  test(`with ${device}, a double tap on Close meeting neither skips its question nor changes the sheet`, async ({
    club,
    open,
  }) => {
    for (const name of 'ABCDEFGH') await club.addMember(name);
    const sheet = sheetOf(await club.addMeeting(onDay('2027-03-30')));
    const page = await open(club.secretary, sheet.slice(1), options);
    const dialog = page.getByRole('dialog');
    const [close, agree] = [
      button(page, 'Close meeting').first(),
      button(dialog, 'Close meeting'),
    ];
    const saves = [];
    page.on('request', sent => sent.method() === 'PUT' && saves.push(sent));

    // In a low window the dialog starts at the top, and its button can lie over the footer's.
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: 300 });
    await close.click();
    const [below, above] = [
      await close.boundingBox(),
      await agree.boundingBox(),
    ];
    await button(dialog, 'Go back').click();
    await page.setViewportSize({
      width,
      height: Math.round(300 + above.y - below.y),
    });
    await doubleTap(close, options, () => expect(dialog).toBeVisible());
    expect(
      Math.abs((await agree.boundingBox()).y - (await close.boundingBox()).y),
    ).toBeLessThan(9);
    expect(saves).toHaveLength(0);

    await page.setViewportSize({ width, height: height + 400 });
    await doubleTap(agree, options, () =>
      expect(button(page, 'Save corrections')).toBeDisabled(),
    );
    expect(saves).toHaveLength(1);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  });
}

test('quick taps that are meant all count', async ({ club, open }) => {
  for (const name of ['Aiko', 'Ben']) await club.addMember(name);
  const { id } = await club.addMeeting();
  const page = await open(club.secretary, `events/${id}`);
  await button(page, 'Open the door').click();
  const names = page.getByRole('checkbox');
  await expect(names).toHaveCount(3);
  await names.first().click();
  for (const i of [1, 2]) await names.nth(i).click({ force: true });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await page.keyboard.press('Space');
  await button(page.getByRole('dialog'), 'Go back').click();

  await button(page, 'Back').click();
  await button(page, 'Guests: one more').click({ clickCount: 3 });
  await button(page, 'Attend').click();
  await expect(text(page, 'Head count: 4 (guests: 3)')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Calendar');
  await button(page, 'Next month').dblclick();
  await expect(text(page, 'June 2027')).toBeVisible();
});
