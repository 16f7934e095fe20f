import { isSecretary } from '../../common/membership.js';
import { mayBeNamed } from '../../common/names.js';
import { phoneNumbersOf } from '../../common/phones.js';
import { Refusal } from '../../common/Refusal.js';
import { memberSchema } from '../../common/schemas/members.js';
import { lockClub } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import { listStoredMembers, upsertMembers } from '../queries/members.js';
import { setKindAssumed } from '../queries/memberships.js';
import { findOffice } from '../queries/seats.js';
import {
  endAccess,
  endSharedAccess,
  listPhoneUsers,
} from '../queries/sessions.js';
import { clubToday } from '../rules/clubTime.js';
import { contactsOf, exposedSecretariat } from '../rules/contacts.js';
import { settleEdit } from '../rules/edits.js';
import {
  changedMember,
  memberNumberKey,
  newMember,
  recordedFacts,
} from '../rules/members.js';
import { namesakesAmong } from '../rules/namesakes.js';
import { clubYear } from '../rules/years.js';
import { recordFieldValues } from './clubFields.js';
import { changeSeats, OFFICERS } from './seats.js';

/** The roster, held against other changes until the transaction ends. */
export async function lockRoster(db) {
  await lockClub(db);
  return listStoredMembers(db);
}

export function guardSecretariat(roster) {
  if (!roster.some(isSecretary)) {
    throw new Refusal('lastSecretariat');
  }
  if (exposedSecretariat(roster)) {
    throw Refusal.ofFields({ email: { code: 'members.secretariatEmail' } });
  }
}

const lostPhoneNumber = ({ before, after }) =>
  phoneNumbersOf(before.phone).some(
    ({ digits }) => !contactsOf(after).includes(digits),
  );

/** That is their e-mail address, or their phone number if they had no other. */
const lostMainAddress = ({ before, after }) =>
  before.email
    ? before.email !== after.email
    : lostPhoneNumber({ before, after });

/** Ends the access of members who were deactivated or lost their sign-in address. */
async function endOutdatedAccess(db, changes, now) {
  const idsWhere = test => changes.filter(test).map(({ after }) => after.id);

  const gone = idsWhere(({ after }) => !after.active);
  const readdressed = [
    ...idsWhere(lostMainAddress),
    ...(await listPhoneUsers(db, idsWhere(lostPhoneNumber))),
  ];
  await endAccess(db, gone, 'closed', now);
  await endAccess(db, readdressed, 'addressChanged', now);
}

/**
 * Writes members, each as `{before?, after}`, with their offices, their history
 * and what follows for their access. The caller holds the club's lock.
 */
export async function saveMembers(db, changes, now) {
  const members = changes.map(({ after }) => after);
  await upsertMembers(db, members, now);
  await writeHistory(
    db,
    changes.map(({ before, after }) => ({
      action: before ? 'member.change' : 'member.add',
      memberId: after.id,
      before: before && recordedFacts(before),
      after: recordedFacts(after),
    })),
  );
  await recordFieldValues(db, changes);
  const seats = members
    .filter(({ position }) => position !== undefined)
    .map(({ id, position }) => ({ memberId: id, role: position }));
  if (seats.length > 0) {
    await changeSeats(db, clubYear(db.club, now), [
      { committeeId: OFFICERS, seats, keepsOthers: true },
    ]);
  }
  await endOutdatedAccess(
    db,
    changes.filter(({ before }) => before),
    now,
  );
}

function requireNoNamesake(roster, member) {
  const members = mayBeNamed(roster, member.name);
  if (members.length === 0) return;
  const namesakes = namesakesAmong(members);
  throw new Refusal('alreadyListed', { members, namesakes });
}

function requireOwnNumber(roster, { id, memberNumber }) {
  const holder =
    memberNumber &&
    roster.find(
      other =>
        other.id !== id &&
        memberNumberKey(other.memberNumber ?? '') ===
          memberNumberKey(memberNumber),
    );
  if (!holder) return;
  throw Refusal.ofFields({
    memberNumber: { code: 'members.numberTaken', name: holder.name },
  });
}

export async function addMember(db, { refuseDoubles, ...facts }, now) {
  const member = newMember(facts, clubToday(db.club, now));
  const roster = await lockRoster(db);
  if (refuseDoubles) requireNoNamesake(roster, member);
  requireOwnNumber(roster, member);
  guardSecretariat([...roster, member]);
  await saveMembers(db, [{ after: member }], now);
  return member;
}

/** Saves the whole member that `revise` makes of the stored one. */
export async function reviseMember(db, id, revise, now) {
  const roster = await lockRoster(db);
  const before = roster.find(member => member.id === id);
  if (!before) throw new Refusal('notFound');

  const after = await revise(before);
  requireOwnNumber(roster, after);
  guardSecretariat(roster.map(member => (member === before ? after : member)));
  await saveMembers(db, [{ before, after }], now);
  // Whoever else holds that address must not become the secretariat with them.
  if (before.role === 'member' && after.role === 'secretariat')
    await endSharedAccess(db, id, now);
  return { before, after };
}

export async function changeMember(db, id, edit, now) {
  async function revise(before) {
    const position = await findOffice(db, id, clubYear(db.club, now));
    const changes = settleEdit(memberSchema, { ...before, position }, edit);
    return changedMember(before, changes, clubToday(db.club, now));
  }
  await reviseMember(db, id, revise, now);
  if (edit.kind) await setKindAssumed(db, id, false);
}
