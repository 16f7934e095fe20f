import { audienceOf } from './model.js';
import { clubDate } from './time.js';

export const expectedAt = (model, event) =>
  audienceOf(model, event).filter(person => {
    const reply = event.answers.get(person);
    return reply ? reply.answer === 'attend' : event.expectSilent;
  });

const wasLeftBehind = ({ tappedAt }, { movedAt, startsAt }) =>
  tappedAt < movedAt && clubDate(tappedAt) < clubDate(startsAt);

export const arrivedAt = (model, event) =>
  audienceOf(model, event).filter(person => {
    const tap = event.taps.get(person);
    return tap?.arrived && !wasLeftBehind(tap, event);
  });

/** Who is present on a sheet that is closed as it starts, for the first time. */
export function presentAtFirst(model, event) {
  const arrived = arrivedAt(model, event);
  return arrived.length > 0
    ? arrived
    : expectedAt(model, event).filter(person => event.answers.has(person));
}

export const presentAt = ({ records }) =>
  [...records.keys()].filter(person => records.get(person) === 'present');

/** Whether an event keeps someone from being deleted. */
export const holdsOnTo = ({ answers, records, taps }, person) =>
  answers.has(person) ||
  (records.has(person)
    ? records.get(person) === 'present'
    : taps.get(person)?.arrived);
