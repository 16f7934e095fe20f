import { expect, test } from '@playwright/test';
import { breakable } from '../../utils/clubName.js';

test('a club’s name breaks only where a katakana word begins', () => {
  for (const parts of [
    ['青葉中央', 'ロータリークラブ'],
    ['緑ヶ丘さくら', 'ライオンズクラブ'],
    ['Minato Service Club'],
  ])
    expect(breakable(parts.join('')).split('\u200b')).toEqual(parts);
});
