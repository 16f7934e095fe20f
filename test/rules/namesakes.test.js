import { expect, test } from '@playwright/test';
import { namesakesAmong } from '../../server/rules/namesakes.js';
import { accountChoices } from '../../server/views/signIn.js';

const twins = ['a', 'b'].map((id, i) => ({
  id,
  name: 'Ben Oake',
  joinedOn: '2015-07-01',
  email: `${id}@example.org`,
  phone: `090-${i}`,
}));

test('a hidden contact never tells namesakes apart', () => {
  const valuesWith = hiding =>
    namesakesAmong(twins.map(twin => ({ ...twin, ...hiding }))).map(
      ({ value }) => value,
    );
  expect(valuesWith({})).toEqual(['a@example.org', 'b@example.org']);
  expect(valuesWith({ hideEmail: true })).toEqual(['090-0', '090-1']);
  expect(valuesWith({ hideEmail: true, hidePhone: true })).toEqual(['1', '2']);
});

test('nor does any contact on the sign-in page', () => {
  const accounts = twins.with(1, { ...twins[1], joinedOn: '2015-09-01' });
  expect(accountChoices({ language: 'ja' }, accounts)).toMatchObject([
    { name: 'Ben Oake（2015年7月1日入会）' },
    { name: 'Ben Oake（2015年9月1日入会）' },
  ]);
});
