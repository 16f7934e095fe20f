import { hold, YEAR_REPORT } from '../support/attendance.js';
import { button, field, openTab, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter, signInByMail } from '../support/hostedLogin.js';
import { NEW_YEAR, seat, seatsIn } from '../support/years.js';

const OFFICE = 'secretary@sakura.example.org';

test.use({ locale: 'ja-JP' });

const row = (page, name) => page.getByRole('button', { name });

async function signInAtTheOffice(page, { mailbox }) {
  await button(page, 'ログイン').click();
  await page.getByLabel('メールアドレス').fill(OFFICE);
  const code = await codeAfter(mailbox.received, () =>
    button(page, '確認コードを受け取る').click(),
  );
  await field(page, '確認コード（8桁）').fill(code);
  await page.keyboard.press('Enter');
  await openTab(page, '事務局');
}

async function choose(page, role, name) {
  await row(page, role).click();
  await page.getByRole('checkbox', { name }).click();
  await button(page, '決定').click();
}

/** A year with officers, a committee, replies and two closed meetings. Returns its events. */
async function liveAYear(club) {
  const aoki = await club.addMember('青木 一郎', {
    email: 'aoki@example.org',
    position: '会長',
  });
  const ishii = await club.addMember('石井 花子', {
    email: 'ishii@example.org',
    position: '幹事',
  });
  const ueda = await club.addMember('上田 実', { email: 'ueda@example.org' });
  const { id: committeeId } = await club.secretary.post('/committees', {
    name: '親睦委員会',
    members: [seat(ueda, 'chair'), seat(ishii)],
  });
  const gathering = await club.addMeeting({ type: 'committee', committeeId });
  await ueda.put(`/events/${gathering.id}/response`, {
    answer: 'attend',
    guests: 2,
  });
  return [
    gathering,
    await hold(club, '2027-03-02', { present: [aoki, ishii, ueda] }),
    await hold(club, '2027-03-09', { present: [aoki, ishii] }),
  ];
}

const figuresOf2026 = async (reader, events) => ({
  report: await reader.get(YEAR_REPORT),
  seats: await seatsIn(reader, 2026),
  tallies: await Promise.all(
    events.map(async ({ id }) => (await reader.get(`/events/${id}`)).tally),
  ),
});

test('a clerk prepares next year, crosses 1 July and hands over, and last year’s figures stand', async ({
  server,
  page,
}) => {
  const club = await server.addClub({
    name: 'さくらクラブ',
    language: 'ja',
    adminName: '事務 節子',
  });
  await page.goto(server.url);
  await field(page, 'クラブコード').fill('sakura');
  await page.keyboard.press('Enter');
  await signInAtTheOffice(page, server);
  await button(page, 'いいえ、事務局職員です').click();
  await button(page.getByRole('dialog'), '事務局職員にする').click();
  await expect(text(page, '会員として例会に出席しますか')).toBeHidden();

  const events = await liveAYear(club);
  server.clock.set('2027-06-21T10:00:00+09:00');
  const figures = await figuresOf2026(club.secretary, events);
  expect(JSON.stringify(figures)).not.toContain('節子');

  await page.reload();
  await row(page, /次年度の準備 2027年7月1日から/).click();
  await choose(page, /^会長/, '石井 花子');
  await choose(page, /^幹事 未定/, '上田 実');
  await choose(page, /^委員長/, '青木 一郎');
  await button(page, '保存').click();
  await expect(text(page, '保存しました')).toBeVisible();
  await button(page, '委員会').click();
  await expect(button(page, '青木 一郎 会長')).toBeVisible();

  server.clock.set(NEW_YEAR);
  await page.reload();
  await expect(button(page, '石井 花子 会長')).toBeVisible();
  await expect(row(page, /委員長：青木/)).toBeVisible();

  await button(page, '前の画面へ').click();
  await openTab(page, '事務局');
  await row(page, /引き継ぎ/).click();
  await radio(page, '新しく登録する').click();
  await field(page, '氏名').fill('後任 直子');
  await radio(page, '退会・退職する').click();
  await button(page, '内容を確認する').click();
  await expect(page.getByRole('dialog')).toContainText(
    `後任 直子さんが事務局になり、今後は ${OFFICE} で`,
  );
  await button(page, '引き継ぐ').click();
  await expect(text(page, '引き継ぎました')).toBeVisible();

  await signInAtTheOffice(page, server);
  await button(page, '委員会').click();
  await button(page, '前の年度').click();
  await expect(button(page, '青木 一郎 会長')).toBeVisible();
  await button(page, '前の画面へ').click();
  await button(page, '出席報告').click();
  await radio(page, '期間を指定').click();
  await field(page, '開始日').fill('2026-07-01');
  await field(page, '終了日').fill('2027-06-30');
  await button(page, '表示').click();
  await expect(text(page, '83.3%').first()).toBeVisible();

  const successor = await signInByMail(server, 'sakura', OFFICE);
  expect(successor).toMatchObject({ name: '後任 直子', kind: 'staff' });
  expect(await figuresOf2026(successor, events)).toEqual(figures);
});
