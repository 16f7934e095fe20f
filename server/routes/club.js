import { withWas } from '../../common/edits.js';
import { clubSettingsSchema } from '../../common/schemas/club.js';
import { clubFieldSchema } from '../../common/schemas/clubFields.js';
import { addField, removeField, renameField } from '../actions/clubFields.js';
import { changeClubSettings } from '../actions/clubSettings.js';
import { listFilledFields } from '../queries/clubFields.js';
import { whole } from '../queries/fragments.js';
import { findReplyTo } from '../queries/office.js';

export default [
  {
    route: 'GET /club',
    access: 'club.use',
    handle: async ({ db }) => ({ ...db.club, replyTo: await findReplyTo(db) }),
  },
  {
    route: 'PATCH /club',
    access: 'club.manage',
    body: withWas(clubSettingsSchema.partial()),
    handle: ({ db, body }) => changeClubSettings(db, body),
  },
  {
    route: 'GET /club/fields',
    access: 'members.manage',
    handle: async ({ db }) => whole(await listFilledFields(db)),
  },
  {
    route: 'POST /club/fields',
    access: 'members.manage',
    body: clubFieldSchema,
    status: 201,
    handle: ({ db, body }) => addField(db, body),
  },
  {
    route: 'PATCH /club/fields/:id',
    access: 'members.manage',
    body: withWas(clubFieldSchema.partial()),
    handle: ({ db, params, body }) => renameField(db, params.id, body),
  },
  {
    route: 'DELETE /club/fields/:id',
    access: 'members.manage',
    handle: ({ db, params }) => removeField(db, params.id),
  },
];
