import assert from 'node:assert/strict';
import { doorOf } from '../door.js';
import { readLetter } from './letters.js';
import {
  debtsOf,
  isPressing,
  mailResumesAt,
  stands,
  writeOff,
} from './messages.js';
import { audienceOf, isReachable } from './model.js';
import { arrivedAt, presentAt } from './sheets.js';
import { clubTime } from './time.js';

const ERROR_LEVEL = 50;

const namesOf = people => people.map(({ name }) => name).sort();

const assertSame = (what, found, expected) =>
  assert.deepEqual(
    found,
    expected,
    `${what}: ${JSON.stringify(found)}, but should be ${JSON.stringify(expected)}`,
  );

function nothingFailed(server) {
  const errors = server.logged.filter(
    line => JSON.parse(line).level >= ERROR_LEVEL,
  );
  assert(errors.length === 0, `The server logged ${errors[0]}`);
}

/** A mail must go to the present address, still be true, and have a cause of its own. */
function receive(model, letter) {
  const { kind, person, about, to, subject, replyLink, pollLink } = letter;
  const got = `${to} got "${subject}"`;
  assert(to === person.email, `${got}, but ${person.name} has moved`);
  const stillTrue = about.filter(one => stands(model, letter, one));
  assert(stillTrue.length > 0, `${got}, which ${person.name} is not due`);

  const occasion = stillTrue.find(
    one => debtsOf(model, letter, one).length > 0,
  );
  assert(occasion, `${got} twice, or for no reason`);

  // Mail that was held up says how things are now, so one may do for several.
  const debts = debtsOf(model, letter, occasion);
  debts.forEach(({ needed }) =>
    letter.laterToo ? needed.clear() : needed.delete(occasion),
  );
  const paid = debts.find(({ needed }) => needed.size === 0);
  writeOff(model, debt => debt === paid);
  if (kind === 'invitation') occasion.reached.add(person);
  if (replyLink && !model.links.some(({ url }) => url === replyLink))
    model.links.push({ url: replyLink, person, event: occasion });
  if (kind === 'invitation' && occasion.candidates) {
    assert(pollLink, `${got} with no link`);
    model.pollLinks.push({ url: pollLink, person, poll: occasion });
  }
}

function everyMessageDueHasCome(model) {
  // The server may drop a message that finds no road or no reason. Only an
  // invitation is owed again when they come back.
  const lapses = ({ kind }) => kind !== 'invitation';
  for (const debt of model.owed)
    if (lapses(debt) && !isPressing(model, debt)) debt.needed.clear();
  if (model.now < mailResumesAt(model)) return;

  const missing = model.owed
    .filter(debt => isPressing(model, debt))
    .map(
      ({ person, kind, about }) =>
        `${person.name} has no ${kind} for ${about[0].name}`,
    );
  assert(missing.length === 0, missing.join('. '));
  writeOff(model, lapses);
}

async function checkEvent(model, secretary, event) {
  const { tally, ...shown } = await secretary.get(`/events/${event.id}`);
  for (const time of ['startsAt', 'endsAt', 'deadlineAt'])
    assertSame(
      `${time} of ${event.name}`,
      clubTime(Date.parse(shown[time])),
      clubTime(event[time]),
    );
  assertSame(`The place of ${event.name}`, shown.place, event.place);

  const audience = audienceOf(model, event);
  const lists = { attending: 'attend', absent: 'absent', noReply: undefined };
  for (const [list, answer] of Object.entries(lists))
    assertSame(
      `${list} at ${event.name}`,
      namesOf(tally[list]),
      namesOf(
        audience.filter(person => event.answers.get(person)?.answer === answer),
      ),
    );
  assertSame(
    `Late changes to ${event.name}`,
    namesOf([...tally.attending, ...tally.absent].filter(({ late }) => late)),
    namesOf(audience.filter(person => event.answers.get(person)?.late)),
  );
  assertSame(
    `The sheet of ${event.name}`,
    shown.turnout?.records.map(({ name, result }) => [name, result]).sort(),
    event.held
      ? [...event.records].map(([{ name }, result]) => [name, result]).sort()
      : undefined,
  );

  const blamed = audience.filter(
    person =>
      isReachable(person) &&
      tally.unreached.some(
        ({ memberId, reason }) =>
          memberId === person.id && reason !== 'undelivered',
      ),
  );
  assertSame('Good addresses said to be at fault', namesOf(blamed), []);
}

async function checkDoor(model, secretary, event) {
  const { people } = await secretary.get(doorOf(event));
  assertSame(
    `Arrivals at ${event.name}`,
    namesOf(people.filter(({ arrived }) => arrived)),
    namesOf(arrivedAt(model, event)),
  );
}

async function checkMakeups({ events }, secretary) {
  const { items } = await secretary.get('/makeups?scope=club');
  assertSame(
    'Make-ups from sheets',
    items
      .filter(({ sourceEvent }) => sourceEvent)
      .map(({ memberName, sourceEvent }) => [memberName, sourceEvent.id])
      .sort(),
    events
      .filter(({ held, countsAsMakeup }) => held && countsAsMakeup)
      .flatMap(event => presentAt(event).map(({ name }) => [name, event.id]))
      .sort(),
  );
}

async function checkPoll(model, secretary, poll) {
  const { candidates } = await secretary.get(`/polls/${poll.id}`);
  candidates.forEach(({ marks }, i) =>
    assertSame(
      `The marks for date ${i + 1} of ${poll.name}`,
      Object.fromEntries(marks.map(({ name, mark }) => [name, mark])),
      Object.fromEntries(
        audienceOf(model, poll)
          .map(person => [person.name, poll.answers.get(person)?.[i]])
          .filter(([, mark]) => mark),
      ),
    ),
  );
}

/** Judges what a turn of the server's jobs has done. */
export function checkMail(model, server) {
  nothingFailed(server);
  for (const mail of server.mailbox.received.splice(0))
    receive(model, readLetter(model, mail));
  everyMessageDueHasCome(model);
}

/** Every event and poll is as it was last edited, and shows each last answer, tap and result. */
export const checkAnswers = (model, { secretary }) =>
  Promise.all([
    ...model.events.map(event => checkEvent(model, secretary, event)),
    ...model.events
      .filter(({ taps }) => taps.size > 0)
      .map(event => checkDoor(model, secretary, event)),
    checkMakeups(model, secretary),
    ...model.polls.map(poll => checkPoll(model, secretary, poll)),
  ]);
