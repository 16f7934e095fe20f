import { lockClub } from '../queries/clubs.js';
import {
  findHopedLedger,
  listLedgerHolders,
  listLedgers,
  saveCredits,
} from '../queries/credits.js';
import { creditMakeups, gainFrom, windowOf } from '../rules/credits.js';
import { cutInto } from '../rules/groups.js';
import { followSheets } from './sheetMakeups.js';

// A club's ledgers hold every absence that it ever had.
const CLUB_SLICES = 8;

function changedCredits(ledger, club) {
  const credits = creditMakeups(ledger, club);
  return ledger.makeups
    .map(makeup => ({ ...makeup, eventId: credits.get(makeup)?.id ?? null }))
    .filter(({ eventId, creditedEventId }) => eventId !== creditedEventId);
}

async function settleLedgers(db, club, memberIds) {
  const ledgers = await listLedgers(db, memberIds);
  await saveCredits(
    db,
    ledgers.flatMap(ledger => changedCredits(ledger, club)),
  );
}

/**
 * Works out afresh which meetings these members' make-ups cover. Call it after
 * the change, in the same transaction. The lock makes callers take turns, so the
 * last of them sees what all the others did. It first gives and takes back the
 * make-ups of the club's own events, within the `scope` of that change.
 */
async function recredit(db, memberIds, scope) {
  const club = await lockClub(db);
  const others = await followSheets(db, scope);
  await settleLedgers(db, club, memberIds && [...memberIds, ...others]);
}

export const recreditMembers = (db, memberIds) =>
  recredit(db, memberIds, { memberIds });

/** After a change to an event or its sheet, which moved these members' absences, or anyone's. */
export const recreditEvent = (db, eventId, memberIds = null) =>
  recredit(db, memberIds, { eventId });

export async function recreditClub(db) {
  const club = await lockClub(db);
  await followSheets(db, {});
  for (const some of cutInto(CLUB_SLICES, await listLedgerHolders(db)))
    await settleLedgers(db, club, some);
}

/** What one more make-up would add. One to `approve` at once goes before those that wait. */
export async function previewCredit(db, memberId, { date, approve }) {
  const { makeups, absences } = await findHopedLedger(db, memberId);
  const ahead = makeups.filter(
    ({ status }) => !approve || status === 'approved',
  );
  return {
    ...gainFrom({ date }, { makeups: ahead, absences }, db.club),
    window: windowOf(date, db.club),
  };
}
