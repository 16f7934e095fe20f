import { readBook } from '../rules/book/reading.js';
import { encodingSample } from '../rules/tables/names.js';
import { readSpreadsheet } from './spreadsheet.js';

export async function readBookFile(bytes, options) {
  const { sheets, encoding } = await readSpreadsheet(bytes, options.encoding);
  const book = readBook(sheets, options);
  const names = book.tables.flatMap(({ rows }) => rows.map(({ name }) => name));
  return {
    ...book,
    ...(encoding && { encoding, encodingSample: encodingSample(names) }),
  };
}
