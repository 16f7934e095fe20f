import { readRosterInChild } from '../formats/workbookProcess.js';
import { lockClub } from '../queries/clubs.js';
import { listMembers, upsertMembers } from '../queries/members.js';
import { addSeatsByName, listCommitteeNames } from '../queries/rosterImport.js';
import { withholdInvitations } from '../queries/withheldInvitations.js';
import { clubToday } from '../rules/clubTime.js';
import { planImport } from '../rules/roster/plan.js';
import { importPreview } from '../views/importPreview.js';
import { endOutdatedAccess } from './members.js';

async function save(db, entries, now) {
  const changed = entries.filter(({ outcome }) => outcome !== 'unchanged');
  await upsertMembers(
    db,
    changed.map(({ after }) => after),
  );
  await addSeatsByName(
    db,
    changed.flatMap(({ after, seats }) =>
      seats.map(name => ({ memberId: after.id, name })),
    ),
  );
  await endOutdatedAccess(
    db,
    changed.filter(({ before }) => before),
  );
  await withholdInvitations(
    db,
    changed.filter(({ before }) => !before).map(({ after }) => after.id),
    now,
  );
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
  const committeeNames = await listCommitteeNames(clubDb);
  const { people, ...reading } = await readRosterInChild(bytes, {
    ...options,
    committeeNames,
    today,
  });

  return clubDb.transaction(async db => {
    if (commit) await lockClub(db);
    const { entries, ...plan } = planImport(
      people,
      await listMembers(db, secretary),
      today,
    );
    const problems = [...reading.problems, ...plan.problems];
    const saved = commit && problems.length === 0;
    if (saved) await save(db, entries, now);
    const newCommittees = [
      ...new Set(entries.flatMap(({ seats }) => seats)),
    ].filter(name => !committeeNames.includes(name));
    return importPreview({
      ...reading,
      entries,
      problems,
      newCommittees,
      saved,
    });
  });
}
