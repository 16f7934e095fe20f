import {
  choice,
  longText,
  record,
  rule,
  text,
  writtenFlag,
  writtenTexts,
} from './fields.js';
import { yearSchema } from './year.js';

export const spreadsheetFormats = ['xlsx', 'csv'];

export const exportSchema = record({
  format: choice(spreadsheetFormats).default('xlsx'),
});

/** What a column of a roster file can become. */
export const rosterFields = [
  'name',
  'familyName',
  'givenName',
  'middleName',
  'suffix',
  'kana',
  'familyKana',
  'givenKana',
  'position',
  'committees',
  'seatRole',
  'email',
  'phone',
  'joinedOn',
  'status',
  'leftOn',
  'exempt',
  'memberNumber',
  'perfectSince',
  'periods',
  'leaves',
  'clubField',
  'ignored',
];

export const encodings = [
  'UTF-8',
  'Shift_JIS',
  'EUC-JP',
  'UTF-16LE',
  'windows-1252',
  'macintosh',
];

export const dateOrders = ['mdy', 'dmy', 'ymd'];

/** The text fields of any import's multipart request. `answers` are by each doubt's key. */
export const importSchema = record({
  commit: writtenFlag().default(false),
  encoding: text(40),
  sheet: text(),
  digest: text(),
  answers: writtenTexts().default(() => ({})),
});

/** `columns` is like "ignored,name,email". */
export const rosterImportSchema = importSchema.shape({
  columns: longText().test(
    rule({ code: 'fields.choice', choices: rosterFields.join(', ') }, value =>
      value.split(',').every(field => rosterFields.includes(field)),
    ),
  ),
  dateOrder: choice(dateOrders),
  keepColumns: writtenFlag(),
  ...yearSchema.fields,
});
