import { seatsFor } from '../../committees.js';
import { oneOf } from '../commands.js';
import { endLinks } from '../links.js';
import {
  activePeople,
  seatsOn,
  setSeats,
  standingCommittees,
} from '../model.js';
import { clubDate } from '../time.js';

const NEW_YEAR = '2027-07-01';

const activeIn = seats => [...seats].filter(({ active }) => active);

export default {
  prepareYear: {
    weight: 3,
    given: {
      committee: oneOf(standingCommittees),
      person: oneOf(activePeople),
    },
    when: ({ now }) => clubDate(now) < NEW_YEAR,
    says: ({ committee, person }) =>
      `Next year is prepared, with ${person.name} ${seatsOn(committee, NEW_YEAR).has(person) ? 'off' : 'on'} ${committee.name}`,
    async run(model, { secretary }, { committee, person }) {
      for (const each of standingCommittees(model))
        setSeats(each, NEW_YEAR, new Set(activeIn(seatsOn(each, NEW_YEAR))));
      const seats = seatsOn(committee, NEW_YEAR);
      if (!seats.delete(person)) seats.add(person);
      await secretary.patch('/seats', {
        year: 2027,
        committees: [{ id: committee.id, members: seatsFor([...seats]) }],
      });
    },
  },

  retireCommittee: {
    weight: 1,
    given: { committee: oneOf(standingCommittees) },
    says: ({ committee }) => `${committee.name} is retired`,
    async run({ now }, { secretary }, { committee }) {
      await secretary.post(`/committees/${committee.id}/retire`);
      const lineups = committee.lineups.filter(
        ({ from }) => from <= clubDate(now),
      );
      Object.assign(committee, { retired: true, lineups });
    },
  },

  restoreCommittee: {
    weight: 3,
    given: {
      committee: oneOf(({ committees }) =>
        committees.filter(({ retired }) => retired),
      ),
    },
    says: ({ committee }) => `${committee.name} is brought back`,
    async run(model, { secretary }, { committee }) {
      await secretary.post(`/committees/${committee.id}/restore`);
      Object.assign(committee, { retired: false });
    },
  },

  handOver: {
    weight: 1,
    given: {
      successor: oneOf(model =>
        activePeople(model).filter(({ role }) => role === 'member'),
      ),
    },
    says: ({ successor }) => `The secretary hands over to ${successor.name}`,
    async run(model, club, { successor }) {
      const { id, post } = club.secretary;
      const predecessor = model.people.find(person => person.id === id);
      const ownEmail = `${predecessor.name.toLowerCase().replace(' ', '.')}@own.example.org`;
      await post(`/members/${id}/handover`, {
        successorId: successor.id,
        stays: true,
        ownEmail,
      });
      Object.assign(successor, {
        role: 'secretariat',
        email: predecessor.email,
      });
      Object.assign(predecessor, { role: 'member', email: ownEmail });
      for (const person of [predecessor, successor]) endLinks(model, person);
      Object.assign(club, { secretary: await club.signIn(successor) });
    },
  },
};
