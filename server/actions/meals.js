import { Refusal } from '../../common/Refusal.js';
import { mealsSchema } from '../../common/schemas/meals.js';
import { lockEvent } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import { findNotedMeals, upsertMeals } from '../queries/meals.js';
import { settleEdit } from '../rules/edits.js';

/** Notes an event's extra meals, or how many were ordered. */
export async function noteMeals(db, eventId, edit, now) {
  const { status } = await lockEvent(db, eventId);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (status === 'held') throw new Refusal('meetingClosed');

  const before = await findNotedMeals(db, eventId);
  const after = { ...before, ...settleEdit(mealsSchema, before, edit) };
  await writeHistory(db, [{ action: 'meals.edit', eventId, before, after }]);
  return upsertMeals(db, eventId, after, now);
}
