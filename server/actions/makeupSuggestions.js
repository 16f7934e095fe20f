import { foldName } from '../../common/nameFolding.js';
import { findRecentMakingUp } from '../queries/makeupSuggestions.js';
import { groupBy } from '../rules/groups.js';

/** Whose the next paper card is likely to be, and the `clubs` that it is likely to name. */
export async function suggestMakeups(db, now) {
  const { absentIds, visits } = await findRecentMakingUp(db, now);
  const byClub = groupBy(visits, ({ visitedClub }) => foldName(visitedClub));
  const clubs = [...byClub.values()].map(toOne => ({
    name: toOne[0].visitedClub,
    visitorIds: [...new Set(toOne.map(({ memberId }) => memberId))],
  }));
  return { absentIds, clubs };
}
