import { pick } from '../../common/pick.js';
import { clubSettingsSchema, movesCredits } from '../../common/schemas/club.js';
import { lockClub, saveClubSettings } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import { settleEdit } from '../rules/edits.js';
import { recreditClub } from './credits.js';

export async function changeClubSettings(db, edit) {
  const before = await lockClub(db);
  const changes = settleEdit(clubSettingsSchema, before, edit);
  const after = await saveClubSettings(db, { ...before, ...changes });
  if (movesCredits(before, after)) await recreditClub(db);
  await writeHistory(db, [
    {
      action: 'club.change',
      before,
      after: pick(after, Object.keys(clubSettingsSchema.fields)),
    },
  ]);
  return after;
}
