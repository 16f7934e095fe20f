import { foldTyped } from '../../common/folding.js';
import { nameFinder } from '../../common/names.js';
import { isSecretary } from '../../common/membership.js';
import { Refusal } from '../../common/Refusal.js';
import { email, record, REQUIRED, text } from '../../common/schemas/fields.js';
import { clubCode } from '../../common/schemas/signIn.js';
import { changeMember } from '../actions/members.js';
import { listStoredMembers } from '../queries/members.js';
import { findClubByCode } from '../queries/unscoped/clubs.js';
import { runCommand } from './command.js';

const USAGE = `npm run club:recover -- --code C
  lists the club's secretariat.
npm run club:recover -- --code C --member "name or e-mail address" [--email NEW]
  makes that member secretariat, with a new address if one is given.`;

const schema = record({
  code: clubCode().required(REQUIRED),
  member: text(),
  email: email(),
});

const listOf = members =>
  members
    .map(member => `  ${member.name} <${member.email ?? 'no address'}>`)
    .join('\n');

function onlyMatch(members, typed) {
  const { same, alike } = nameFinder(members)(typed);
  const matches = members.filter(
    member => member.email === foldTyped(typed) || same.includes(member),
  );
  if (matches.length === 0 && alike.length > 0)
    throw new Error(
      `Nobody has just that name. Did you mean:\n${listOf(alike)}`,
    );
  if (matches.length === 0)
    throw new Error(`No active member has the name or address "${typed}".`);
  if (matches.length > 1)
    throw new Error(`More than one member matches:\n${listOf(matches)}`);
  return matches[0];
}

await runCommand(USAGE, schema, async (database, options) => {
  const club = await findClubByCode(database, options.code);
  if (!club || club.isDemo) throw new Refusal('clubNotFound');
  const now = new Date();
  const db = database.forClub(club).actingAs(null, now);
  const members = (await listStoredMembers(db)).filter(({ active }) => active);

  if (!options.member) {
    if (options.email)
      throw new Error('Say whose address it is, with --member.');
    const secretariat = members.filter(isSecretary);
    return `The secretariat of ${club.name}:\n${listOf(secretariat)}`;
  }

  const member = onlyMatch(members, options.member);
  const address = options.email ?? member.email;
  await changeMember(
    db,
    member.id,
    { role: 'secretariat', email: address },
    now,
  );
  return `${member.name} is secretariat of ${club.name}, and signs in with the club code ${club.code} and ${address}.`;
});
