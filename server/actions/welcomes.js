import { Refusal } from '../../common/Refusal.js';
import { dueWelcome, takesMail } from '../../common/welcome.js';
import { lockClub } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import { listWelcomes, queueWelcomes } from '../queries/welcomes.js';

async function lockWelcomes(db) {
  await lockClub(db);
  return listWelcomes(db);
}

/** Returns how many it goes to. */
export async function welcomeGroup(db, group, now) {
  const due = dueWelcome(await lockWelcomes(db), group);
  if (due.length === 0) return 0;
  await writeHistory(db, [
    { action: 'welcome.sendToMany', about: { count: due.length } },
  ]);
  return queueWelcomes(
    db,
    due.map(({ memberId }) => memberId),
    now,
  );
}

/** Returns 1, or 0 if their last one has yet to leave. */
export async function welcomeMember(db, memberId, now) {
  const people = await lockWelcomes(db);
  const person = people.find(one => one.memberId === memberId);
  if (!person) throw new Refusal('notFound');
  if (!takesMail(person))
    throw new Refusal('takesNoMail', { name: person.name });
  if (person.onItsWay) return 0;
  await writeHistory(db, [{ action: 'welcome.send', memberId }]);
  return queueWelcomes(db, [memberId], now);
}
