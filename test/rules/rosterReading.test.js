import { expect, test } from '@playwright/test';
import iconv from 'iconv-lite';
import { readRoster as read, sampleRoster } from '../support/rosters.js';

const factsOf = ({ people }) => people.map(({ line, key, ...facts }) => facts);

const readDates = (dates, options, heading = 'Joined') =>
  read(
    [`Name\t${heading}`, ...dates.map((date, i) => `P${i}\t${date}`)].join(
      '\n',
    ),
    { encoding: 'UTF-8', ...options },
  );

const datesOf = ({ people }) => people.map(({ joinedOn }) => joinedOn);

const fullWidth = text =>
  text.replace(/[\d-]/g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

for (const [way, save] of Object.entries({
  'in Shift_JIS': text => iconv.encode(text, 'cp932'),
  'as Excel’s Unicode text': text =>
    iconv.encode(text.replaceAll(',', '\t').replaceAll('\n', '\r\n'), 'utf16'),
  'with semicolons under a title': text =>
    `名簿, 2027\n\n${text.replaceAll(',', ';')}`,
  'with full-width digits and spaces': text =>
    fullWidth(text).replaceAll(' ', '\u3000'),
  'with its headings again, a total and a remark': text =>
    `${text}${text.split('\n')[0]}\n5,,,,,,,\n合計,4名\n※敬称略\n`,
  'with quotes after spaces': text =>
    text.replace(/.+/g, line => `"${line.replaceAll(',', '", "')}"`),
  'with dashes for blanks': text => text.replace(/,(?=[,\n])/g, ',－'),
})) {
  test(`a roster saved ${way} reads like the clean one`, async () => {
    const clean = await read(sampleRoster('ja'));
    const saved = await read(save(sampleRoster('ja')));
    expect(clean.people).toHaveLength(4);
    expect(saved.problems).toEqual([]);
    expect(factsOf(saved)).toEqual(factsOf(clean));
  });
}

test('split names are joined in their language’s order, and a list loses nothing unsaid', async () => {
  const roster = await read(
    `First Name,Last Name,Phonetic First Name,Phonetic Last Name,Home Phone,Mobile,E-mail 1 - Value
一郎,山﨑,いちろう,やまざき,03-0000-0001,090-0000-0001,Ichiro <ichiro@example.org>
Pia,Quenby,,,202-555-0104 ::: 202-555-0105,,pia@example.org ::: pq@example.net`,
  );
  expect(roster.people).toMatchObject([
    {
      name: '山﨑 一郎',
      kana: 'やまざき いちろう',
      phone: '090-0000-0001',
      email: 'ichiro@example.org',
    },
    {
      name: 'Pia Quenby',
      phone: '202-555-0104 / 202-555-0105',
      email: 'pia@example.org',
      notes: ['secondAddress'],
    },
  ]);
});

test('one date, however it is written', async () => {
  const spellings =
    `2019-05-01|2019/5/1|2019.05.01|20190501|2019年5月1日(水)|2019-05-01T09:30:00+09:00|2019/5/1 0:00
    |令和元年5月1日|R1.5.1|r01/05/01|㋿1年5月1日|43586|43586.5|1 May 2019|May 1st, 2019|01-May-19|Wednesday, May 1, 2019`.split(
      /\s*\|/,
    );
  expect(datesOf(await readDates(spellings))).toEqual(
    spellings.map(() => '2019-05-01'),
  );
});

test('what is not a real date is named', async () => {
  const dates = [
    '2019-02-30',
    '2019',
    '2019年13月',
    '7/4',
    'H31.13.1',
    'soon',
    '31/31/2019',
  ];
  expect((await readDates(dates)).doubts).toMatchObject(
    dates.map((value, i) => ({
      line: i + 2,
      code: 'roster.problems.date',
      value,
    })),
  );
});

test('any unambiguous date settles its column’s order; otherwise it asks', async () => {
  expect(datesOf(await readDates(['03/04/2021', '25/12/98']))).toEqual([
    '2021-04-03',
    '1998-12-25',
  ]);
  expect(datesOf(await readDates(['03.04.2021', '12.25.2019']))).toEqual([
    '2021-03-04',
    '2019-12-25',
  ]);
  for (const others of [
    ['2019-12-25', '5/5/2020'],
    ['25/12/2019', '12/25/2019'],
  ]) {
    expect((await readDates(['03/04/2021', ...others])).doubts).toMatchObject([
      { line: 2, code: 'roster.problems.dateOrder' },
    ]);
  }
  expect(
    datesOf(await readDates(['03/04/2021'], { dateOrder: 'dmy' })),
  ).toEqual(['2021-04-03']);
  expect(datesOf(await readDates(['19/7/1', '98/4/1'], {}, '入会日'))).toEqual([
    '2019-07-01',
    '1998-04-01',
  ]);
});

test('what would be misread is a problem instead', async () => {
  const { people, problems, doubts } = await read(
    'Name,Phone\nQuenby, Pia,202-555-0104\nTam Orrel,8.19E+11\n,202-555-0106',
  );
  expect(people).toEqual([]);
  expect([...problems, ...doubts].map(({ code }) => code)).toEqual([
    'roster.problems.extraCells',
    'fields.required',
    'roster.problems.rounded',
  ]);
});

test('committees take the club’s own spelling, commas included', async () => {
  const { people } = await read(
    '氏名\t委員会\n一郎\t親睦（委員長）、広報\n和子\tYouth, Sport\n次郎\t〃\nみどり\t広報委員会',
    { committeeNames: ['親睦委員会', 'Youth, Sport'] },
  );
  expect(people.map(({ seats }) => seats.map(({ name }) => name))).toEqual([
    ['親睦委員会', '広報'],
    ['Youth, Sport'],
    ['Youth, Sport'],
    ['広報'],
  ]);
});
