import { Refusal } from '../../common/Refusal.js';
import { isAfter } from '../../common/time.js';
import { findSheet, saveRecords } from '../queries/attendance.js';
import { lockClub } from '../queries/clubs.js';
import { lockEvent } from '../queries/events.js';
import { writeHistory } from '../queries/history.js';
import { sheetClosed, sheetCorrected } from '../rules/history/attendance.js';
import { recreditMembers } from './credits.js';

export async function readSheet(db, eventId, now) {
  const { people, ...event } = await findSheet(db, eventId, now);
  const whoAre = wanted =>
    people.flatMap(({ standing, ...row }) => (standing === wanted ? row : []));
  return { event, records: whoAre('listed'), joinedLater: whoAre('later') };
}

/** Closing writes everyone listed; a correction, only those it names. */
function recordsToWrite({ status, people }, given) {
  const known = new Map(people.map(person => [person.memberId, person]));
  const records = new Map(
    status === 'held'
      ? []
      : [...known].filter(([, { standing }]) => standing === 'listed'),
  );
  for (const record of given) {
    const person = known.get(record.memberId);
    if (!person) throw new Refusal('notFound');
    if (person.standing === 'outside')
      throw new Refusal('notOnSheet', { name: person.name });
    records.set(record.memberId, { ...person, ...record });
  }
  return [...records.values()];
}

export async function closeSheet(db, eventId, given, now) {
  const { status, startsAt } = await lockEvent(db, eventId);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (status === 'scheduled' && isAfter(startsAt, now))
    throw new Refusal('meetingNotStarted');

  await lockClub(db);
  const sheet = await findSheet(db, eventId, now);
  const records = recordsToWrite(sheet, given);
  await saveRecords(db, eventId, records);
  const entriesOf = status === 'held' ? sheetCorrected : sheetClosed;
  await writeHistory(db, entriesOf(sheet, records));
  // Credit moves only for those who gain an absence, or may have lost one.
  await recreditMembers(
    db,
    records
      .filter(({ result }) => result === 'absent' || status === 'held')
      .map(({ memberId }) => memberId),
  );
}
