import { expect, test } from '@playwright/test';
import { callLink, mailLink } from '../../common/contactLinks.js';

for (const [phone, link] of [
  ['+81 90-0000-0001', 'tel:+819000000001'],
  ['０９０ー００００ー０００２', 'tel:09000000002'],
  ['(03) 0000-0003 内線12', 'tel:0300000003'],
  ['Home: 03.0000.0004 / 090-0000-0005', 'tel:0300000004'],
]) {
  test(`${phone} is dialled as ${link}`, () => {
    expect(callLink(phone)).toBe(link);
  });
}

test('an address cannot add headers to the mail it opens', () => {
  expect(mailLink('a?bcc=b@example.org')).toBe(
    'mailto:a%3Fbcc%3Db@example.org',
  );
});
