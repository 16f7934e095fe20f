import { subHours } from 'date-fns/subHours';
import { shiftDate } from '../common/time.js';
import { changeClubSettings } from '../server/actions/clubSettings.js';
import { addLeave } from '../server/actions/leaves.js';
import { changeMember } from '../server/actions/members.js';

/** A few real changes that send nothing, so that History has something to show. */
export async function addSampleHistory(
  handle,
  { members, secretary, today, now },
) {
  const changes = [
    db => changeClubSettings(db, { officePhone: '03-0000-0000' }),
    (db, then) =>
      changeMember(db, members[5].id, { phone: '090-0000-1006' }, then),
    db =>
      addLeave(db, members[20].id, {
        from: shiftDate(today, 60),
        to: shiftDate(today, 90),
      }),
  ];
  for (const [i, change] of changes.entries()) {
    const then = subHours(now, 26 * (changes.length - i));
    await change(handle.actingAs(secretary, then), then);
  }
}
