import { rosterFields } from '../../../common/schemas/spreadsheets.js';
import { isPlaceholder, oneLine } from '../tables/cells.js';
import { joinName, withoutHonorific } from '../tables/names.js';
import { columnsFor, isName } from './columns.js';

const AS_WRITTEN = [
  'position',
  'seatRole',
  'memberNumber',
  'joinedOn',
  'leftOn',
  'perfectSince',
  'periods',
  'leaves',
];

/** Gives the text of a row's fields. What is blank is left out. */
export function textReader(columns) {
  const sources = rosterFields
    .filter(field => !['ignored', 'clubField'].includes(field))
    .map(field => [field, columnsFor(columns, field)]);

  return cells => {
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
        withoutHonorific(one('name')) ||
        joinName({
          family: one('familyName'),
          given: one('givenName'),
          middle: one('middleName'),
          suffix: one('suffix'),
        }),
      kana:
        one('kana') ||
        joinName({ family: one('familyKana'), given: one('givenKana') }),
      phone: all.phone[0],
      email: all.email[0],
      committees: all.committees.join('\n'),
      ...Object.fromEntries(AS_WRITTEN.map(field => [field, one(field)])),
    };
    return Object.fromEntries(
      Object.entries(texts).filter(([, value]) => value),
    );
  };
}
