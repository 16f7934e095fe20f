import { seatsFor } from '../../committees.js';
import { oneOf } from '../commands.js';
import { activePeople, standingCommittees, toggleSeat } from '../model.js';

export default {
  changeSeat: {
    weight: 4,
    given: {
      committee: oneOf(standingCommittees),
      person: oneOf(activePeople),
    },
    says: ({ committee, person }) =>
      `${person.name} takes or gives up a seat on ${committee.name}`,
    run(model, { secretary }, { committee, person }) {
      const seats = [...toggleSeat(model, committee, person)];
      return secretary.patch(`/committees/${committee.id}`, {
        members: seatsFor(seats.filter(({ active }) => active)),
      });
    },
  },
};
