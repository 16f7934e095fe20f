import { foldTyped } from '../../../common/folding.js';
import { fieldOf } from '../roster/headings.js';
import { meaningsOf } from '../roster/vocabulary.js';

const NAME_FIELDS = ['name', 'familyName', 'givenName', 'middleName'];

// The words that head a book's totals, remarks and other lines that are nobody.
const WORDS = `sub grand total sum count number no of average percent percentage rate perfect
  attendance attended attending present absent absence excused exempt made make up member
  visitor guest note remark comment speaker programme program topic venue place meeting
  weekday week day date monthly month yearly year ytd s
  合計 小計 総計 累計 計 平均 率 数 者 人 名 回 第 皆 当日 修正 出席 欠席 出欠 公欠 免除 補填 対象
  メークアップ メイクアップ メーキャップ 会員 ビジター ゲスト 来訪 来客 備考 摘要 メモ 卓話
  プログラム 行事 内容 会場 例会 通算 開催 曜 日付 年間 年 月 日`;

const WORD = new RegExp(
  WORDS.split(/\s+/)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

export const hasLetters = cell => /\p{L}/u.test(cell);

/** "Member 12" is someone, and "12月計" is not. */
export const isLabel = cell =>
  hasLetters(cell) &&
  !/\d$/.test(cell) &&
  !hasLetters(foldTyped(cell).replace(WORD, ''));

/** The part of a name that this cell heads, if it does. */
export function nameFieldOf(cell) {
  if (!hasLetters(cell) || /\d/.test(cell)) return undefined;
  // A corner cell may head both ways, as "氏名＼例会日" does.
  const fields = [cell, ...cell.split(/[\\/]/, 2)].map(part =>
    fieldOf(meaningsOf(part), [part]),
  );
  return fields.find(field => NAME_FIELDS.includes(field));
}

export const headsMemberNumbers = cell =>
  fieldOf(meaningsOf(cell)) === 'memberNumber';

/** Days of joining and of birth are a roster's dates, and no meetings. */
export const headsOtherDates = cell => {
  const meanings = meaningsOf(cell);
  return (
    !meanings.includes('unknown') &&
    (meanings.includes('join') || /birth|生年|誕生|退会/i.test(cell))
  );
};

export const isWeekday = cell =>
  /^\(?([日月火水木金土](曜日?)?|(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?)\)?$/i.test(
    cell,
  );
