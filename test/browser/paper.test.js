import { wordsFor } from '../../common/words.js';
import { mark, onDay } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { visitorsOf } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { meetWeekly, pagesIn, printedBy } from '../support/paper.js';
import { OUTING } from '../support/questions.js';

const YEAR = 'from=2026-07-01&to=2027-06-30';
const TABLET = { viewport: { width: 900, height: 800 } };
const NAMES = [
  'Ken Ito',
  '勅使河原 隆之介',
  'Alexandra Wilhelmina Fitzgerald-Moore',
];

async function sheetsOf(page, format) {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('a 55-member club’s pages each fit A4 and Letter, under their headings, in both languages', async ({
  club,
  page,
}) => {
  const members = [];
  for (let i = 10; i < 64; i += 1)
    members.push(
      await club.addMember(`${NAMES[i % 3]} ${i}`, {
        email: i % 20 ? `member${i}@example.org` : null,
      }),
    );
  await meetWeekly(club, members, 15);
  const { id } = await club.addMeeting({
    agenda: 'A talk\n'.repeat(8),
    questions: OUTING,
    expectSilent: true,
  });

  for (const language of ['en', 'ja']) {
    await club.secretary.patch('/club', { language });
    const printed = async path => {
      const html = await club.secretary.get(`/print/${path}`);
      const pages = pagesIn(html);
      await page.setContent(html);
      for (const format of ['A4', 'Letter'])
        expect(await sheetsOf(page, format), `${path} ${format}`).toBe(
          pages.length,
        );
      pages.forEach(one => expect(one).toContain(club.name));
      return pages;
    };

    expect(await printed(`events/${id}/invitations`)).toHaveLength(3);
    await printed(`report?${YEAR}`);
    for (const [path, times] of [
      [`events/${id}/door`, 1],
      ['roster', 1],
      [`book?${YEAR}`, 2],
    ]) {
      const headed = (await printed(path)).filter(one =>
        one.includes(wordsFor(language).t('members.name')),
      );
      expect(
        members.map(
          ({ name }) => headed.filter(one => one.includes(name)).length,
        ),
        path,
      ).toEqual(members.map(() => times));
    }
  }
});

test('Print puts the page alone on paper, at the door and after closing, and keeps none of it', async ({
  club,
  open,
}) => {
  const helper = await club.addMember('Aiko', { duties: ['door'] });
  const meeting = await club.addMeeting({
    ...onDay('2027-04-05'),
    startsAt: '2027-04-05T08:30',
  });
  await helper.post(visitorsOf(meeting), {
    name: 'Lena Voss',
    club: 'Lakeside',
  });
  const certificate = page =>
    printedBy(button(page, 'Print a make-up certificate for Lena Voss'));

  const openDoor = () => open(helper, `events/${meeting.id}/door`, TABLET);
  const atTheDoor = await certificate(await openDoor());
  expect(pagesIn(atTheDoor).join()).toMatch(
    /Lakeside.*Lena Voss.*Harbour Hotel.*Sakura Club/,
  );
  // Chromium ignores a page's second print within two seconds of its first.
  const door = await openDoor();
  expect(await printedBy(button(door, 'Print the door list'))).toContain(
    'Setsuko Jimu',
  );

  const heading = door.getByRole('heading', { name: 'Door list' });
  await expect(heading).toBeHidden();
  await door.emulateMedia({ media: 'print' });
  await expect(heading).toHaveCSS('font-size', '22px');
  await expect(door.getByRole('button')).toHaveCount(0);
  await door.emulateMedia({ media: null });

  await expect(async () => {
    await door.keyboard.press('Shift');
    expect(await door.locator('#paper').count()).toBe(0);
  }).toPass();
  expect(await door.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'doctype',
  );
  expect(await door.evaluate(() => caches.keys())).toEqual([]);

  await door.context().setOffline(true);
  await button(door, 'Print the door list').click();
  await expect(text(door, 'Could not print')).toBeVisible();

  await mark(club, meeting);
  const event = await open(club.secretary, `events/${meeting.id}`);
  expect(await certificate(event)).toBe(atTheDoor);
});
