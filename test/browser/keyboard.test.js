import { onDay, sheetOf } from '../support/attendance.js';
import { DESK, PHONE, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const NAMES = Array.from({ length: 59 }, (_, i) => `Member ${i + 10}`);

/** The members whose rows this key reaches, in order, until it leaves the list. */
async function walk(page, key) {
  const reached = [];
  for (;;) {
    const focused = await page.evaluate(
      () =>
        document.activeElement.ariaLabel ?? document.activeElement.innerText,
    );
    const [name, another] = focused.match(/Member \d+/g) ?? [];
    if (name && !another && name !== reached.at(-1)) reached.push(name);
    const hasLeft = reached.length > 0 && (!name || another);
    if (hasLeft || reached.length === NAMES.length) return reached;
    await page.keyboard.press(key);
  }
}

test('Tab goes through every row of a long list in order, and back', async ({
  club,
  open,
}) => {
  for (const name of NAMES)
    await club.secretary.post('/members', { name, joinedOn: '2015-07-01' });
  const meeting = await club.addMeeting(onDay('2027-03-30'));
  const sheet = sheetOf(meeting).slice(1);

  for (const [path, viewport] of [
    [sheet, PHONE],
    [sheet, DESK],
    ['members', PHONE],
  ]) {
    const page = await open(club.secretary, path, { viewport });
    await text(page, NAMES[0]).waitFor();
    // A search deals the cells out afresh.
    await page.getByRole('searchbox').fill('2');
    await text(page, NAMES[0]).waitFor({ state: 'hidden' });
    await page.getByRole('searchbox').clear();
    await text(page, NAMES[0]).waitFor();
    expect(await walk(page, 'Tab')).toEqual(NAMES);
    expect(await walk(page, 'Shift+Tab')).toEqual(NAMES.toReversed());
  }
});
