import { expect, test } from '@playwright/test';
import { sameVisits } from '../../server/rules/visits.js';

const CLUBS = [
  [
    'Hillside RC',
    'hillsiderc',
    'Ｈｉｌｌｓｉｄｅ　Ｒ．Ｃ．',
    'Hill-side Rotary',
    'Hillside Rotary Club',
    'The Rotary Club of Hillside',
    'RC Hillside',
  ],
  ['Hillside LC', 'Hillside Lions Club', 'Lions Club of Hillside'],
  [
    '横浜東RC',
    '横浜東 ＲＣ',
    '横浜・東ロータリークラブ',
    '横浜東ﾛｰﾀﾘｰｸﾗﾌﾞ',
    '横浜東ろーたりーくらぶ',
    '横浜東ロ－タリ－倶楽部',
    '横浜東（R.C）',
  ],
  ['横浜東RAC', '横浜東ローターアクトクラブ'],
  ['横浜西', '横浜西クラブ', '横浜西LC', '横浜西ライオンズクラブ'],
  ['茅ヶ崎RC', '茅ケ崎RC'],
  ['St. Marc', 'St Marc RC', 'Rotary Club de St-Marc'],
  ['Thetford & Denver RC', 'Rotary Club Thetford and Denver'],
  ['Zürich 1', 'zurich1'],
  ['Zürich 2'],
  ['Rotary Club'],
  ['?', ' ？'],
  ['🌸'],
].map(names => names.map(visitedClub => ({ visitedClub })));

test('each way of writing a club matches its others, and no other club', () => {
  for (const spellings of CLUBS) {
    for (const one of spellings)
      expect
        .soft(sameVisits(one, CLUBS.flat()), one.visitedClub)
        .toEqual(spellings);
  }
});
