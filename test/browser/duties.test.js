import { hold, onDay } from '../support/attendance.js';
import { button, field, openTab, radio, text } from '../support/browser.js';
import { addChair, forCommittee } from '../support/chairs.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, marking } from '../support/polls.js';

/** Every address that the server refuses the page, which a screen should never ask for. */
function refusalsOf(page) {
  const refused = [];
  page.on('response', response => {
    if ([403, 404].includes(response.status())) refused.push(response.url());
  });
  return refused;
}

const buttons = (page, name) => page.getByRole('button', { name });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('a chair, once the club allows it, runs their committee and is offered nothing more', async ({
  server,
  club,
  open,
}) => {
  const { chair, aiko } = await addChair(club);
  await club.secretary.patch('/club', { chairsManage: false });
  const lunch = await club.addMeeting();
  const page = await open(chair);
  const refused = refusalsOf(page);
  await expect(page.getByRole('tab')).toHaveCount(4);

  const desk = await open(club.secretary, 'settings');
  await tick(desk, 'Chairs run their own committee');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('tab').last()).toContainText('Admin');

  await page.reload();
  await openTab(page, 'Duties');
  await button(page, 'New event').click();
  await expect(page.getByRole('radio')).toHaveText([/Youth/]);
  await expect(radio(page, 'Youth')).toBeChecked();
  await expect(text(page, 'Counts as a')).toHaveCount(0);
  await field(page, 'Title').fill('Planning');
  await button(page, 'Save').click();

  await expect(button(page, 'Edit event')).toBeVisible();
  const [, path] = /\/app(.+)/.exec(page.url());
  await aiko.put(`${path}/response`, { answer: 'absent', comment: 'Unwell' });
  await expect(buttons(page, 'Remind 2')).toBeVisible();
  await page.getByRole('radio', { name: 'Absent' }).last().click();
  await expect(text(page, 'Aiko')).toBeVisible();
  await expect(text(page, /Unwell|phoned reply/)).toHaveCount(0);
  await expect(buttons(page, /Aiko|Open the sheet/)).toHaveCount(0);
  await expect(button(page, 'Cancel event')).toBeVisible();

  await page.goto(`${server.url}/app/polls/new`);
  await expect(page.getByRole('radio')).toHaveText([/Youth/]);
  await field(page, 'Title').fill('Outing');
  await buttons(page, 'Send').click();
  await expect(button(page, 'Fix date')).toHaveCount(2);

  await page.goto(`${server.url}/app/events/${lunch.id}`);
  await expect(text(page, 'Harbour Hotel')).toBeVisible();
  await expect(text(page, /Replies|Edit|Cancel event|Attach/)).toHaveCount(0);
  await page.goto(`${server.url}/app/events/${lunch.id}/edit`);
  await expect(text(page, 'Only the secretariat can do this')).toBeVisible();
  expect(refused).toEqual([]);
});

test('a reader of reports reaches figures and tallies, and no way to change them', async ({
  server,
  club,
  open,
}) => {
  const { aiko, ben, nominations } = await addChair(club);
  await hold(club, '2027-03-23', { present: [ben] });
  const counted = forCommittee(nominations, { countsForAttendance: true });
  await hold(club, '2027-03-30', { present: [ben] }, counted);
  await club.addMeeting(onDay('2027-04-01'));
  await club.addMeeting();
  const poll = await club.secretary.post('/polls', aPoll());
  await ben.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));

  const desk = await open(club.secretary, `members/${aiko.id}/edit`);
  await tick(desk, 'Reads reports');
  await button(desk, 'Save').click();
  await expect(text(desk, /^Saved$/)).toBeVisible();

  const page = await open(aiko, 'duties');
  const refused = refusalsOf(page);
  const changes = buttons(page, /Open the sheet|Edit|Cancel|Remind|Fix|Ben/);
  await buttons(page, 'April lunch').click();
  await expect(text(page, 'Head count')).toBeVisible();
  await expect(changes).toHaveCount(0);

  await button(page, 'Back').click();
  await buttons(page, 'Attendance report').click();
  await expect(text(page, 'is not closed yet')).toBeVisible();
  await expect(text(page, 'Meeting of 2027-04-01')).toBeVisible();
  await expect(buttons(page, 'Meeting of 2027-04-01')).toHaveCount(0);
  await buttons(page, 'Ben').click();
  await expect(buttons(page, 'Meeting of')).toHaveCount(1);
  await expect(text(page, 'The figures include 1 meeting')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await buttons(page, 'Tue 23 Mar').click();
  await expect(page.getByRole('radio', { name: 'Present' })).toBeVisible();
  await expect(text(page, 'For the bulletin')).toBeVisible();

  await page.goto(`${server.url}/app/polls/${poll.id}`);
  await button(page, 'Names').click();
  await expect(text(page, 'Ben')).toBeVisible();
  await expect(changes).toHaveCount(0);
  expect(refused).toEqual([]);
});
