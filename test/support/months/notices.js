import { seatsOn } from './model.js';
import { expectedAt, presentAt } from './sheets.js';
import { clubDate } from './time.js';

export const attendersOf = (model, event) =>
  event.lastAttenders ??
  (event.held ? presentAt(event) : expectedAt(model, event));

/** Whether a notice, or a paper filed with a committee or the club, is for someone today. */
export function isFor(model, { withdrawn, committee, event }, person) {
  if (withdrawn || !person.active) return false;
  if (event) return attendersOf(model, event).includes(person);
  return !committee || seatsOn(committee, clubDate(model.now)).has(person);
}
