import { randomUUID } from 'node:crypto';
import { clockOf } from '../../../common/time.js';
import { doubtAbout } from './days.js';

export const resultOf = mark => (mark === 'madeUp' ? 'absent' : mark);

export const isRegular = ({ type, status }) =>
  type === 'regular_meeting' && status !== 'cancelled';

const NEW = { value: 'new', code: 'book.choices.newMeeting' };

const lists = ({ results }, { marks }) =>
  [...marks.keys()].every(id => results.has(id));

const agrees = ({ results }, { marks }) =>
  [...marks].every(([id, mark]) => results.get(id) === resultOf(mark));

function whyAsked(day, offered, { events, isOwnGrid }) {
  if (offered.length > 0)
    return day.nth > 1 ? 'whichLaterMeeting' : 'whichMeeting';
  if (events.some(({ status }) => status === 'cancelled')) return 'cancelled';
  return day.nth > 1 && !isOwnGrid ? 'secondMeeting' : undefined;
}

/**
 * The meeting of each of the book's `days` on one date, as a Map, given the club's `events`
 * of that date. Tsudoi's own grid has every event that counts, so one that is no regular
 * meeting is a day's if its sheet says just the same, and is offered if it lists those people.
 */
export function meetingsOn(days, facts, ask) {
  const free = new Set(
    facts.events.filter(one => one.started && one.status !== 'cancelled'),
  );
  const chosen = new Map();
  function take(day, meeting) {
    if (meeting) chosen.set(day, meeting);
    free.delete(meeting);
  }

  for (const day of days) {
    const same = [...free].filter(one => agrees(one, day));
    take(day, same.find(isRegular) ?? same.find(() => facts.isOwnGrid));
  }
  const rest = days.filter(day => !chosen.has(day));
  const regular = [...free].filter(isRegular);
  if (regular.length === rest.length) {
    rest.forEach((day, i) => take(day, regular[i]));
    return chosen;
  }

  for (const day of rest) {
    const offered = [...free].filter(one => isRegular(one) || lists(one, day));
    const why = whyAsked(day, offered, facts);
    const choices = offered.map(({ id, title, startsAt }) => ({
      value: id,
      code: 'book.choices.meeting',
      forAll: 'book.choices.offeredMeeting',
      title,
      time: clockOf(startsAt),
    }));
    const answer = why
      ? ask(doubtAbout(day, why, [...choices, NEW]))
      : NEW.value;
    take(
      day,
      answer === NEW.value
        ? {
            id: randomUUID(),
            date: day.date,
            nth: day.nth,
            isNew: true,
            results: new Map(),
          }
        : offered.find(({ id }) => id === answer),
    );
  }
  return chosen;
}
