import readExcelFile from 'read-excel-file/node';
import { fromDay, shiftDate } from '../../common/time.js';
import { button, field, openTab, text } from '../support/browser.js';
import { pickWith, savedBy } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { signInOnScreen } from '../support/hostedLogin.js';
import { createClubByCommand, withRelease } from '../support/release.js';

const roster = [
  '氏名,入会年月日,メールアドレス',
  ...Array.from(
    { length: 69 },
    (_, i) => `架空 会員${i},H20.7.1,m${i}@example.org`,
  ),
].join('\r\n');

test.use({ viewport: { width: 1280, height: 800 } });

test('a new club on the release build gets to 70 members, 45 meetings and a report', ({
  page,
}) =>
  withRelease(async ({ url, databaseUrl, database, mailbox }) => {
    await createClubByCommand(databaseUrl);
    await page.goto(url);
    await signInOnScreen(page, mailbox, 'sakura', 'secretary@example.org');

    await openTab(page, 'Admin');
    await text(page, 'Add your members').click();
    await pickWith(page, 'Choose a file', 'meibo.csv', Buffer.from(roster));
    await button(page, 'Import').click();
    await button(page.getByRole('dialog'), 'Import').click();
    await expect(text(page, 'Roster imported')).toBeVisible();
    await page.goBack();

    const from = shiftDate(fromDay(new Date()), 14);
    await text(page, 'Plan the year’s meetings').click();
    await field(page, 'Title').fill('Weekly lunch');
    await field(page, 'From').fill(from);
    await field(page, 'Until').fill(shiftDate(from, 46 * 7 - 1));
    const tuesdays = page.getByRole('checkbox', { name: /^Tue \d/ });
    await expect(tuesdays).toHaveCount(46);
    // How many are public holidays depends on the day that this runs.
    const workdays = tuesdays.filter({ hasNotText: '·' });
    const meetings = (await workdays.count()) - 1;
    await workdays.nth(9).click();
    await button(page, `Create ${meetings} meetings`).click();
    await page.waitForURL('**/calendar');

    await openTab(page, 'Admin');
    await button(page, 'Yes, as a member').click();
    for (const number of [2, 4, 6])
      await button(page, `Skip step ${number}`).click();
    await expect(text(page, 'First steps')).toBeHidden();
    await button(page, 'Report').click();
    const { bytes } = await savedBy(button(page, 'Excel'));

    const [{ data: rows }] = await readExcelFile(bytes);
    expect(rows.filter(([name]) => /^架空|Jimu$/.test(name))).toHaveLength(70);
    expect(
      await database.one(
        `select count(*) as meetings, (select count(*) from messages) as messages
         from events e join clubs c on c.id = e.club_id where not c.is_demo`,
      ),
    ).toEqual({ meetings, messages: 0 });
  }));
