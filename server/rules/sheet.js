import { Refusal } from '../../common/Refusal.js';

const byMember = people => new Map(people.map(one => [one.memberId, one]));

const listedOn = ({ people }) =>
  byMember(people.filter(({ standing }) => standing === 'listed'));

/** Closing writes everyone listed; a correction, only those it names. */
export function recordsToWrite(sheet, given) {
  const known = byMember(sheet.people);
  const records = sheet.status === 'held' ? new Map() : listedOn(sheet);
  for (const record of given) {
    const person = known.get(record.memberId);
    if (!person) throw new Refusal('notFound');
    if (person.standing === 'outside')
      throw new Refusal('notOnSheet', { name: person.name });
    records.set(record.memberId, { ...person, ...record });
  }
  return [...records.values()];
}

const isAsStored = (
  person,
  { result = person.result, exempt = person.exempt },
) => result === person.result && exempt === person.exempt;

const missesTap = ({ arrived }, { result, seenArrived = arrived }) =>
  arrived !== seenArrived && arrived !== (result === 'present');

function refuseIfCorrected({ people }, records) {
  const known = byMember(people);
  for (const { memberId, result, seenResult } of records) {
    const person = known.get(memberId);
    if (person && seenResult && ![seenResult, result].includes(person.recorded))
      throw new Refusal('correctedMeanwhile', { name: person.name });
  }
}

/**
 * Refuses what was confirmed without knowing of a closing, a reopening, a change of audience,
 * or a tap or correction that contradicts it. A later reply is no reason: it is only a plan.
 */
export function refuseIfOutdated(sheet, { seenStatus, records }) {
  const held = sheet.status === 'held';
  if (seenStatus === 'held' && !held) throw new Refusal('reopenedMeanwhile');
  refuseIfCorrected(sheet, records);
  if (seenStatus !== 'scheduled') return;

  const known = byMember(sheet.people);
  const listed = listedOn(sheet);
  const given = byMember(records);
  const isOfEveryone =
    [...listed.keys()].every(id => given.has(id)) &&
    [...given.keys()].every(id => (held ? listed : known).has(id));
  const personOf = ({ memberId }) => known.get(memberId);

  if (held) {
    // The same closing comes again when its answer was lost.
    const isRepeat =
      isOfEveryone &&
      records.every(record => isAsStored(personOf(record), record));
    if (!isRepeat) throw new Refusal('closedMeanwhile');
    return;
  }

  if (!isOfEveryone) throw new Refusal('sheetOutdated');
  const overtaken = records.find(record => missesTap(personOf(record), record));
  if (!overtaken) return;
  const { arrived, name } = personOf(overtaken);
  throw new Refusal(arrived ? 'arrivedMeanwhile' : 'sheetOutdated', { name });
}
