import { withWas } from '../../common/edits.js';
import { clubSettingsSchema } from '../../common/schemas/club.js';
import { changeClubSettings } from '../actions/clubSettings.js';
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
];
