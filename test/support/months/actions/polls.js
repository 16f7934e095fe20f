import assert from 'node:assert/strict';
import fc from 'fast-check';
import { fixDate, marking, pollForm } from '../../polls.js';
import { anAudience, nameOfAudience, oneOf } from '../commands.js';
import { anEvent, anOccasion, hearersOf, hearsOf, isOpen } from '../model.js';
import { clubTime, DAY, HOUR, hoursAhead, MINUTE } from '../time.js';

const aMark = fc.constantFrom('yes', 'maybe', 'no');

const anUnfixedPoll = oneOf(({ polls }) => polls.filter(({ ended }) => !ended));

// Someone who has since left its committee can no longer open it.
const aVoter = oneOf((model, { poll }) =>
  hearersOf(model, poll).filter(person =>
    hearsOf(model, { ...poll, deadlineAt: model.now }, person),
  ),
);

export default {
  createPoll: {
    weight: 2,
    given: { committee: anAudience, openFor: fc.constantFrom(72, 5) },
    says: ({ committee, openFor }) =>
      `A new poll for ${nameOfAudience(committee)} is open for ${openFor} h`,
    async run(model, { secretary }, { committee, openFor }) {
      const title = `Poll ${model.polls.length + 1}`;
      const deadlineAt = hoursAhead(model, openFor);
      const dates = [deadlineAt + 7 * DAY, deadlineAt + 12 * HOUR];
      const { id, candidates } = await secretary.post('/polls', {
        title,
        committeeId: committee?.id,
        closesAt: clubTime(deadlineAt),
        candidates: dates.map(date => ({ startsAt: clubTime(date) })),
      });
      const times = { inviteAt: model.now, deadlineAt };
      model.polls.push(
        anOccasion({ id, title, name: title, committee, candidates, ...times }),
      );
    },
  },

  answerPoll: {
    weight: 3,
    given: {
      poll: oneOf(({ polls }) => polls),
      person: aVoter,
      marks: fc.tuple(aMark, fc.option(aMark)),
    },
    says: ({ poll, person, marks }) =>
      `${person.name} marks ${poll.name} with ${marks.filter(Boolean).join(' and ')}`,
    async run(model, club, { poll, person, marks }) {
      const { tries } = await club.signIn(person);
      const { status } = await tries.put(
        `/polls/${poll.id}/answers`,
        marking(poll, ...marks),
      );
      assert.equal(status, isOpen(model, poll) ? 200 : 409);
      if (status === 200) poll.answers.set(person, marks);
    },
  },

  markByMail: {
    weight: 3,
    given: {
      link: oneOf(({ pollLinks }) => pollLinks),
      marks: fc.tuple(aMark, aMark),
    },
    says: ({ link, marks }) =>
      `${link.person.name} marks ${link.poll.name} with ${marks.join(' and ')} by ${link.ended ? 'an old' : 'a'} mailed link`,
    async run(model, { server }, { link, marks }) {
      const { url, person, poll, ended } = link;
      const { status } = await server.nobody.tries.post(
        url,
        pollForm(marks, poll.answers.get(person)),
      );
      const works = !ended && hearsOf(model, poll, person);
      const ifItWorks = isOpen(model, poll) ? 303 : 409;
      assert.equal(status, works ? ifItWorks : 404);
      if (status === 303) poll.answers.set(person, marks);
    },
  },

  moveClosing: {
    weight: 2,
    given: { poll: anUnfixedPoll, hours: fc.constantFrom(48, -1) },
    says: ({ poll, hours }) => `${poll.name} now closes in ${hours} h`,
    async run(model, { secretary }, { poll, hours }) {
      const deadlineAt = hoursAhead(model, hours);
      await secretary.patch(`/polls/${poll.id}`, {
        closesAt: clubTime(deadlineAt),
      });
      Object.assign(poll, { deadlineAt });
    },
  },

  fixPoll: {
    weight: 2,
    given: { poll: anUnfixedPoll, date: fc.nat(1) },
    when: ({ now }, { poll, date }) =>
      Date.parse(poll.candidates[date].startsAt) > now + HOUR,
    says: ({ poll, date }) => `${poll.name} is fixed on date ${date + 1}`,
    async run(model, { secretary }, { poll, date }) {
      const { eventId } = await fixDate(secretary, poll, date);
      const startsAt = Date.parse(poll.candidates[date].startsAt);
      const inviteAt = model.now + 15 * MINUTE;
      Object.assign(poll, { ended: true });
      model.events.push(
        anEvent({
          id: eventId,
          title: poll.title,
          name: `the event of ${poll.name}`,
          committee: poll.committee,
          awaitsEditor: true,
          inviteAt,
          deadlineAt: startsAt - DAY > inviteAt ? startsAt - DAY : startsAt,
          startsAt,
          endsAt: startsAt + HOUR,
        }),
      );
    },
  },
};
