import { expect, test } from '@playwright/test';
import iconv from 'iconv-lite';
import { answersForAll } from '../../utils/doubts.js';
import { mergedWorkbook, readRoster } from '../support/rosters.js';

const read = (lines, options) =>
  readRoster(lines.join('\n'), { encoding: 'UTF-8', ...options });

const seatsOf = ({ people }) =>
  people.map(({ seats }) =>
    seats.map(({ name, role = 'member' }) => `${name} ${role}`).join(', '),
  );

const suggestionsOf = ({ doubts }) =>
  doubts.map(({ line, suggested }) => `${line} ${suggested}`);

test('chairs and vice-chairs, however they are marked', async () => {
  const cells = {
    親睦委員長: '親睦委員会 chair',
    親睦副委員長: '親睦委員会 vice',
    親睦委員: '親睦委員会 member',
    '出席委員会 委員長': '出席委員会 chair',
    '◎出席': '出席委員会 chair',
    '親睦・出席': '親睦委員会 member, 出席委員会 member',
    '財団・米山委員会(副)': '財団・米山委員会 vice',
    'Youth, Chair': 'Youth chair',
    'Youth - Vice Chairman; New Member': 'Youth vice, New Member member',
    'Chair of the Youth Committee': 'Youth chair',
  };
  const roster = await read([
    '氏名\t委員会',
    ...Object.keys(cells).map((cell, i) => `P${i}\t${cell}`),
  ]);
  expect(roster.doubts).toEqual([]);
  expect(seatsOf(roster)).toEqual(Object.values(cells));
  expect(
    seatsOf(
      await read(['氏名,役職,委員会', '一郎,副委員長,親睦', '和子,会長,親睦']),
    ),
  ).toEqual(['親睦 vice', '親睦 member']);
});

test('a cell merged over several people is each one’s', async () => {
  const file = await mergedWorkbook([
    '委員会,氏名',
    '親睦,一郎',
    '^,和子',
    ',次郎',
    '会報,みどり',
  ]);
  expect(seatsOf(await readRoster(file))).toEqual([
    '親睦 member',
    '親睦 member',
    '',
    '会報 member',
  ]);
});

test('two rows make one person, which only merged cells make sure', async () => {
  const lines = [
    'No,ふりがな,電話',
    '^,氏名,メール',
    '1,れいだ じろう,03-0000-0001',
    '^,例田 次郎,jiro@example.org',
    '2,,',
    '^,仮屋 みどり,',
  ];
  const people = [
    {
      line: 3,
      name: '例田 次郎',
      kana: 'れいだ じろう',
      phone: '03-0000-0001',
      email: 'jiro@example.org',
    },
    { line: 5, name: '仮屋 みどり' },
  ];
  expect(await readRoster(await mergedWorkbook(lines))).toMatchObject({
    people,
    doubts: [],
  });
  expect(await read(lines.map(line => line.replace('^', '')))).toMatchObject({
    people,
    doubts: [{ key: 'rowsPerPerson' }],
  });
});

test('a divider is asked about, and may say who is under it', async () => {
  const lines = [
    '氏名,メール',
    '理事・役員',
    '例田 次郎,a@example.org',
    '仮屋 みどり',
    'あきら',
    '退会者',
    'あ行',
    '青木 一郎,b@example.org',
    '名誉会員',
    '山﨑 和子,c@example.org',
  ];
  const roster = await read(lines, { answers: { 'divider:5': 'person' } });
  expect(suggestionsOf(roster)).toEqual([
    '2 divider',
    '5 divider',
    '6 left',
    '7 divider',
    '9 honorary',
  ]);
  expect(
    roster.people.map(({ name, active, kind }) => [name, active ?? kind]),
  ).toEqual([
    ['例田 次郎', undefined],
    ['仮屋 みどり', undefined],
    ['あきら', undefined],
    ['青木 一郎', false],
    ['山﨑 和子', 'honorary'],
  ]);
});

