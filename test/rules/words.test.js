import { expect, test } from '@playwright/test';
import { dateStyleOf } from '../../common/dateStyles.js';
import { nameSearcher } from '../../common/names.js';
import { messages } from '../../common/messages/index.js';
import { fiscalYearOf } from '../../common/time.js';
import { wordsFor } from '../../common/words.js';

const keysOf = (tree, prefix = '') =>
  Object.entries(tree)
    .flatMap(([key, value]) =>
      typeof value === 'object'
        ? keysOf(value, `${prefix}${key}.`)
        : prefix + key,
    )
    .sort();

test('English and Japanese have the same keys', () => {
  expect(keysOf(messages.ja)).toEqual(keysOf(messages.en));
});

test('times read as the club’s wall clock', () => {
  const time = '2027-01-12T07:30:00+09:00';
  expect(wordsFor('en').format.dayTime(time)).toBe('Tue 12 Jan, 07:30');
  expect(wordsFor('ja').format.dayTime(time)).toBe('1月12日(火) 07:30');
});

test('only English on a US device has other dates, by its clock setting', () => {
  const spanOn = (regionCode, uses24hourClock, language = 'en') =>
    wordsFor(language, dateStyleOf({ regionCode, uses24hourClock }))
      .format.span('2027-01-12T00:05:00+09:00', '2027-01-12T12:00:00+09:00')
      .replace(/\s/g, ' ');

  expect(spanOn('US', false)).toBe('Tue, Jan 12, 12:05 AM–12:00 PM');
  expect(spanOn('US', true)).toBe('Tue, Jan 12, 00:05–12:00');
  expect(spanOn('US', false, 'ja')).toBe('1月12日(火) 00:05〜12:00');
  for (const region of ['GB', 'JP', null])
    expect(spanOn(region, false)).toBe('Tue 12 Jan, 00:05–12:00');
});

test('a member’s text is never treated as a placeholder', () => {
  const words = wordsFor('en').t('signIn.smsText', {
    code: '%{club} $&',
    club: 'A',
    minutes: 1,
  });
  expect(words).toContain('%{club} $& is your');
});

test('a fiscal year holds both of its ends', () => {
  expect(fiscalYearOf('2027-06-30', 7)).toEqual({
    from: '2026-07-01',
    to: '2027-06-30',
  });
  expect(fiscalYearOf('2027-07-01', 7)).toEqual({
    from: '2027-07-01',
    to: '2028-06-30',
  });
  expect(fiscalYearOf('2028-02-29', 3)).toEqual({
    from: '2027-03-01',
    to: '2028-02-29',
  });
});

for (const [typed, name] of [
  ["O'Dal", 'O’Dallow'],
  ['O’Dal', "O'Dallow"],
  ['rene', 'René'],
  ['かくう', 'カクウ タロウ'],
  ['カクウ', 'かくう たろう'],
  ['ｶｸｳ', 'かくう たろう'],
  ['架空太郎', '架空 太郎'],
]) {
  test(`searching ${typed} finds ${name}`, () => {
    expect(nameSearcher([{ name }])(typed)).toEqual([{ name }]);
  });
}
