import assert from 'node:assert/strict';
import fc from 'fast-check';
import { oneOf } from '../commands.js';
import { activePeople, isAhead, hearsOf, isOpen } from '../model.js';
import { SECOND } from '../time.js';

const anAnswer = fc.constantFrom('attend', 'absent');

// Whether or not they are invited yet, or still in time, or in its audience.
const aReply = {
  event: oneOf(model => model.events.filter(event => isAhead(model, event))),
  person: oneOf(activePeople),
  answer: anAnswer,
};

const linksAhead = model =>
  model.links.filter(({ event }) => isAhead(model, event));

const aWorkingLink = oneOf(model =>
  model.links.filter(
    ({ event, person, ended }) =>
      !ended && isOpen(model, event) && hearsOf(model, event, person),
  ),
);

const byLink = ({ link, answer }, road) =>
  `${link.person.name} answers ${answer} to ${link.event.name} by ${link.ended ? 'an old' : 'a'} ${road}`;

/** Holds the server's status to the rules, and keeps the answer if it is the latest. */
function record(model, { status }, reply) {
  const { event, person, answer, ended, givenAt = model.now } = reply;
  let expected = 'saved';
  if (reply.phoned ? event.ended || event.held : !isOpen(model, event))
    expected = 409;
  if (ended || !hearsOf(model, event, person)) expected = 404;
  const outcome = status < 400 ? 'saved' : status;
  assert(
    outcome === expected,
    `The reply was ${outcome}, but should be ${expected}`,
  );

  const before = event.answers.get(person) ?? { givenAt: 0 };
  const late =
    !isOpen(model, event) && (before.late || before.answer !== answer);
  if (outcome === 'saved' && givenAt > before.givenAt)
    event.answers.set(person, { answer, givenAt, late });
}

async function tapNotification(
  model,
  { server },
  { link, answer, secondsAgo },
) {
  const tappedMsAgo = secondsAgo * SECOND;
  const result = await server.nobody.tries.post('/reply', {
    token: link.url.split('/').at(-1),
    answer,
    tappedMsAgo,
  });
  record(model, result, { ...link, answer, givenAt: model.now - tappedMsAgo });
}

export default {
  replyInApp: {
    weight: 7,
    given: aReply,
    says: ({ event, person, answer }) =>
      `${person.name} answers ${answer} to ${event.name} in the app`,
    async run(model, club, reply) {
      const { event, person, answer } = reply;
      const { tries } = await club.signIn(person);
      const path = `/events/${event.id}/response`;
      record(model, await tries.put(path, { answer }), reply);
    },
  },

  replyByPhone: {
    weight: 4,
    given: { ...aReply, event: oneOf(({ events }) => events) },
    says: ({ event, person, answer }) =>
      `${person.name} answers ${answer} to ${event.name} through the secretary`,
    async run(model, { secretary }, reply) {
      const { event, person, answer } = reply;
      const path = `/events/${event.id}/responses/${person.id}`;
      const result = await secretary.tries.put(path, { answer });
      record(model, result, { ...reply, phoned: true });
    },
  },

  replyByMail: {
    weight: 5,
    given: { link: oneOf(linksAhead), answer: anAnswer },
    says: facts => byLink(facts, 'mailed link'),
    async run(model, { server }, { link, answer }) {
      const form = new URLSearchParams({ answer });
      const result = await server.nobody.tries.post(link.url, form);
      record(model, result, { ...link, answer });
    },
  },

  replyByNotification: {
    weight: 6,
    given: {
      link: oneOf(linksAhead),
      answer: anAnswer,
      // Between steps, so that no two answers are given at the same instant.
      secondsAgo: fc.constantFrom(0, 12, 3602, 86_402),
    },
    says: facts =>
      `${byLink(facts, 'notification')}, tapped ${facts.secondsAgo} s ago`,
    run: tapNotification,
  },

  replyOutOfOrder: {
    weight: 3,
    given: { link: aWorkingLink, answer: anAnswer },
    says: facts =>
      `${byLink(facts, 'notification')}, and an earlier tap on the other arrives after it`,
    async run(model, club, { link, answer }) {
      const other = answer === 'attend' ? 'absent' : 'attend';
      await tapNotification(model, club, { link, answer, secondsAgo: 0 });
      await tapNotification(model, club, {
        link,
        answer: other,
        secondsAgo: 2,
      });
    },
  },
};
