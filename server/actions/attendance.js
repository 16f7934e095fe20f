import { Refusal } from '../../common/Refusal.js';
import { isAfter } from '../../common/time.js';
import { findSheet, markReopened, saveRecords } from '../queries/attendance.js';
import { lockClub } from '../queries/clubs.js';
import { lockEvent } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import { offerMonthReport } from '../queries/monthReports.js';
import { sheetClosed, sheetCorrected } from '../rules/history/attendance.js';
import { eventReopened } from '../rules/history/events.js';
import { recordsToWrite, refuseIfOutdated } from '../rules/sheet.js';
import { recreditEvent } from './credits.js';

export async function readSheet(db, eventId, now) {
  const { people, ...event } = await findSheet(db, eventId, now);
  const whoAre = wanted =>
    people.flatMap(({ standing, recorded, ...row }) =>
      standing === wanted ? row : [],
    );
  return { event, records: whoAre('listed'), joinedLater: whoAre('later') };
}

export async function closeSheet(db, eventId, confirmed, now) {
  const { status, startsAt } = await lockEvent(db, eventId);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (status === 'scheduled' && isAfter(startsAt, now))
    throw new Refusal('meetingNotStarted');

  await lockClub(db);
  const sheet = await findSheet(db, eventId, now);
  refuseIfOutdated(sheet, confirmed);
  const records = recordsToWrite(sheet, confirmed.records);
  await saveRecords(db, eventId, records);
  const held = status === 'held';
  await writeHistory(db, [
    ...(held ? [] : sheetClosed(sheet, records)),
    ...(held || sheet.reopened ? sheetCorrected(sheet, records) : []),
  ]);
  if (!held && !sheet.reopened && sheet.countsForAttendance)
    await offerMonthReport(db, startsAt);
  // Credit moves only for those who gain an absence, or may have lost one.
  await recreditEvent(
    db,
    eventId,
    records
      .filter(({ result }) => result === 'absent' || held)
      .map(({ memberId }) => memberId),
  );
}

/** Takes a meeting out of the rates, and says how many `makeups` stop covering it. */
export async function reopenMeeting(db, eventId, now) {
  const before = await lockEvent(db, eventId);
  if (before.status !== 'held') throw new Refusal('eventNotHeld');

  await lockClub(db);
  const { memberIds } = await markReopened(db, eventId, now);
  await recreditEvent(db, eventId, memberIds);
  const after = { ...before, status: 'scheduled' };
  await writeHistory(db, [eventReopened({ before, after })]);

  const { id, title, startsAt } = after;
  return { meetings: [{ id, title, startsAt }], makeups: memberIds.length };
}
