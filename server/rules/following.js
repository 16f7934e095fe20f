import { isDeepStrictEqual } from 'node:util';
import { getISODay } from 'date-fns/getISODay';
import { movedTo } from '../../common/eventTimes.js';
import { meetingDetails } from '../../common/schemas/events.js';
import { DEFAULT_INVITE_DAYS } from '../../common/schemas/series.js';
import {
  clockOf,
  dateOf,
  daysBetween,
  shiftDate,
  shiftWallClock,
  toDay,
  wallClockMinutes,
} from '../../common/time.js';
import { readClubTime } from './clubTime.js';
import { editedEvent, readTimes } from './events.js';
import { askAlike } from './questions.js';

// "This and following": a change goes to the later meetings that shared the old
// value. The others keep their own, unless it is ticked.

/** The details that are copied as they are, and the fields that hold each. */
const FIELDS = {
  place: ['place'],
  title: ['title'],
  agenda: ['agenda'],
  questions: ['questions'],
  type: ['type', 'committeeId'],
  counts: ['countsForAttendance', 'countsAsMakeup'],
  reminders: ['reminderOffsetsHours'],
  silence: ['expectSilent'],
};

const ALWAYS_OFFERED = ['day', 'time', 'place'];

const inAnyOrder = value => (Array.isArray(value) ? new Set(value) : value);

const sameIn = (fields, a, b) =>
  fields.every(field =>
    isDeepStrictEqual(inAnyOrder(a[field]), inAnyOrder(b[field])),
  );

const weekdayOf = ({ startsAt }) => getISODay(toDay(startsAt));

const leadOf = (event, field) => wallClockMinutes(event[field], event.startsAt);

/** An event's clock times as they would be on another date, to compare them. */
const onDate = (event, date) =>
  movedTo(event, `${date}T${clockOf(event.startsAt)}`);

/** Whether two meetings, each on its own date, are alike in a detail. */
function areAlike(detail, a, b) {
  if (detail === 'questions') return askAlike(a, b);
  if (detail in FIELDS) return sameIn(FIELDS[detail], a, b);
  if (detail === 'day') return weekdayOf(a) === weekdayOf(b);
  const times = [a, b].map(event => onDate(event, dateOf(a.startsAt)));
  return detail === 'time'
    ? sameIn(['startsAt', 'endsAt'], ...times)
    : sameIn(['deadlineAt'], ...times) ||
        leadOf(a, 'deadlineAt') === leadOf(b, 'deadlineAt');
}

/** The details that an edit changes. A deadline that only moves along is none. */
export const changedDetails = ({ before, after }) =>
  meetingDetails.filter(detail =>
    detail === 'day'
      ? dateOf(before.startsAt) !== dateOf(after.startsAt)
      : !areAlike(detail, before, after),
  );

export const changesAnything = edit => changedDetails(edit).length > 0;

/** It moves by as many days or, if ticked, to the nearest day of the same weekday. */
function dateFor({ before, after }, later, ticked) {
  const toSameWeekday = ((weekdayOf(before) - weekdayOf(later) + 10) % 7) - 3;
  return shiftDate(
    later.startsAt,
    daysBetween(before.startsAt, after.startsAt) +
      (ticked.includes('day') ? toSameWeekday : 0),
  );
}

function timesFor(edit, later, ticked) {
  const date = dateFor(edit, later, ticked);
  const [old, wanted, own] = [edit.before, edit.after, later].map(event =>
    onDate(event, date),
  );
  const shared = field => own[field] === old[field];
  const changed = field => wanted[field] !== old[field];
  const takesTime = ticked.includes('time');
  const startsAt =
    takesTime || shared('startsAt') ? wanted.startsAt : own.startsAt;
  const along = movedTo(own, startsAt);

  /** What the edit asks of a time. Where that is out of order, it moves along. */
  function asked(field) {
    // A meeting that stays at its own hour takes no part of the others' move.
    if (!shared('startsAt') && (takesTime || changed('startsAt')))
      return along[field];
    if (shared(field)) return wanted[field];
    return changed(field) ? along[field] : own[field];
  }
  const ends = takesTime ? [wanted.endsAt] : [asked('endsAt'), along.endsAt];
  const deadlines = ticked.includes('deadline')
    ? [wanted.deadlineAt, movedTo(wanted, startsAt).deadlineAt]
    : [asked('deadlineAt'), along.deadlineAt];

  return {
    startsAt,
    endsAt: ends.find(end => end > startsAt),
    deadlineAt: deadlines.find(deadline => deadline <= startsAt),
  };
}

const fieldsFor = ({ before, after }, later, ticked) =>
  Object.fromEntries(
    Object.keys(FIELDS)
      .filter(
        detail => ticked.includes(detail) || areAlike(detail, before, later),
      )
      .flatMap(detail => FIELDS[detail].map(field => [field, after[field]])),
  );

/** One that was entered too late to invite has no lead, and would invite at once. */
function withLead(club, later) {
  if (later.inviteAt) return later;
  const usual = shiftWallClock(
    later.deadlineAt,
    -DEFAULT_INVITE_DAYS * 24 * 60,
  );
  return { ...later, inviteAt: readClubTime(club, usual) };
}

/**
 * What an `edit` of one meeting makes of the `rest` of its series. Each comes
 * with `own`: the details in which it stays different unless they are ticked.
 */
export function followingEdits(club, edit, rest, ticks) {
  const changed = changedDetails(edit);
  // Saving with no change is how an earlier change of one meeting is spread.
  const offered = meetingDetails.filter(
    detail =>
      changed.length === 0 || [...ALWAYS_OFFERED, ...changed].includes(detail),
  );
  const edited = (later, ticked) =>
    editedEvent(club, withLead(club, later), {
      ...fieldsFor(edit, later, ticked),
      ...readTimes(club, timesFor(edit, later, ticked), later),
    });

  return rest.map(later => {
    const ticked = ticks
      .filter(({ eventId }) => eventId === later.id)
      .map(({ detail }) => detail);
    const unticked = edited(later, []);
    return {
      before: later,
      after: ticked.length > 0 ? edited(later, ticked) : unticked,
      own: offered.filter(detail => !areAlike(detail, edit.after, unticked)),
    };
  });
}
