import { randomUUID } from 'node:crypto';
import { Refusal } from '../../common/Refusal.js';
import { readRosterFile } from '../formats/rosterFile.js';
import { listClubFields } from '../queries/clubFields.js';
import { lockClub } from '../queries/clubs.js';
import { listCommitteeNames } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { withLeaves } from '../queries/leaves.js';
import { hideContacts, listMembers } from '../queries/members.js';
import { findKindAssumed, setKindAssumed } from '../queries/memberships.js';
import { withholdInvitations } from '../queries/withheldInvitations.js';
import { cutInto } from '../rules/groups.js';
import { planImport } from '../rules/roster/plan.js';
import { clubYear } from '../rules/years.js';
import { importPreview } from '../views/importPreview.js';
import { saveNewFields } from './clubFields.js';
import { saveImportedLeaves } from './leaves.js';
import { saveMembers } from './members.js';
import { saveImportedSeats } from './rosterSeats.js';

// So that a file whose preview fits in memory can also be saved.
const PEOPLE_AT_ONCE = 1000;

const namesOf = things => things.map(({ name }) => name);

// Offices are the imported year's, and are saved with its seats.
const withoutOffice = ({ before, after: { position, ...after } }) => ({
  before,
  after,
});

async function save(db, plan, year, now) {
  const changed = plan.entries.filter(({ outcome }) => outcome !== 'unchanged');
  const idsWhere = test => changed.filter(test).map(({ after }) => after.id);
  const addedIds = idsWhere(({ before }) => !before);
  await writeHistory(db, [
    {
      action: 'roster.import',
      after: {
        added: addedIds.length,
        changed: changed.length - addedIds.length,
      },
    },
  ]);
  await saveNewFields(db, plan.fields, plan.newFields);
  const slices = Math.ceil(changed.length / PEOPLE_AT_ONCE);
  for (const some of cutInto(slices, changed))
    await saveMembers(db, some.map(withoutOffice), now);
  await saveImportedSeats(db, plan, year);
  await saveImportedLeaves(db, changed);
  await hideContacts(db, {
    phonesOf: idsWhere(({ replaces }) => 'hidePhone' in replaces),
    emailsOf: idsWhere(({ replaces }) => 'hideEmail' in replaces),
  });
  const confirmed = plan.entries.find(({ confirmsKind }) => confirmsKind);
  if (confirmed) await setKindAssumed(db, confirmed.after.id, false);
  await withholdInvitations(db, addedIds, now);
}

async function makePlan(db, secretary, reading, year, options) {
  const members = await withLeaves(db, await listMembers(db, secretary, year));
  const assumed = await findKindAssumed(db);
  const fields = await listClubFields(db);
  const newFields = reading.keptNames
    .filter(name => !namesOf(fields).includes(name))
    .map(name => ({ id: randomUUID(), name }));
  const plan = planImport(
    reading,
    members.map(member => ({
      ...member,
      kindAssumed: member.id === assumed?.memberId,
    })),
    {
      answers: options.answers,
      today: year.today,
      replacesSeats: options.year !== undefined,
      fieldIds: new Map(
        [...fields, ...newFields].map(({ id, name }) => [name, id]),
      ),
    },
  );
  return { ...plan, fields, newFields };
}

/** A save that comes twice has nothing left to do, and passes. */
function holdToPreview({ created, updated, ending, digest }, seen) {
  if (seen && seen !== digest && created + updated + ending.length > 0)
    throw new Refusal('previewOutdated');
}

/** Previews a roster file. With `commit`, no problem and no open doubt, it also saves all of it. */
export async function importRoster(call, bytes) {
  const { db: clubDb, member: secretary, now, progress } = call;
  const { commit, digest, ...options } = call.body;
  const { club } = clubDb;
  const year = clubYear(club, now, options.year);
  const committees = await listCommitteeNames(clubDb, year.today);
  progress('reading');
  const reading = await readRosterFile(bytes, {
    ...options,
    committeeNames: namesOf(committees),
    clubFieldNames: namesOf(await listClubFields(clubDb)),
    today: year.today,
    // Next year's roster is written before this year can count as perfect.
    year: Math.min(year.year, clubYear(club, now).year),
    startMonth: club.fiscalYearStartMonth,
  });

  progress('checking');
  return clubDb[commit ? 'transaction' : 'rehearse'](async db => {
    if (commit) await lockClub(db);
    const plan = await makePlan(db, secretary, reading, year, options);
    const preview = importPreview(reading, plan, committees);
    const saved = commit && preview.problems.length === 0;
    if (saved) {
      holdToPreview(preview, digest);
      progress('saving');
      await save(db, plan, year, now);
    }
    return { saved, ...preview };
  });
}
