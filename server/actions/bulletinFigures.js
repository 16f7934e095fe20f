import {
  findBulletinMeeting,
  listEarlierMeetings,
} from '../queries/bulletinFigures.js';
import { meetingToCorrect } from '../rules/bulletinFigures.js';
import { addCounts, bulletinRates } from '../rules/rates.js';
import { readSheet } from './attendance.js';

const NO_FIGURES = { meeting: null, earlier: [], suggestedId: null };

const asGroup = ({ result, exempt, honorary }) => ({
  ...addCounts([]),
  [result]: 1,
  exempt,
  honorary,
});

/**
 * A meeting's figures on its day, and the `earlier` meetings' after make-ups. The day's
 * are read off the sheet, so they can be announced before it is closed.
 */
export async function readBulletinFigures(db, reader, eventId, now) {
  const { hasFigures, visitors, ...meeting } =
    (await findBulletinMeeting(db, reader, eventId, now)) ?? {};
  if (!hasFigures) return NO_FIGURES;

  const { records } = await readSheet(db, meeting.id, now);
  const { madeUp, credited, rate, ...onTheDay } = bulletinRates(
    { ...meeting, groups: records.map(asGroup) },
    db.club,
  );
  const earlier = await listEarlierMeetings(db, meeting.startsAt);
  return {
    meeting: {
      ...onTheDay,
      visitors: visitors.map(({ name, club }) => ({ name, club })),
    },
    earlier: earlier.map(one => bulletinRates(one, db.club)),
    suggestedId: meetingToCorrect(meeting, earlier, db.club)?.id ?? null,
  };
}
