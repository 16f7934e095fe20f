import { expect, test } from '@playwright/test';
import {
  isSameName,
  nameFinder,
  nameKeyer,
  nameSearcher,
  sortKeyOf,
} from '../../common/names.js';

const pairsOf = text =>
  text
    .trim()
    .split(/\s*[;\n]\s*/)
    .map(pair => pair.split(' = '));
const named = (...names) => names.map(name => ({ name }));
const finds = (typed, name) => nameSearcher(named(name))(typed).length > 0;

const SAME = pairsOf(`
  高橋 一郎 = 髙橋 一郎; 斉藤 実 = 齋藤 實; 斎藤実 = 齊藤\u3000実; 渡辺 恵 = 渡邊 惠; 渡邉恵 = 渡邊 恵
  山崎 = 山﨑; 吉田 = 𠮷田; 広瀬 = 廣瀨; 浜田 = 濵田; 中島 = 中嶋; 竹ケ原 = 竹ヶ原; 大塚 = 大\ufa10
  辻 葛子 = 辻\u{e0100} 葛\u{e0101}子; 神田 = 神\ufe00田; 山田太郎 = 太郎 山田; 林茂 = 茂 林
  ｶｸｳ ﾀﾛｳ = かくう たろう; ジョン・スミス = スミス ジョン
  Soren Lund = Søren Lund; Lukasz Strauss = ŁUKASZ Strauß; Rene O'Dal = René O’Dal
  Verrow, Ada Jane = Ada Jane Verrow; Verrow, Ben Jr. = Ben Verrow Jr; Mary Ann Oake = Mary-Ann Oake`);

test('a name is the same, and is found, in any order, spacing or form', () => {
  for (const [one, other] of SAME) {
    expect(isSameName(one, other), one).toBe(true);
    expect(nameFinder(named(one))(other).same, one).toEqual(named(one));
    expect([finds(one, other), finds(other, one)], one).toEqual([true, true]);
  }
});

test('names that only look or sound alike are different people’s', () => {
  for (const [one, other] of pairsOf(`
    田中 = 中田; 田中 一郎 = 中田 一郎; 久保田 = 田久保; 佐藤 弘 = 佐藤 広; 坂本 = 阪本
    かとう = がとう; Amy = Mya; Ada Jane Verrow = Ada Mary Verrow; Ada J. Verrow = Ada M. Verrow
    Ada Verrow = Ada; Ada Verrow = Adam Verrow; Member 1 = Member 12; - = .`))
    expect(nameFinder(named(one))(other), one).toEqual({ same: [], alike: [] });
});

test('a middle name or an initial makes a name alike, and a search finds it', () => {
  for (const pair of pairsOf(`
    Ada Verrow = Ada Jane Verrow; Verrow, Ada J. = Ada Jane Verrow
    Ada J. Verrow = Ada Verrow; A. Verrow = Ada Jane Verrow`))
    for (const [one, other] of [pair, pair.toReversed()]) {
      expect(nameFinder(named(one))(other)).toEqual({
        same: [],
        alike: named(one),
      });
      expect(finds(other, one), other).toBe(true);
    }
});

test('a search takes part of a name or its kana, and no letters from across two', () => {
  const people = [
    { name: '髙橋 健太', kana: 'タカハシ ケンタ' },
    { name: 'Ada Jane Verrow', kana: null },
  ];
  const search = nameSearcher(people);
  for (const typed of ['高橋', '橋', 'たかは', 'けん たか'])
    expect(search(typed), typed).toEqual([people[0]]);
  expect(search('ver ad')).toEqual([people[1]]);
  expect(search(' ')).toEqual(people);
  for (const typed of ['たた', '太た', 'wa', 'Ben Verrow'])
    expect(search(typed), typed).toEqual([]);
});

test('ten thousand names that share their other words each find only themselves', () => {
  const people = Array.from({ length: 10_000 }, (_, i) => ({
    name: `Ada Verrow ${i}`,
  }));
  const find = nameFinder(people);
  const keyOf = nameKeyer();
  const found = people.flatMap(({ name }) => Object.values(find(name)).flat());
  expect(found.length).toBe(10_000);
  expect(new Set(people.map(({ name }) => keyOf(name))).size).toBe(10_000);
});

test('names sort in 五十音 order, surname first', () => {
  const ordered = `Øberg,Olsen,おの よしこ,オノダ アキラ,かーたー,かいふ,こと,ごと,ことう,ごとう,こんどう,はっとり,はつね,ばば,はま`;
  const keys = ordered.split(',').map(kana => sortKeyOf({ kana }));
  expect(keys.toSorted()).toEqual(keys);
});
