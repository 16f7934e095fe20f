import {
  hearersOf,
  isAhead,
  isComing,
  hearsOf,
  isOpen,
  isReachable,
  occasionsOf,
} from './model.js';
import { isFor } from './notices.js';
import { HOUR } from './time.js';

// The model's account of who is owed what. Each cause enters one debt for each
// person, and each mail must pay one off: so none is missing, and none comes twice.

/** By kind, whether a message is still worth sending. */
const STANDS = {
  invitation: (model, occasion, person) =>
    isOpen(model, occasion) && hearsOf(model, occasion, person),
  reminder: (model, event, person) =>
    STANDS.invitation(model, event, person) &&
    !person.exemptFromAttendance &&
    !event.answers.has(person),
  change: (model, event, person) =>
    isComing(model, event) && hearsOf(model, event, person),
  questions: (model, event, person) =>
    STANDS.change(model, event, person) &&
    event.answers.get(person)?.answer === 'attend',
  restoration: (...about) => STANDS.change(...about),
  cancellation: (model, event, person) =>
    event.ended && isAhead(model, event) && person.active,
  withdrawal: (model, occasion, person) =>
    person.active &&
    isAhead(model, occasion) &&
    !hearsOf(model, occasion, person),
  notice: isFor,
  welcome: (model, occasion, person) => person.active,
};

export const stands = (model, { kind, person }, occasion) =>
  STANDS[kind](model, occasion, person);

/** Whether a debt must be paid as soon as mail gets through. */
export const isPressing = (model, debt) =>
  isReachable(debt.person) &&
  [...debt.needed].some(occasion => stands(model, debt, occasion));

/** An outbox has an hour to notice that its provider is back. */
export const mailResumesAt = ({ outage }) =>
  outage ? outage.endsAt + HOUR : 0;

/** One message may name any of `about`, and must come for the sake of `needed`. */
const owe = (model, kind, person, about, needed = about) =>
  model.owed.push({ kind, person, about, needed: new Set(needed) });

export const debtsOf = ({ owed }, { kind, person }, occasion) =>
  owed.filter(
    debt =>
      debt.kind === kind &&
      debt.person === person &&
      debt.about.includes(occasion),
  );

export const writeOff = (model, test) =>
  Object.assign(model, { owed: model.owed.filter(debt => !test(debt)) });

/**
 * One message for each person who knows of any of these events. Someone whose
 * invitation is still on its way can do without.
 */
export function tell(model, kind, events) {
  for (const person of model.people) {
    const theirs = events.filter(
      event =>
        hearsOf(model, event, person) && STANDS[kind](model, event, person),
    );
    const among = those =>
      theirs.filter(
        event => event[those].has(person) || event.answers.has(person),
      );
    if (among('asked').length > 0)
      owe(model, kind, person, among('asked'), among('reached'));
  }
}

export const tellCleared = (model, event, person) =>
  owe(model, 'questions', person, [event]);

export const tellOfNotice = (model, notice) =>
  model.people
    .filter(person => isFor(model, notice, person))
    .forEach(person => owe(model, 'notice', person, [notice]));

export const WELCOME = { name: 'joining Tsudoi' };

export const welcome = (model, person) =>
  owe(model, 'welcome', person, [WELCOME]);

/** Returns how many it reminds. */
export function remind(model, event) {
  const silent = [...event.asked.keys()].filter(person =>
    STANDS.reminder(model, event, person),
  );
  silent.forEach(person => owe(model, 'reminder', person, [event]));
  return silent.length;
}

function supersede(model, kind, occasion, person) {
  const earlier = debtsOf(model, { kind, person }, occasion);
  writeOff(model, debt => earlier.includes(debt));
}

/** An invitation at the present address takes the place of any that has not come. */
export function countAsAsked(model, occasion, person) {
  supersede(model, 'invitation', occasion, person);
  occasion.asked.set(person, person.email);
}

/** It asks for a reply itself, so a reminder that is still waiting must not follow it. */
function invite(model, occasion, person) {
  countAsAsked(model, occasion, person);
  supersede(model, 'reminder', occasion, person);
  owe(model, 'invitation', person, [occasion]);
}

function dropLeavers(model, occasion) {
  const { lastAudience, asked, reached, answers } = occasion;
  const audience = hearersOf(model, occasion);
  for (const person of lastAudience.filter(one => !audience.includes(one))) {
    const knows = reached.has(person) || answers.has(person);
    if (knows || asked.has(person))
      owe(model, 'withdrawal', person, [occasion], knows ? [occasion] : []);
    asked.delete(person);
    reached.delete(person);
  }
  Object.assign(occasion, { lastAudience: audience });
}

function followAudience(model, occasion) {
  const { asked, waiting, inviteAt, invitedAt } = occasion;
  if (isComing(model, occasion)) dropLeavers(model, occasion);
  if (!isOpen(model, occasion) || model.now < inviteAt) return;

  Object.assign(occasion, { invitedAt: invitedAt ?? model.now });
  for (const person of hearersOf(model, occasion)) {
    if (asked.get(person) !== person.email && !waiting.has(person))
      invite(model, occasion, person);
  }
}

const reminderTime = ({ deadlineAt }, hours) => deadlineAt - hours * HOUR;

function remindOnSchedule(model, event, since) {
  const { reminderHours, reminded } = event;
  for (const [hours, oldDeadline] of reminded)
    if (reminderTime(event, hours) >= oldDeadline) reminded.delete(hours);

  const fallen = reminderHours.filter(hours => {
    const time = reminderTime(event, hours);
    return since < time && time <= model.now && !reminded.has(hours);
  });
  if (fallen.length > 0 && remind(model, event) > 0)
    fallen.forEach(hours => reminded.set(hours, event.deadlineAt));
}

/** Takes the model to a later time in one step, and enters what has fallen due. */
export function advance(model, now) {
  const since = model.now;
  const inviteAll = () =>
    occasionsOf(model).forEach(occasion => followAudience(model, occasion));
  inviteAll();
  Object.assign(model, { now });
  model.events.forEach(event => remindOnSchedule(model, event, since));
  inviteAll();
}

/** The next time at which something falls due, or Infinity. */
export const nextDueTime = model =>
  Math.min(
    ...[
      model.outage?.endsAt,
      mailResumesAt(model),
      ...model.events
        .filter(event => isOpen(model, event))
        .flatMap(event => [
          event.inviteAt,
          ...event.reminderHours.map(hours => reminderTime(event, hours)),
        ]),
    ].filter(time => time > model.now),
  );
