import { hold, makeUp, rateOf } from '../support/attendance.js';
import { button, field, radio, text } from '../support/browser.js';
import { pickWith } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';

/** A step is a press, a file picked, or a field typed in. Each call gives those since the last. */
async function countSteps(page) {
  const steps = await page.evaluateHandle(() => {
    const taken = [];
    for (const type of ['pointerdown', 'input'])
      window.addEventListener(type, () => taken.push(type), true);
    return taken;
  });
  return () => steps.evaluate(taken => taken.splice(0).length);
}

test('the bulletin goes in three steps from Home, and can still be reworded', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const page = await open(club.secretary, '', {
    viewport: { width: 1366, height: 650 },
  });
  const stepsTaken = await countSteps(page);
  const titlesAt = async path =>
    (await aiko.get(path)).items.map(({ title }) => title).sort();

  await pickWith(page, 'Send bulletin', 'scan0001.pdf');
  await expect(text(page, 'It reaches 2 people')).toBeVisible();
  await expect(button(page, 'Go back')).toBeInViewport({ ratio: 1 });
  await button(page, 'Send to everyone').click();
  await expect(text(page, 'Sent to every member')).toBeVisible();
  expect(await stepsTaken()).toBe(3);

  await pickWith(page, 'Send bulletin', 'wrong.pdf');
  await expect(text(page, 'already been sent today')).toBeVisible();
  await page.getByRole('button', { name: 'wrong.pdf' }).click();
  await button(page, 'Send to everyone').click();
  await expect(text(page, 'Choose a file')).toBeVisible();
  await pickWith(page, 'Attach a file', 'extra.pdf');
  await field(page, 'Title').fill('Special issue');
  await button(page, 'Send to everyone').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const path of ['/announcements', '/documents?category=newsletter'])
    expect(await titlesAt(path)).toEqual([
      'Club bulletin, 5 Apr 2027',
      'Special issue',
    ]);
});

test('a paper make-up takes four steps from Home, and the next card can follow', async ({
  club,
  open,
}) => {
  const present = await Promise.all(
    Array.from({ length: 14 }, (_, i) => club.addMember(`Member ${i + 10}`)),
  );
  const yumi = await club.addMember('Yumi');
  await hold(club, '2027-03-30', { present });
  await makeUp(club, present[0], '2027-01-12');
  const page = await open(club.secretary);
  const stepsTaken = await countSteps(page);

  await button(page, 'Enter a make-up').click();
  await radio(page, 'Yumi').click();
  await radio(page, 'Hillside Club').click();
  await button(page, 'Save as approved').click();
  await expect(text(page, 'Covers Tue 30 Mar')).toBeVisible();
  expect(await stepsTaken()).toBe(4);
  expect(await rateOf(yumi)).toBe(100);

  await page.getByRole('searchbox').fill('member 23');
  await expect(radio(page, 'Member 23')).toBeChecked();
  await radio(page, 'Hillside Club').click();
  await radio(page, 'Thu 1 Apr').click();
  await button(page, 'Save as approved').click();
  await expect(
    text(page, 'Member 23 · Hillside Club · Thu 1 Apr'),
  ).toBeVisible();
  expect(await stepsTaken()).toBe(4);
});
