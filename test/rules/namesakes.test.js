import { expect, test } from '@playwright/test';
import { wordsFor } from '../../common/words.js';
import { accountChoices } from '../../server/views/signIn.js';

const twins = ['a', 'b'].map((id, i) => ({
  id,
  name: 'Ben Oake',
  joinedOn: '2015-07-01',
  email: `${id}@example.org`,
  phone: `090-${i}`,
}));

test('the sign-in page tells namesakes apart, by no contact', () => {
  const accounts = twins.with(1, { ...twins[1], joinedOn: '2015-09-01' });
  expect(accountChoices(wordsFor('ja'), accounts)).toMatchObject([
    { name: 'Ben Oake（2015年7月1日入会）' },
    { name: 'Ben Oake（2015年9月1日入会）' },
  ]);
});
