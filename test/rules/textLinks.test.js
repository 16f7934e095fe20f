import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { linkedPieces } from '../../common/textLinks.js';

const linksIn = (...range) =>
  linkedPieces(...range).flatMap(({ link }) => link ?? []);

const expectLinks = cases =>
  expect(
    Object.fromEntries(
      Object.keys(cases).map(text => [text, linksIn(text).join(' ')]),
    ),
  ).toEqual(cases);

test('addresses end where the sentence goes on, in either language and width', () =>
  expectLinks({
    'See https://example.org/a?b=1, or (www.example.org).':
      'https://example.org/a?b=1 https://www.example.org',
    'Https://example.org and rotary.org':
      'https://example.org https://rotary.org',
    '詳細はhttps://example.org/をご覧ください。': 'https://example.org/',
    'ＵＲＬ：https://example.org/a（PDF）': 'https://example.org/a',
    'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｊｐ／ａ１です': 'https://example.jp/a1',
    'https://example.jp/wiki/四つのテスト\n次':
      'https://example.jp/wiki/四つのテスト',
    'https://example.jp/files/週報12.pdfをご覧ください':
      'https://example.jp/files/週報12.pdf',
    'https://example.org/j/0312345678': 'https://example.org/j/0312345678',
    '返信はoffice＠example.jpまで': 'mailto:office@example.jp',
    'E-mail：a+b@example.jp、mailto:c@example.jp':
      'mailto:a%2Bb@example.jp mailto:c@example.jp',
    '09012345678@example.jp': 'mailto:09012345678@example.jp',
  }));

test('phone numbers are found among other figures', () =>
  expectLinks({
    '事務局（０３ー１２３４ー５６７８）まで': 'tel:0312345678',
    'センター03(1234)5678 内線12': 'tel:0312345678',
    'TEL:03-1234-5678 FAX：03-1234-5679': 'tel:0312345678',
    'TEL/FAX 0120-123-456': 'tel:0120123456',
    '9:00-17:05 090-1234-5678 080-1234-5678': 'tel:09012345678 tel:08012345678',
    'Ring +44 (0)20 7946 0000 or (212) 555-0100.':
      'tel:+442079460000 tel:2125550100',
    'Ring 020 7946 0000. 30 places are left': 'tel:02079460000',
  }));

test('dates, sums, file names and other schemes are no links', () =>
  expectLinks({
    '2027-04-13 12:30, 01-08-2027 10 guests, 09.00-10.30': '',
    '〒060-0001 会費 10,000円 普通 0012345 ID 812 3456 7890': '',
    'agenda.zip from Mr.Li, 資料.pdf': '',
    'Try javascript:alert(1) file:///etc/a.org ftp://example.org org.tsudoi.app://signed-in':
      '',
  }));

test('a link that a fold cuts still leads to the whole address', () => {
  expect(linkedPieces('At https://example.org/map now', 0, 14)).toMatchObject([
    { text: 'At ' },
    { text: 'https://exa', link: 'https://example.org/map' },
  ]);
});

test('any text comes back whole, with only safe links', () => {
  const part = fc.constantFrom(
    ...'https:// data: www. example .org / ＠ @ 03- 1234 ー （ ) + 会 を 😀 İ \n'.split(
      ' ',
    ),
    ' ',
  );
  fc.assert(
    fc.property(fc.string({ unit: part, size: 'medium' }), text => {
      expect(
        linkedPieces(text)
          .map(piece => piece.text)
          .join(''),
      ).toBe(text);
      expect(
        linksIn(text).filter(link => !/^(https?|mailto|tel):/.test(link)),
      ).toEqual([]);
    }),
  );
});
