import assert from 'node:assert/strict';
import fc from 'fast-check';
import { codeAt } from '../../checkIn.js';
import { arrivalOf, doorOf, tap, visitorsOf } from '../../door.js';
import { oneOf } from '../commands.js';
import { activePeople, audienceOf, comingEvents } from '../model.js';
import { arrivedAt } from '../sheets.js';
import { SECOND } from '../time.js';

export default {
  tapAtDoor: {
    weight: 4,
    given: {
      event: oneOf(comingEvents),
      person: oneOf(({ people }) => people),
      arrived: fc.constantFrom(true, true, false),
    },
    says: ({ event, person, arrived }) =>
      `${person.name} is tapped ${arrived ? 'in' : 'out'} at ${event.name}, and an older tap follows`,
    async run(model, { secretary }, { event, person, arrived }) {
      const { status } = await secretary.tries.put(arrivalOf(event, person), {
        arrived,
      });
      const isListed = audienceOf(model, event).includes(person);
      assert.equal(status, isListed ? 200 : 409);
      if (!isListed) return;

      const older = { arrived: !arrived, tappedMsAgo: 2 * SECOND };
      await tap(secretary, event, person, older);
      event.taps.set(person, { arrived, tappedAt: model.now });
    },
  },

  checkIn: {
    weight: 1,
    given: {
      event: oneOf(comingEvents),
      person: oneOf(activePeople),
    },
    says: ({ event, person }) =>
      `${person.name} scans the code at ${event.name}`,
    async run(model, club, { event, person }) {
      const { path } = await codeAt(club.secretary, event);
      const { body } = await (await club.signIn(person)).tries.put(path);
      assert.equal(
        body.state ?? body.code,
        audienceOf(model, event).includes(person) ? 'arrived' : 'notOnSheet',
      );
      if (body.state && !arrivedAt(model, event).includes(person))
        event.taps.set(person, { arrived: true, tappedAt: model.now });
    },
  },

  visitorByMistake: {
    weight: 1,
    given: { event: oneOf(comingEvents) },
    says: ({ event }) =>
      `A visitor to ${event.name} is added, pays and is removed`,
    async run(model, { secretary }, { event }) {
      const { id } = await secretary.post(visitorsOf(event), { name: 'Lena' });
      const visitor = `${visitorsOf(event)}/${id}`;
      assert((await secretary.patch(visitor, { paid: true })).paid);
      await secretary.delete(visitor);
      assert.deepEqual((await secretary.get(doorOf(event))).visitors, []);
    },
  },
};
