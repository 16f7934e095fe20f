import { readRosterInChild } from '../formats/workbookProcess.js';
import { lockClub } from '../queries/clubs.js';
import { listCommitteeNames } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { listMembers } from '../queries/members.js';
import { withholdInvitations } from '../queries/withheldInvitations.js';
import { clubToday } from '../rules/clubTime.js';
import { planImport } from '../rules/roster/plan.js';
import { unanswered } from '../rules/tables/doubts.js';
import { clubYear } from '../rules/years.js';
import { importPreview } from '../views/importPreview.js';
import { saveNewCommittees } from './committees.js';
import { saveMembers } from './members.js';
import { bringBack } from './retirement.js';
import { changeSeats } from './seats.js';

/** Seats people on committees by name. Those that the club lacks are added last, or brought back. */
async function addSeats(db, entries, now) {
  const names = [...new Set(entries.flatMap(({ seats }) => seats))];
  const year = clubYear(db.club, now);
  const known = await listCommitteeNames(db, year.today);
  const named = (committees, wanted) =>
    committees.find(({ name }) => name === wanted);
  const added = await saveNewCommittees(
    db,
    names.filter(name => !named(known, name)).map(name => ({ name })),
  );
  await bringBack(
    db,
    names.flatMap(name => named(known, name) ?? []),
    year.today,
  );
  await changeSeats(
    db,
    year,
    names.map(name => ({
      committeeId: named([...known, ...added], name).id,
      seats: entries
        .filter(({ seats }) => seats.includes(name))
        .map(({ after }) => ({ memberId: after.id, role: 'member' })),
      keepsOthers: true,
    })),
  );
}

async function save(db, entries, now) {
  const changed = entries.filter(({ outcome }) => outcome !== 'unchanged');
  const addedIds = changed
    .filter(({ before }) => !before)
    .map(({ after }) => after.id);
  await writeHistory(db, [
    {
      action: 'roster.import',
      after: {
        added: addedIds.length,
        changed: changed.length - addedIds.length,
      },
    },
  ]);
  await saveMembers(db, changed, now);
  await addSeats(db, changed, now);
  await withholdInvitations(db, addedIds, now);
}

/** Previews a roster file. With `commit` and no problem, it also saves all of it. */
export async function importRoster(
  clubDb,
  secretary,
  bytes,
  { commit, ...options },
  now,
) {
  const today = clubToday(clubDb.club, now);
  const committees = await listCommitteeNames(clubDb, today);
  const committeeNames = committees.map(({ name }) => name);
  const { people, ...reading } = await readRosterInChild(bytes, {
    ...options,
    committeeNames,
    today,
  });

  return clubDb.transaction(async db => {
    if (commit) await lockClub(db);
    const { entries, ...plan } = planImport(
      people,
      await listMembers(db, secretary, clubYear(db.club, now)),
      today,
    );
    const problems = [...reading.problems, ...plan.problems];
    const saved =
      commit && problems.length + unanswered(reading.doubts).length === 0;
    if (saved) await save(db, entries, now);
    const newCommittees = [
      ...new Set(entries.flatMap(({ seats }) => seats)),
    ].filter(
      name => !committees.some(known => known.name === name && !known.retired),
    );
    return importPreview({
      ...reading,
      entries,
      problems,
      newCommittees,
      saved,
    });
  });
}
