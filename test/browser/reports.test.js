import readExcelFile from 'read-excel-file/node';
import { wordsFor } from '../../common/words.js';
import { hold, makeUp, onDay } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { savedBy } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { printedBy, rowsIn } from '../support/paper.js';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const row = (page, name) => page.getByRole('button', { name });

async function copied(page, { t } = wordsFor('en')) {
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText('-'));
  await button(page, t('attendance.report.copy')).click();
  await expect.poll(read).not.toBe('-');
  return read();
}

/** Aiko always comes, Ben made up the 9th, and Chie never comes. */
async function holdMarch(club) {
  const aiko = await club.addMember('Aiko', { duties: ['reports'] });
  const ben = await club.addMember('Ben');
  await club.addMember('Chie', { joinedOn: '2027-03-01' });
  await hold(club, '2027-03-02', { present: [aiko, ben] });
  await hold(club, '2027-03-09', { present: [aiko] });
  await club.addMeeting(onDay('2027-03-16'));
  await hold(club, '2027-03-23', { present: [aiko] });
  const last = await hold(club, '2027-03-30', { present: [aiko, ben] });
  await makeUp(club, ben, '2027-03-10');
  return { aiko, last };
}

for (const language of ['en', 'ja']) {
  test(`the month’s report says the same on screen, copied, printed and filed, in ${language}`, async ({
    club,
    open,
  }) => {
    const words = wordsFor(language);
    const say = (key, values) => words.t(`attendance.${key}`, values);
    await holdMarch(club);
    await club.secretary.patch('/me', { language });
    const page = await open(club.secretary, 'admin', WITH_CLIPBOARD);
    const offer = row(
      page,
      say('monthReport.todo', { month: words.format.month('2027-03-01') }),
    );
    await offer.click();

    const copy = await copied(page, words);
    const print = await printedBy(button(page, words.t('paper.print')));
    const [cover] = await readExcelFile(
      (await savedBy(row(page, 'Excel'))).bytes,
    );
    for (const [column, shown] of Object.entries({
      membersAtStart: '2',
      joined: '1',
      left: '0',
      membersAtEnd: '3',
      meetingsHeld: '4',
      averageRate: '58.33%',
      clubRate: '58.3%',
    })) {
      const label = say(`report.columns.${column}`);
      await expect(
        page.locator('#root').getByText(label + shown, { exact: true }),
      ).toBeVisible();
      expect(copy.split('\n')).toContain(
        say('report.text.line', { label, value: shown }),
      );
      expect(rowsIn(print)).toContainEqual([label, shown]);
      expect(cover.data.find(([first]) => first.startsWith(label))[1]).toBe(
        parseFloat(shown),
      );
    }
    for (const named of [club.name, 'Meeting of 2027-03-16']) {
      await expect(text(page, named).last()).toBeVisible();
      expect(copy).toContain(named);
      expect(print).toContain(named);
      expect(cover.data.join()).toContain(named);
    }

    await button(page, say('monthReport.markSent')).click();
    await expect(button(page, say('monthReport.markUnsent'))).toBeVisible();
    await page.goBack();
    await expect(
      row(page, say('report.isDrifting', { name: 'Chie' })),
    ).toBeVisible();
    await expect(offer).toBeHidden();
  });
}

test('the bulletin’s figures are copied from a meeting or from Home, with the chosen corrected rate', async ({
  club,
  open,
}) => {
  const { aiko, last } = await holdMarch(club);
  await club.secretary.post(`/events/${last.id}/visitors`, {
    name: 'Lena Voss',
    club: 'Harbour North',
  });
  const page = await open(aiko, `events/${last.id}`, WITH_CLIPBOARD);
  await expect(text(page, '2 of 3 present · 1 visitor')).toBeVisible();
  await expect(text(page, 'corrected: 66.67%')).toBeVisible();
  expect(await copied(page)).toMatch(
    /Attendance rate: 66\.67%.*Lena Voss \(Harbour North\).*2027-03-09.*Make-ups: 1\nRate after make-ups: 66\.67%$/s,
  );

  await button(page, 'Change').click();
  await row(page, '33.33%').click();
  expect(await copied(page)).toMatch(/2027-03-23.*after make-ups: 33\.33%$/s);

  const home = await open(club.secretary, '', WITH_CLIPBOARD);
  await expect(text(home, '2 of 3 present')).toBeVisible();
  expect(await copied(home)).toMatch(/2027-03-30.*2027-03-09/s);
});

test('the year has its months, its perfect and drifting members, and the year before', async ({
  club,
  open,
}) => {
  const { aiko } = await holdMarch(club);
  for (const day of ['2026-06-30', '2027-02-02'])
    await hold(club, day, { present: [aiko] });
  const page = await open(aiko, 'report');
  const choose = name => page.getByRole('radio', { name }).click();

  await choose('Perfect attendance');
  await expect(row(page, /Aiko.*2 years running/)).toBeVisible();
  await choose('Drifting');
  await expect(row(page, /Chie.*4 times running/)).toBeVisible();
  await row(page, '50.0% February 2027').click();
  await expect(text(page, 'Monthly report, February 2027')).toBeVisible();
  await expect(button(page, 'Mark as sent')).toBeHidden();
  await page.goBack();
  await choose('Last fiscal year');
  await expect(text(page, '1 of 2 attendances')).toBeVisible();
});
