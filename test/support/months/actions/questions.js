import assert from 'node:assert/strict';
import fc from 'fast-check';
import { valueOf } from '../../../../common/questions.js';
import { picking } from '../../questions.js';
import { oneOf } from '../commands.js';
import { tellCleared } from '../messages.js';
import { activePeople, comingEvents, hearsOf, isOpen } from '../model.js';

// Each action is held to the tally just before it, so the model need not keep the dishes.

const DISHES = ['Fish', 'Meat', 'Eel'];

/** An event's one question, and each attender's dish by their id. */
async function readMenu(secretary, { id }) {
  const { questions, tally } = await secretary.get(`/events/${id}`);
  const dishes = tally.attending
    .filter(({ answers }) => answers?.length > 0)
    .map(({ memberId, answers }) => [memberId, valueOf(questions[0], answers)]);
  return { questions, dishes: new Map(dishes) };
}

export default {
  setMenu: {
    weight: 2,
    given: {
      event: oneOf(model =>
        comingEvents(model).filter(({ invitedAt }) => invitedAt),
      ),
      labels: fc.shuffledSubarray(DISHES, { minLength: 2 }),
    },
    says: ({ event, labels }) =>
      `${event.name} offers one each of ${labels.join(', ')}`,
    async run(model, { secretary }, { event, labels }) {
      const before = await readMenu(secretary, event);
      const choices = labels.map((label, i) => ({
        ...before.questions[0]?.choices[i],
        label,
        limit: 1,
      }));
      await secretary.patch(`/events/${event.id}`, {
        questions: [{ kind: 'choice', label: 'Menu', choices }],
      });
      Object.assign(event, { menu: labels });
      for (const person of model.people) {
        const dish = before.dishes.get(person.id);
        if (dish && !labels.includes(dish)) tellCleared(model, event, person);
      }
      assert.deepEqual(
        (await readMenu(secretary, event)).dishes,
        new Map([...before.dishes].filter(([, dish]) => labels.includes(dish))),
      );
    },
  },

  chooseDish: {
    weight: 4,
    given: {
      event: oneOf(model =>
        model.events.filter(event => event.menu && isOpen(model, event)),
      ),
      person: oneOf((model, { event }) =>
        activePeople(model).filter(person => hearsOf(model, event, person)),
      ),
      dish: oneOf((model, { event }) => event.menu),
    },
    says: ({ event, person, dish }) =>
      `${person.name} attends ${event.name}, and asks for ${dish}`,
    async run(model, club, { event, person, dish }) {
      const { questions, dishes } = await readMenu(club.secretary, event);
      const isFull =
        dishes.get(person.id) !== dish && [...dishes.values()].includes(dish);
      const { tries } = await club.signIn(person);
      const { status } = await tries.put(`/events/${event.id}/response`, {
        answer: 'attend',
        answers: picking({ questions }, dish),
      });
      assert.equal(status, isFull ? 409 : 200);
      if (!isFull) {
        event.answers.set(person, { answer: 'attend', givenAt: model.now });
        dishes.set(person.id, dish);
      }
      assert.deepEqual((await readMenu(club.secretary, event)).dishes, dishes);
    },
  },
};
