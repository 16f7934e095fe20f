import { seatsFor } from '../../committees.js';
import { oneOf } from '../commands.js';
import { activePeople, toggleSeat } from '../model.js';

export default {
  changeSeat: {
    weight: 4,
    given: {
      committee: oneOf(({ committees }) => committees),
      person: oneOf(activePeople),
    },
    says: ({ committee: { name, lineups }, person }) =>
      `${person.name} ${lineups.at(-1).seats.has(person) ? 'gives up the' : 'takes a'} seat on ${name}`,
    run(model, { secretary }, { committee, person }) {
      const seats = [...toggleSeat(model, committee, person)];
      return secretary.patch(`/committees/${committee.id}`, {
        members: seatsFor(seats.filter(({ active }) => active)),
      });
    },
  },
};
