import { withWas } from '../../common/edits.js';
import { limits } from '../../common/limits.js';
import {
  documentChangesSchema,
  documentPageSchema,
  documentSchema,
} from '../../common/schemas/documents.js';
import {
  addDocument,
  changeDocument,
  previewChange,
  readCategories,
  removeDocument,
  slicesOf,
} from '../actions/documents.js';
import { findDocument, listDocuments } from '../queries/documents.js';
import { whole } from '../queries/fragments.js';
import { streamed } from './responders.js';
import { theDocument, theMove, theUpload } from './subjects.js';

/** Answers with a file that a browser saves and never runs. */
const attachment =
  ({ fileName, mimeType, sizeBytes: size }, slices) =>
  res => {
    res.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
    return streamed({ fileName, type: mimeType, size }, () => slices)(res);
  };

export default [
  {
    route: 'GET /document-categories',
    access: 'club.use',
    handle: async ({ db, member, now }) =>
      whole(await readCategories(db, member, now)),
  },
  {
    route: 'GET /documents',
    access: 'club.use',
    query: documentPageSchema,
    handle: ({ db, member, query, now }) =>
      listDocuments(db, member, query, now),
  },
  {
    route: 'GET /documents/:id',
    access: 'club.use',
    handle: ({ db, member, params, now }) =>
      findDocument(db, member, params.id, now),
  },
  {
    route: 'GET /documents/:id/file',
    access: 'club.use',
    async handle({ db, member, params, now }) {
      const document = await findDocument(db, member, params.id, now);
      return attachment(document, slicesOf(db, document));
    },
  },
  {
    route: 'POST /documents',
    access: 'documents.manage',
    long: 'upload',
    on: theUpload,
    upload: { bytes: limits.uploadBytes },
    body: documentSchema,
    status: 201,
    handle: ({ db, member, body, file, now }) =>
      addDocument(db, member, body, file, now),
  },
  {
    route: 'PATCH /documents/:id',
    access: 'documents.manage',
    on: theMove,
    body: withWas(documentChangesSchema),
    handle: ({ db, member, params, body, now }) =>
      changeDocument(db, member, params.id, body, now),
  },
  {
    route: 'POST /documents/:id/preview',
    access: 'documents.manage',
    on: theMove,
    preview: true,
    body: withWas(documentChangesSchema),
    handle: ({ db, member, params, body, now }) =>
      previewChange(db, member, params.id, body, now),
  },
  {
    route: 'DELETE /documents/:id',
    access: 'documents.manage',
    on: theDocument,
    handle: ({ db, params }) => removeDocument(db, params.id),
  },
];
