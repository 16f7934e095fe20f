import { stackRoutes } from '../../navigation/routes/index.js';
import tabRoutes from '../../navigation/routes/tabs.js';
import { aVisit, hold, onDay } from '../support/attendance.js';
import { failWrites } from '../support/badLine.js';
import { button, DESK, field, PHONE } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { codeAt } from '../support/checkIn.js';
import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, marking } from '../support/polls.js';
import { OUTING } from '../support/questions.js';
import {
  DIFFERENT_AT_A_DESK,
  press,
  screenCases,
} from '../support/screenCases.js';

const routes = [...tabRoutes, ...stackRoutes];
const ROUTES_PER_TEST = 15;

/** Something for every screen to show. */
async function fill(club) {
  const { secretary } = club;
  const member = await club.addMember('Aiko', { duties: ['reports'] });
  await secretary.patch(`/members/${secretary.id}`, { joinedOn: '2015-07-01' });
  await secretary.post('/members', { name: 'Shiro', phone: '090-0000-0001' });
  await secretary.post('/makeups', aVisit('2027-04-01'));
  await club.addMeeting(onDay('2027-04-02'));
  const event = await club.addMeeting({
    agenda: 'A speech\n'.repeat(6),
    questions: OUTING,
  });
  await member.put(`/events/${event.id}/response`, { answer: 'attend' });
  const poll = await secretary.post('/polls', aPoll());
  await member.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  const document = await addDocument(club);
  const colleague = await club.addMember('Rei', { role: 'secretariat' });
  await colleague.post('/announcements', { title: 'Keys', body: 'Found' });
  return {
    secretary,
    member,
    event,
    poll,
    document,
    code: await codeAt(secretary, event),
    category: { id: document.category },
    committee: await addCommittee(club, 'Youth', [member]),
    entry: (await secretary.get('/history')).items[0],
    held: await hold(club, '2027-03-30', { present: [secretary] }),
    notice: await addNotice(club, { attachmentIds: [document.id] }),
  };
}

async function walk(page, name) {
  const { shows, steps = [] } = screenCases[name];
  await expectAccessible(page, shows);
  if (DIFFERENT_AT_A_DESK.includes(name)) {
    await page.setViewportSize(DESK);
    await expectAccessible(
      page,
      name === 'Door' ? 'Add a visitor' : 'Settings',
    );
    await page.setViewportSize(PHONE);
  }
  for (const [act, words] of steps) {
    await act(page);
    await expectAccessible(page, words);
  }
}

test('every route has a case for axe', () => {
  expect(Object.keys(screenCases).sort()).toEqual(
    routes.map(({ name }) => name).sort(),
  );
});

for (let first = 0; first < routes.length; first += ROUTES_PER_TEST) {
  const some = routes.slice(first, first + ROUTES_PER_TEST);
  test(`axe finds nothing from ${some[0].name} to ${some.at(-1).name}, or in their dialogs`, async ({
    server,
    club,
    open,
  }) => {
    test.slow();
    const things = await fill(club);
    const pages = {};
    for (const { name, path } of some) {
      const { by = 'secretary', of } = screenCases[name];
      const address = path.replace(
        /:([^/]+)/g,
        (_, part) => things[of][part] ?? things[of].id,
      );
      await test.step(name, async () => {
        if (pages[by]) await pages[by].goto(`${server.url}/app/${address}`);
        else pages[by] = await open(things[by], address);
        await walk(pages[by], name);
      });
    }
  });
}

test('axe finds nothing on a screen that is empty, failed or offline', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary);
  await press('Get started')(page);
  await expectAccessible(page, 'Add your members');
  await press('Notices', 'tab')(page);
  await expectAccessible(page, 'No notices yet');

  await page.route('**/events?*', route => route.abort());
  await press('Calendar', 'tab')(page);
  await press('Previous month')(page);
  await expectAccessible(page, 'Could not load');
  await page.context().setOffline(true);
  await expectAccessible(page, 'Offline — showing saved data');
});

test('each toast is added to a live region that was already there', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members/new');
  await field(page, 'Name').fill('Aiko');
  const heard = await page
    .locator('[aria-live=assertive]')
    .evaluateHandle(region => {
      const added = [];
      const { MutationObserver } = region.ownerDocument.defaultView;
      new MutationObserver(
        () => region.textContent && added.push(region.textContent),
      ).observe(region, { childList: true });
      return added;
    });
  const expected = [];
  async function saveAndHear(words) {
    await button(page, 'Save').click();
    expected.push(expect.stringContaining(words));
    await expect.poll(() => heard.jsonValue()).toEqual(expected);
  }

  await failWrites(page, '/members', 2);
  await saveAndHear('Could not save, try again');
  await saveAndHear('Could not save, try again');
  await saveAndHear('Saved');
});