test('wherever a file says that someone has left, it is asked about, once for each value', async () => {
  for (const [lines, expected] of [
    [
      ['Name,Status', 'A,Regular', 'B,Resigned', 'C,REGULAR', 'D,'],
      ['2 member', '3 left'],
    ],
    [
      ['氏名,在籍', '一郎,○', '和子,×', '次郎,'],
      ['2 nothing', '3 left'],
    ],
    [
      ['Name,Status', 'A,Regular', 'B,Exempt'],
      ['2 member', '3 exempt'],
    ],
    [
      ['氏名,区分', '一郎,正会員', '和子,出席免除'],
      ['2 member', '3 exempt'],
    ],
    [['氏名,退会', '一郎,', '和子,○'], ['3 left']],
    [['氏名,備考', '一郎,ゴルフ', '和子,昨年逝去'], ['3 left']],
    [['Former members', 'Name,Phone', 'A,202-555-0101'], ['2 left']],
  ])
    expect.soft(suggestionsOf(await read(lines)), lines[0]).toEqual(expected);
});

for (const [lines, facts] of [
  [['family_name,last_name,first_name', ',Verrow,Ben'], { name: 'Ben Verrow' }],
  [
    [
      '会員氏名,会社電話,会社メール,自宅電話',
      '例田 次郎 君,03-0000-0001,a@example.org,',
    ],
    { name: '例田 次郎', phone: '03-0000-0001', email: 'a@example.org' },
  ],
  [
    ['氏名,会社メール,メール', '次郎,a@example.org,b@example.org'],
    { email: 'b@example.org' },
  ],
  ...['2015年4月', 'H27.4', '2015/04', 'Apr 2015', '4/2015'].map(month => [
    ['Name,Joined', `Pia,${month}`],
    { joinedOn: '2015-04-01', notes: ['joinMonth'] },
  ]),
  [
    ['Name,Date left', 'Pia,Feb 2024'],
    { leftOn: '2024-02-29', notes: ['leftMonth'] },
  ],
  ...['20', '20.0', '20年', '2006', '2006-07', '平成18年度', '2007/3/1'].map(
    since => [['氏名,皆出席', `次郎,${since}`], { perfectSince: 2006 }],
  ),
]) {
  test(`${lines.join(' over ')} is read with no question`, async () => {
    expect(await read(lines)).toMatchObject({ people: [facts], doubts: [] });
  });
}

test('a column that counts the rows holds no member numbers', async () => {
  const numbersIn = async (...lines) => {
    const { people, doubts } = await read(lines);
    return (
      doubts[0]?.key ?? people.map(({ memberNumber }) => memberNumber).join()
    );
  };
  expect(await numbersIn('Member ID,Name', '11,Ben', '12.0,Ben')).toBe('11,12');
  expect(await numbersIn('Member ID,Name', '1,Ada', '2,Ben')).toBe(',');
  expect(await numbersIn('No.,Name', '1,Ada', '2,Ben', '4,Cho')).toBe(',,');
  expect(await numbersIn('Member ID,Name', '1,Ben', '2,Ben')).toBe('column:0');
  expect(await numbersIn('No.,Name', '507,Ada', '112,Ben')).toBe('column:0');
});

test('the names that depend on the encoding are shown with it', async () => {
  const file = iconv.encode('Name\nBen\nRenée', 'macintosh');
  const sampleIn = async encoding =>
    (await readRoster(file, { encoding })).encodingSample;
  expect(await sampleIn('windows-1252')).toEqual(['RenŽe']);
  expect(await sampleIn('macintosh')).toEqual(['Renée']);
});

test('hundreds of cells that cannot be read are answered in one go', async () => {
  const lines = [
    'Name,E-mail',
    ...Array.from({ length: 300 }, (_, i) => `P${i},ask the office`),
  ];
  const [blank, leaveOut] = answersForAll((await read(lines)).doubts);
  expect((await read(lines, blank)).people).toHaveLength(300);
  expect((await read(lines, leaveOut)).skipped).toHaveLength(300);
});
