import { holdAnswer } from '../support/badLine.js';
import { button, field, radio, text } from '../support/browser.js';
import { expect, test as base } from '../support/fixtures.js';

const test = base.extend({
  /** Aiko, a meeting, and the secretariat's ways to enter and to read her reply. */
  async meeting({ club }, provide) {
    const aiko = await club.addMember('Aiko');
    const path = `events/${(await club.addMeeting()).id}`;
    await provide({
      aiko,
      path,
      enter: reply =>
        club.secretary.put(`/${path}/responses/${aiko.id}`, reply),
      stands: reply =>
        expect
          .poll(async () => (await aiko.get(`/${path}`)).myResponse)
          .toMatchObject(reply),
    });
  },
});

const says = (page, words) =>
  expect(page.getByRole('alert')).toContainText(words);

test('what is typed while Attend is on its way is kept, and shown as unsaved', async ({
  meeting: { aiko, path, stands },
  open,
}) => {
  const page = await open(aiko, path);
  const answer = await holdAnswer(page, `/${path}/response`);
  await button(page, 'Attend').click();
  await stands({ answer: 'attend' });
  await button(page, 'Guests: one more').click();
  await field(page, 'Comment (optional)').fill('With my wife');
  await answer.pass();
  await says(page, 'Saved: you will attend');
  await expect(text(page, 'This change is not saved yet')).toBeVisible();
  await button(page, 'Save').click();
  await stands({ answer: 'attend', guests: 1, comment: 'With my wife' });
  await expect(button(page, 'Save')).toBeHidden();
});

test('a request that was given up on, and arrives late, undoes no later tap', async ({
  meeting: { aiko, path, stands },
  open,
}) => {
  const page = await open(aiko, path);
  const first = page.waitForRequest(`**/${path}/response`);
  await button(page, 'Attend').click();
  await stands({ answer: 'attend' });
  await button(page, 'Absent').click();
  await stands({ answer: 'absent' });

  expect(
    await aiko.put(`/${path}/response`, (await first).postDataJSON()),
  ).toMatchObject({ answer: 'absent' });
});

test('an answer that failed offline is never sent in place of a later one', async ({
  meeting: { aiko, path, enter, stands },
  open,
}) => {
  await enter({ answer: 'attend' });
  const page = await open(aiko, path);
  await expect(text(page, 'Attending')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Absent').click();
  await says(page, 'offline');
  await enter({ answer: 'absent' });
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.context().setOffline(false);
  await expect(text(page, 'Attending')).toBeHidden();

  await button(page, 'Attend').click();
  await says(page, 'Saved: you will attend');
  await stands({ answer: 'attend', via: 'app' });
});

test('saving a comment leaves the guests and the answer that were entered meanwhile', async ({
  meeting: { aiko, path, enter, stands },
  open,
}) => {
  await enter({ answer: 'attend' });
  const page = await open(aiko, path);
  const comment = field(page, 'Comment (optional)');

  await comment.fill('A little late');
  await enter({ answer: 'attend', guests: 3 });
  const readAgain = page.waitForResponse(`**/${path}`);
  await button(page, 'Save').click();
  await stands({ answer: 'attend', guests: 3, comment: 'A little late' });
  await readAgain;

  await comment.fill('Sorry');
  await enter({ answer: 'absent' });
  await button(page, 'Save').click();
  await says(page, 'your answer was changed to Absent');
  await stands({ answer: 'absent', comment: 'Sorry' });
});

test('a slip onto Absent says what became of the guests, and offers them back', async ({
  meeting: { aiko, path, enter, stands },
  open,
}) => {
  const page = await open(aiko);
  await expect(text(page, 'Not answered')).toBeVisible();
  await enter({ answer: 'attend', guests: 3 });
  const answer = await holdAnswer(page, `/${path}/response`);
  await button(page, 'Absent').click();
  await button(page, 'Attend').click();
  await answer.pass();
  await says(page, 'Saved: you will attend');
  await expect(text(page, 'Answering Absent removed 3 guests')).toBeVisible();

  await page.getByRole('button', { name: 'April lunch' }).click();
  await button(page, 'Put my 3 guests back').click();
  await stands({ answer: 'attend', guests: 3 });
  await expect(text(page, 'Answering Absent removed')).toBeHidden();
});

test('a reply whose answer is lost is reported as saved', async ({
  meeting: { aiko, path, stands },
  open,
}) => {
  const page = await open(aiko);
  const answer = await holdAnswer(page, `/${path}/response`);
  await button(page, 'Attend').click();
  await answer.drop();
  await says(page, 'Saved: you will attend');
  await stands({ answer: 'attend' });

  // With every answer lost, reading again still shows what stands.
  await page.route('**/response', route =>
    route.fetch().then(() => route.abort('timedout')),
  );
  await button(page, 'Absent').click();
  await expect(text(page, 'Attending')).toBeHidden();
  await expect(text(page, 'Could not save')).toBeHidden();
});

test('Absent says what became of the guests, even if its answer is lost', async ({
  meeting: { aiko, path, enter },
  open,
}) => {
  await enter({ answer: 'attend', guests: 2 });
  const page = await open(aiko, path);
  const answer = await holdAnswer(page, `/${path}/response`);
  await button(page, 'Absent').click();
  await answer.drop();
  await says(page, 'Answering Absent removed 2 guests');
});

test('a phoned reply undoes nothing that the member has said meanwhile', async ({
  club,
  meeting: { aiko, path, stands },
  open,
}) => {
  const page = await open(club.secretary, path);
  const dialog = page.getByRole('dialog');
  const row = page.getByRole('button', { name: 'Aiko' });
  const reply = given => aiko.put(`/${path}/response`, given);

  await row.click();
  await radio(dialog, 'Attend').click();
  await button(dialog, 'Guests: one more').click();
  await reply({ answer: 'attend', comment: 'No fish' });
  await button(dialog, 'Save').click();
  await stands({ answer: 'attend', guests: 1, comment: 'No fish' });

  await radio(page, '1 Attending').click();
  await row.click();
  await field(dialog, 'Comment (optional)').fill('No meat');
  await reply({ answer: 'absent', comment: 'A cold' });
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('A cold');
  await expect(dialog).toContainText('No meat');
  await stands({ answer: 'absent', comment: 'A cold' });
});
