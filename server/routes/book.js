import { readFile } from 'node:fs/promises';
import { bookImportSchema } from '../../common/schemas/book.js';
import { importBook } from '../actions/bookImport.js';
import { BOOK_BYTES, tooLarge } from '../rules/book/limits.js';

export default [
  {
    route: 'POST /attendance/import',
    access: 'attendance.record',
    upload: { bytes: BOOK_BYTES },
    body: bookImportSchema,
    // It opens its own, once the file is read.
    transaction: false,
    long: 'import',
    tooLarge,
    handle: async call => importBook(call, await readFile(call.file.path)),
  },
];
