import { phoneDigits } from '../../common/folding.js';
import { Refusal } from '../../common/Refusal.js';
import { memberSchema } from '../../common/schemas/members.js';
import { lockClub } from '../queries/clubs.js';
import { listStoredMembers, upsertMembers } from '../queries/members.js';
import {
  endAccess,
  endSharedAccess,
  listPhoneUsers,
} from '../queries/sessions.js';
import { clubToday } from '../rules/clubTime.js';
import { exposedSecretariat } from '../rules/contacts.js';
import { settleEdit } from '../rules/edits.js';
import { newMember } from '../rules/members.js';

/** The roster, held against other changes until the transaction ends. */
async function lockRoster(db) {
  await lockClub(db);
  return listStoredMembers(db);
}

function guardSecretariat(roster) {
  if (!roster.some(({ active, role }) => active && role === 'secretariat')) {
    throw new Refusal('lastSecretariat');
  }
  if (exposedSecretariat(roster)) {
    throw Refusal.ofFields({ email: { code: 'members.secretariatEmail' } });
  }
}

const hasNewPhone = ({ before, after }) =>
  phoneDigits(before.phone ?? '') !== phoneDigits(after.phone ?? '');

/** That is their e-mail address, or their phone number if they had no other. */
const lostMainAddress = ({ before, after }) =>
  before.email
    ? before.email !== after.email
    : before.phone && hasNewPhone({ before, after });

/** Ends the access of members who were deactivated or lost their sign-in address. */
export async function endOutdatedAccess(db, changes) {
  const idsWhere = test => changes.filter(test).map(({ after }) => after.id);

  await endAccess(db, [
    ...idsWhere(({ after }) => !after.active),
    ...idsWhere(lostMainAddress),
    ...(await listPhoneUsers(db, idsWhere(hasNewPhone))),
  ]);
}

export async function addMember(db, facts, now) {
  const member = newMember(facts, clubToday(db.club, now));
  guardSecretariat([...(await lockRoster(db)), member]);
  await upsertMembers(db, [member]);
  return member;
}

export async function changeMember(db, id, edit) {
  const roster = await lockRoster(db);
  const before = roster.find(member => member.id === id);
  if (!before) throw new Refusal('notFound');

  const after = { ...before, ...settleEdit(memberSchema, before, edit) };
  guardSecretariat(roster.map(member => (member === before ? after : member)));
  await upsertMembers(db, [after]);
  await endOutdatedAccess(db, [{ before, after }]);
  // Whoever else holds that address must not become the secretariat with them.
  if (before.role === 'member' && after.role === 'secretariat')
    await endSharedAccess(db, id);
}
