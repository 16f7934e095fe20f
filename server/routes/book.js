import { bookImportSchema } from '../../common/schemas/book.js';
import { importBook } from '../actions/bookImport.js';
import { BOOK_BYTES } from '../rules/book/limits.js';

export default [
  {
    route: 'POST /attendance/import',
    access: 'attendance.record',
    upload: { bytes: BOOK_BYTES },
    body: bookImportSchema,
    // It opens its own, so that no connection waits while the file is read.
    transaction: false,
    handle: ({ db, file, body, now }) => importBook(db, file.buffer, body, now),
  },
];
