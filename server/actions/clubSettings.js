import { movesCredits } from '../../common/schemas/club.js';
import { lockClub, saveClubSettings } from '../queries/clubs.js';
import { recreditClub } from './credits.js';

export async function changeClubSettings(db, changes) {
  const before = await lockClub(db);
  const after = await saveClubSettings(db, { ...before, ...changes });
  if (movesCredits(before, after)) await recreditClub(db);
  return after;
}
