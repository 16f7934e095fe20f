import { choice, rule, writtenTexts } from './fields.js';
import { dateOrders, importSchema } from './spreadsheets.js';
import { yearSchema } from './year.js';

/** What a mark in an attendance book can mean. `none` gives no record. */
export const bookMeanings = ['present', 'absent', 'excused', 'madeUp', 'none'];

/** `marks` are by each mark as written, with "" for a blank. Every sheet is read. */
export const bookImportSchema = importSchema.omit(['sheet']).shape({
  year: yearSchema.fields.year,
  dateOrder: choice(dateOrders),
  marks: writtenTexts().test(
    rule({ code: 'fields.choice', choices: bookMeanings.join(', ') }, marks =>
      Object.values(marks).every(meaning => bookMeanings.includes(meaning)),
    ),
  ),
});
