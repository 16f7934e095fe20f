import { pick } from '../../common/pick.js';
import { Refusal } from '../../common/Refusal.js';
import { mergedDetails } from '../../common/schemas/removal.js';
import { writeHistory } from '../queries/history.js';
import { countHoldings } from '../queries/holdings.js';
import {
  deleteRows,
  eraseRows,
  lockPeople,
  mergeRows,
} from '../queries/personalData/index.js';
import { endAccess, endSessions } from '../queries/sessions.js';
import { clubToday } from '../rules/clubTime.js';
import { mergedMember } from '../rules/merging.js';
import { recreditMembers } from './credits.js';
import { guardSecretariat, lockRoster, saveMembers } from './members.js';

// The three ways off the roster for good: merging, deleting and erasing.

/**
 * Gives `work` these people and the rest of the roster. Their rows are in nearly every
 * table, so no order of locks suits all other writers, and this is the one to give way.
 */
const withPeople = (db, ids, work) =>
  db.givingWay(async () => {
    const roster = await lockRoster(db);
    const people = ids.map(id => roster.find(person => person.id === id));
    if (!people.every(Boolean)) throw new Refusal('notFound');
    await lockPeople(db, ids);
    return work(
      people,
      roster.filter(person => !people.includes(person)),
    );
  });

export const mergeMembers = (db, actor, { id, duplicateId }, now) =>
  withPeople(db, [id, duplicateId], async ([before, duplicate], others) => {
    if (id === duplicateId)
      throw Refusal.ofFields({ duplicateId: { code: 'merging.samePerson' } });
    if (duplicateId === actor.id) throw new Refusal('mergingSelf');
    const after = mergedMember(before, duplicate, clubToday(db.club, now));
    guardSecretariat([...others, after]);

    await writeHistory(db, [
      {
        action: 'member.merge',
        memberId: id,
        before: pick(duplicate, mergedDetails),
      },
    ]);
    await saveMembers(db, [{ before, after }], now);
    // First, or they would go with the duplicate's row and leave no reason.
    await endSessions(db, [duplicateId], 'merged', now);
    await mergeRows(db, after, duplicate);
    await endAccess(db, [duplicateId], 'merged', now);
    await recreditMembers(db, [id]);
    return { before, duplicate, after };
  });

export const deleteMember = (db, actor, id, now) =>
  withPeople(db, [id], async ([person], others) => {
    if (id === actor.id) throw new Refusal('deletingSelf');
    guardSecretariat(others);
    const record = pick(await countHoldings(db, id), [
      'presences',
      'replies',
      'makeups',
    ]);
    if (Object.values(record).some(Boolean))
      throw new Refusal('memberHasRecord', record);

    await endSessions(db, [id], 'closed', now);
    await deleteRows(db, person);
    await writeHistory(db, [
      { action: 'member.delete', memberId: id, before: pick(person, ['name']) },
    ]);
  });

export const eraseMember = (db, id) =>
  withPeople(db, [id], async ([person], others) => {
    if (person.active) throw new Refusal('memberIsActive');
    await eraseRows(db, person);
    await writeHistory(db, [{ action: 'member.erase', memberId: id }]);
    return { person, others };
  });
