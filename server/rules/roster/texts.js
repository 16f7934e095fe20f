import { rosterFields } from '../../../common/schemas/spreadsheets.js';
import {
  firstAddress,
  firstNumber,
  isDitto,
  isPlaceholder,
  oneLine,
} from '../tables/cells.js';
import { joinName } from '../tables/names.js';
import { columnsFor, isName } from './columns.js';

/** Gives each row in turn the text of its fields. What is blank is left out. */
export function textReader(columns) {
  const sources = rosterFields
    .filter(field => field !== 'ignored')
    .map(field => [field, columnsFor(columns, field)]);
  let above = [];

  return row => {
    const cells = row.map((cell, i) => (isDitto(cell) ? above[i] : cell));
    above = cells;
    const all = Object.fromEntries(
      sources.map(([field, own]) => [
        field,
        own
          .map(({ index }) => cells[index])
          .filter(cell => cell && (isName({ field }) || !isPlaceholder(cell))),
      ]),
    );
    const one = field => oneLine(all[field][0] ?? '');
    const texts = {
      name:
        one('name') ||
        joinName({
          family: one('familyName'),
          given: one('givenName'),
          middle: one('middleName'),
          suffix: one('suffix'),
        }),
      kana:
        one('kana') ||
        joinName({ family: one('familyKana'), given: one('givenKana') }),
      position: one('position'),
      phone: firstNumber(all.phone[0] ?? ''),
      email: firstAddress(all.email[0] ?? ''),
      joinedOn: one('joinedOn'),
      committees: all.committees.join('\n'),
    };
    return Object.fromEntries(
      Object.entries(texts).filter(([, value]) => value),
    );
  };
}
