import { tellApart } from '../../common/namesakes.js';
import { wordsFor } from '../../common/words.js';
import { listMembers } from '../queries/members.js';
import { namesakesAmong } from '../rules/namesakes.js';
import { clubYear } from '../rules/years.js';

export const readNamesakes = async (db, member, now) =>
  namesakesAmong(await listMembers(db, member, clubYear(db.club, now)));

/** Gives the function that tells a list's namesakes apart, for this member's files. */
export async function toldApart(db, member, now) {
  const namesakes = await readNamesakes(db, member, now);
  return people =>
    tellApart(wordsFor(member.language, member.dateStyle), namesakes, people);
}
