import { audienceOf, seatsOn } from './model.js';
import { clubDate } from './time.js';

export const attendersOf = (model, event) =>
  event.lastAttenders ??
  audienceOf(model, event).filter(
    person => event.answers.get(person)?.answer === 'attend',
  );

/** Whether a notice, or a paper filed with a committee or the club, is for someone today. */
export function isFor(model, { withdrawn, committee, event }, person) {
  if (withdrawn || !person.active) return false;
  if (event) return attendersOf(model, event).includes(person);
  return !committee || seatsOn(committee, clubDate(model.now)).has(person);
}
