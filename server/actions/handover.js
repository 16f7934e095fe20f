import { isSecretary } from '../../common/membership.js';
import { mayBeNamed } from '../../common/names.js';
import { Refusal } from '../../common/Refusal.js';
import { writeHistory } from '../queries/history.js';
import { endAccess } from '../queries/sessions.js';
import { clubToday } from '../rules/clubTime.js';
import { changedMember, newMember } from '../rules/members.js';
import { lockRoster, saveMembers } from './members.js';

const problem = (field, name) =>
  Refusal.ofFields({ [field]: { code: `handover.${name}` } });

function personIn(roster, id) {
  const person = roster.find(member => member.id === id);
  if (!person) throw new Refusal('notFound');
  return person;
}

function partiesIn(roster, id, { successorId, ownEmail }) {
  const predecessor = personIn(roster, id);
  const successor = successorId ? personIn(roster, successorId) : undefined;
  if (!isSecretary(predecessor)) throw new Refusal('nothingToHandOver');
  if (successor === predecessor || successor?.active === false)
    throw problem('successorId', 'notASuccessor');
  if (
    ownEmail &&
    roster.some(one => isSecretary(one) && one.email === ownEmail)
  )
    throw problem('ownEmail', 'notOwnAddress');
  return { predecessor, successor };
}

/**
 * Passes a secretary's address and role to a successor, and says what became of
 * each. They stay two people, so what each one did keeps their own name.
 */
export async function handOver(db, id, terms, now) {
  const { name, kana, kind, stays, ownEmail = null } = terms;
  const today = clubToday(db.club, now);
  const roster = await lockRoster(db);
  const { predecessor, successor } = partiesIn(roster, id, terms);

  const post = { role: 'secretariat', email: predecessor.email };
  const incoming = successor
    ? changedMember(successor, post, today)
    : newMember({ name, kana, kind, ...post }, today);
  const outgoing = changedMember(
    predecessor,
    { role: 'member', email: ownEmail, active: stays },
    today,
  );
  await writeHistory(db, [
    {
      action: 'secretariat.handOver',
      memberId: id,
      about: { otherMemberId: incoming.id },
    },
    {
      action: 'secretariat.takeOver',
      memberId: incoming.id,
      about: { otherMemberId: id },
    },
  ]);
  await saveMembers(
    db,
    [
      { before: predecessor, after: outgoing },
      { before: successor, after: incoming },
    ],
    now,
  );
  // No way in that the successor had as a member may open the secretariat.
  await endAccess(db, [incoming.id], 'roleChanged', now);

  return {
    predecessor: { id, name: outgoing.name, email: ownEmail, active: stays },
    successor: {
      id: incoming.id,
      name: incoming.name,
      email: incoming.email,
      formerEmail: successor?.email ?? null,
      hasNamesake: !successor && mayBeNamed(roster, incoming.name).length > 0,
    },
  };
}
