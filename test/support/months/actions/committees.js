import { seatsFor } from '../../committees.js';
import { oneOf } from '../commands.js';
import { activePeople } from '../model.js';

export default {
  changeSeat: {
    weight: 4,
    given: {
      committee: oneOf(({ committees }) => committees),
      person: oneOf(activePeople),
    },
    says: ({ committee: { name, seats }, person }) =>
      `${person.name} ${seats.has(person) ? 'gives up the' : 'takes a'} seat on ${name}`,
    async run(model, { secretary }, { committee: { id, seats }, person }) {
      if (!seats.delete(person)) seats.add(person);
      await secretary.patch(`/committees/${id}`, {
        members: seatsFor(activePeople(model).filter(one => seats.has(one))),
      });
    },
  },
};
