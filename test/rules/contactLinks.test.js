import { expect, test } from '@playwright/test';
import { callLinks, mailLink } from '../../common/contactLinks.js';

const HOME = '0311110006';
const BOTH = `${HOME} 09011110007`;

test('each number in a field is dialled alone, and no extension is', () => {
  for (const [phone, numbers] of [
    ['+81 90-0000-0001', '+819000000001'],
    ['０９０ー００００ー０００２', '09000000002'],
    ['090-1111 0007', '09011110007'],
    ['03 - 1111 - 0006', HOME],
    ['03(1111)0006', HOME],
    ['(03) 1111-0006 内線12', HOME],
    ['03-1111-0006(201)', HOME],
    ['03（1111）0006（201）', HOME],
    ['03-1111-0006 201', HOME],
    ['03-1111-0006～7', HOME],
    ['+1 (202) 555-0104 x201', '+12025550104'],
    ['1 202-555-0104', '12025550104'],
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['+33 1 23 45 67 89', '+33123456789'],
    ['0049-151 23456789', '004915123456789'],
    ['1234', '1234'],
    ['Home: 03.1111.0006 / 090-1111-0007', BOTH],
    ['03-1111-0006 090-1111-0007', BOTH],
    ['0311110006　09011110007', BOTH],
    ['03 1111 0006 090 1111 0007', BOTH],
    ['03-1111-0006\n090-1111-0007', BOTH],
    ['03-1111-0006(090-1111-0007)', BOTH],
    ['03(1111)0006 090(1111)0007', BOTH],
    ['03-1111-0006(201) 090-1111-0007', BOTH],
    ['03-1111-0006 内線12 090-1111-0007', BOTH],
    ['(202) 555-0104 (202) 555-0105', '2025550104 2025550105'],
    ['555-0104 555-0105', '5550104 5550105'],
  ])
    expect(
      callLinks(phone).map(({ link }) => link),
      phone,
    ).toEqual(numbers.split(' ').map(number => `tel:${number}`));
});

test('each number is offered with its own label', () => {
  for (const texts of [
    ['TEL 03-1111-0006 内線12', 'FAX 03-1111-0007'],
    ['03-1111-0006(センター)', '090-1111-0007(携帯)'],
    ['202-555-0104 home', '202-555-0105 cell'],
  ])
    for (const gap of [' ', ' / '])
      expect(callLinks(texts.join(gap)).map(({ text }) => text)).toEqual(texts);
});

test('an address cannot add headers to the mail it opens', () => {
  expect(mailLink('a?bcc=b@example.org')).toBe(
    'mailto:a%3Fbcc%3Db@example.org',
  );
});
