import { wordsFor } from '../../common/words.js';
import {
  closeAsTheyAre,
  insertHeldMeetings,
  noteInBook,
  retieMakeups,
  upsertBookMakeups,
  upsertRecords,
} from '../queries/book.js';
import { writeHistory } from '../queries/history.js';
import { countsOf, periodOf } from '../rules/book/plan.js';
import { cutInto } from '../rules/groups.js';
import { recreditClub } from './credits.js';
import { saveMembers } from './members.js';

// A book of any size takes as many statements, and none of the largest's takes long.
const SLICES = 16;

/** Gives `inSlices(items, save)`, which tells what fraction of `all` items is saved. */
function slicer(all, onProgress) {
  let saved = 0;
  return async (items, save) => {
    for (const slice of cutInto(SLICES, items)) {
      await save(slice);
      saved += slice.length;
      if (saved > 0) onProgress(saved / all);
    }
  };
}

const correction = ({ eventId, memberId, was, mark }) => ({
  action: 'sheet.correct',
  eventId,
  memberId,
  before: { result: was },
  after: { result: mark },
});

/** Writes a book's plan, unless it changes nothing. Hold its events' locks and the club's. */
export async function saveBook(db, plan, now, onProgress) {
  const counts = Object.entries(countsOf(plan)).filter(
    ([, count]) => count > 0,
  );
  if (counts.length === 0) return;

  const { meetings, records, replaced, makeups, changes } = plan;
  const { t } = wordsFor(db.club.language);
  const { from, to } = periodOf(plan);
  await writeHistory(db, [
    {
      action: 'book.import',
      about: { firstOn: from, lastOn: to },
      after: Object.fromEntries(counts),
    },
  ]);
  await saveMembers(db, changes, now);
  await insertHeldMeetings(
    db,
    meetings.filter(({ isNew }) => isNew),
    t('events.type.regular_meeting'),
    now,
  );
  await closeAsTheyAre(
    db,
    meetings.filter(({ status }) => status === 'scheduled').map(({ id }) => id),
  );
  await noteInBook(
    db,
    meetings.map(({ id }) => id),
  );
  // Each record's foreign key is checked against the meetings, which may just have grown manyfold.
  await db.replanFor('events');
  const inSlices = slicer(
    records.length + replaced.length + makeups.added.length,
    onProgress,
  );
  await inSlices(records, some => upsertRecords(db, some));
  await inSlices(replaced, some => writeHistory(db, some.map(correction)));
  await retieMakeups(db, makeups);
  await inSlices(makeups.added, some =>
    upsertBookMakeups(db, some, t('book.makeupPlace'), now),
  );
  await recreditClub(db);
}
