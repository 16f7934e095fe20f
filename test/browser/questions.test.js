import { mark } from '../support/attendance.js';
import { button, field, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import {
  attend,
  OUTING,
  picking,
  replyOf,
  reworded,
} from '../support/questions.js';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const says = (page, words) =>
  expect(
    page.getByRole('alert').filter({ hasText: words }).first(),
  ).toBeInViewport();

async function fillBus(club, event) {
  for (const name of ['Ben', 'Chie'])
    await attend(await club.addMember(name), event, 'Bus');
}

test('the editor adds questions, and is asked what a later change means for the answers', async ({
  club,
  open,
}) => {
  const { secretary } = club;
  const path = `events/${(await club.addMeeting()).id}`;
  const page = await open(secretary, path);
  await button(page, 'Edit event').click();
  await button(page, 'Ask a question (menu, bus…)').click();
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Menu');
  await field(page, 'Choice 1').fill('Fsh');
  await button(page, 'Save').click();
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Choice 2').fill('Meat');
  await page.getByRole('checkbox', { name: 'Limit the places' }).click();
  await field(page, 'Places for choice 1').fill('１０');
  await button(page, 'Save').click();
  await expect(group(page, 'Menu')).toHaveText('MenuFsh0 of 10Meat0');

  await attend(secretary, await secretary.get(`/${path}`), 'Fsh');
  await button(page, 'Edit event').click();
  await field(page, 'Choice 1').fill('Fish');
  await button(page, 'Move up: Choice 2').click();
  await button(page, 'Save').click();
  await expect(
    text(page, '“Menu: Fsh” becomes “Menu: Fish”. It has 1 answer.'),
  ).toBeVisible();
  await expect(button(page, 'Save the change')).toBeDisabled();
  await radio(page, 'It means the same: keep the answers').click();
  await button(page, 'Save the change').click();
  await expect(group(page, 'Menu')).toHaveText('MenuMeat0Fish1 of 10');
});

test('one tap on Home leads to the questions, where a full or changed choice loses no input', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const event = await club.addMeeting({
    questions: OUTING,
    agenda: 'A talk on tides',
  });
  const page = await open(aiko);
  await expect(text(page, 'A talk on tides')).toBeVisible();
  await button(page, 'Attend').click();
  await button(page, 'Answer the questions').click();
  await expect(text(page, 'A talk on tides')).toBeInViewport();
  await radio(page, 'Fish').click();
  await radio(page, 'Bus (2 places left)').click();
  await field(page, 'Children').fill('2');

  await fillBus(club, event);
  await button(page, 'Save').click();
  await says(page, '“Bus” is full, so');
  await expect(radio(page, 'Bus (full)')).toBeDisabled();
  await radio(page, 'Own car').click();

  const edited = await club.secretary.patch(`/events/${event.id}`, {
    questions: reworded(event, { Fish: 'Beef' }),
  });
  await button(page, 'Save').click();
  await expect(text(page, 'The questions have changed')).toBeVisible();
  await radio(page, 'Beef').click();
  await button(page, 'Save').click();
  await says(page, 'Saved: you will attend');
  await expect(text(page, 'Details missing')).toBeHidden();
  expect((await replyOf(aiko, event)).answers).toEqual(
    picking(edited, 'Beef', 'Own car', 2),
  );
});

test('a phoned reply takes the same answers, which show in the tally, at the door and after closing', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const event = await club.addMeeting({ questions: OUTING });
  await attend(aiko, event, 'Bus');
  await attend(await club.addMember('Ben'), event, 'Fish', 'Bus', 1);
  const page = await open(club.secretary, `events/${event.id}`);
  await expect(text(page, 'Details missing from 1 member')).toBeVisible();
  await page.getByRole('button', { name: /Aiko.*Details missing/ }).click();
  const dialog = page.getByRole('dialog');
  await expect(radio(dialog, 'Bus')).toBeChecked();
  await radio(dialog, 'Meat').click();
  await field(dialog, 'Children').fill('3');
  await button(dialog, 'Save').click();
  await expect(
    page.getByRole('button', {
      name: /Aiko.*Menu: Meat Travel: Bus Children: 3/,
    }),
  ).toBeVisible();
  await expect(group(page, 'Children')).toHaveText('ChildrenTotal4');

  const door = await open(club.secretary, `events/${event.id}/door`, {
    viewport: { width: 1024, height: 768 },
  });
  await expect(
    door.getByRole('checkbox', { name: /Aiko.*Menu: Meat/ }),
  ).toBeVisible();
  await expect(group(door, 'Travel')).toHaveText('TravelBusFull2 of 2Own car0');

  server.clock.set(event.endsAt);
  await mark(club, event);
  await expect(button(page, 'See or correct attendance')).toBeVisible();
  await expect(group(page, 'Children')).toHaveText('ChildrenTotal4');
});

test.describe('the reply page, with no script', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 390, height: 664 } });

  test('a family reads the agenda and answers, and no refusal loses their input', async ({
    server,
    club,
    page,
  }) => {
    const { secretary } = club;
    const event = await club.addMeeting({
      questions: OUTING,
      agenda: `<b>Tides\n${'A speech\n'.repeat(40)}Close`,
    });
    const link = replyLinkIn((await nextMail(server))[0]);
    const send = button(page, 'Send');
    await page.goto(link);
    await expect(text(page, '<b>Tides')).toBeInViewport();
    await expect(send, 'Send comes after the questions').not.toBeInViewport();
    await radio(page, 'Attend').check();
    await radio(page, 'Fish').check();
    await radio(page, 'Bus (2 places left)').check();
    await field(page, 'Children').fill('two');
    await field(page, 'Guests').selectOption('3');
    await send.click();
    await says(page, 'Enter a whole number');

    await field(page, 'Children').fill('２');
    await fillBus(club, event);
    await send.click();
    await says(page, '“Bus” is full');
    await expect(radio(page, 'Bus (full)')).toBeDisabled();

    const edited = await secretary.patch(`/events/${event.id}`, {
      questions: reworded(event, { Fish: 'Beef' }).toReversed(),
    });
    await send.click();
    await says(page, 'The questions were changed');
    expect(await replyOf(secretary, event)).toBeNull();
    await radio(page, 'Beef').check();
    await send.click();
    await page.getByRole('link', { name: 'Answer the questions' }).click();

    // The page that is now open must not undo this.
    await attend(secretary, edited, 'Meat', 2);
    await radio(page, 'Attend').check();
    await radio(page, 'Own car').check();
    await send.click();
    await expect(text(page, 'Travel: Own car')).toBeVisible();
    expect(await replyOf(secretary, event)).toMatchObject({
      guests: 3,
      answers: picking(edited, 2, 'Own car', 'Meat'),
      detailsMissing: false,
    });
  });
});
