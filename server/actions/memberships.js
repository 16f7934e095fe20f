import { statedPeriods } from '../../common/membership.js';
import { Refusal } from '../../common/Refusal.js';
import { periodsSchema } from '../../common/schemas/membership.js';
import { writeHistory } from '../queries/history.js';
import {
  amendRecords,
  findStaff,
  setKindAssumed,
} from '../queries/memberships.js';
import { clubToday } from '../rules/clubTime.js';
import { settleEdit } from '../rules/edits.js';
import { amendmentEntries, periodEntries } from '../rules/history/periods.js';
import { withPeriods } from '../rules/members.js';
import {
  asStaffThroughout,
  correctedPeriods,
} from '../rules/periodCorrection.js';
import { recreditMembers } from './credits.js';
import { reviseMember } from './members.js';

/** Staff have no make-ups and no leave, except for days when they were members. */
export async function refuseStaff(db, memberId, period) {
  const staff = await findStaff(db, memberId, period);
  if (staff) throw new Refusal('isStaff', staff);
}

async function replacePeriods(db, id, revise, now) {
  const { before, after } = await reviseMember(
    db,
    id,
    member => withPeriods(member, revise(member.periods)),
    now,
  );
  if (after.kind !== before.kind) await setKindAssumed(db, id, false);
  await writeHistory(db, periodEntries({ before, after }));
}

async function amendSheetsOf(db, memberId) {
  const meetings = await amendRecords(db, memberId);
  await recreditMembers(db, [memberId]);
  await writeHistory(db, amendmentEntries(memberId, meetings));
  return meetings;
}

// Each of these returns the closed meetings that it changed.

export async function correctPeriods(db, id, { amendSheets, ...edit }, now) {
  function revise(stored) {
    const stated = { periods: statedPeriods(stored) };
    const { periods } = settleEdit(periodsSchema, stated, edit);
    return correctedPeriods(stored, periods, clubToday(db.club, now));
  }
  await replacePeriods(db, id, revise, now);
  return amendSheets ? amendSheetsOf(db, id) : [];
}

export async function markNeverMember(db, id, now) {
  await replacePeriods(db, id, asStaffThroughout, now);
  return amendSheetsOf(db, id);
}
