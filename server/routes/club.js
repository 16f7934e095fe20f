import { withWas } from '../../common/edits.js';
import { clubSettingsSchema } from '../../common/schemas/club.js';
import { changeClubSettings } from '../actions/clubSettings.js';

export default [
  {
    route: 'GET /club',
    access: 'member',
    handle: ({ db }) => db.club,
  },
  {
    route: 'PATCH /club',
    access: 'secretariat',
    body: withWas(clubSettingsSchema.partial()),
    handle: ({ db, body }) => changeClubSettings(db, body),
  },
];
