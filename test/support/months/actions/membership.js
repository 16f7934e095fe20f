import { shiftDate } from '../../../../common/time.js';
import { oneOf } from '../commands.js';
import { activePeople } from '../model.js';
import { clubDate } from '../time.js';

// The model's `periods` are the days as a member, so time as staff is in none of them.

const KINDS = ['member', 'honorary', 'staff'];

export default {
  changeKind: {
    weight: 2,
    given: {
      person: oneOf(activePeople),
      kind: oneOf((model, { person }) =>
        KINDS.filter(kind => kind !== person.kind),
      ),
    },
    says: ({ person, kind }) => `${person.name} is ${kind} from today`,
    async run(model, { secretary }, { person, kind }) {
      await secretary.patch(`/members/${person.id}`, { kind });
      const today = clubDate(model.now);
      const periods = person.periods.map(({ from, to }) => ({
        from,
        to: to && to < today ? to : shiftDate(today, -1),
      }));
      if (kind !== 'staff') periods.push({ from: today, to: null });
      Object.assign(person, { kind, periods });
    },
  },

  neverMember: {
    weight: 1,
    given: { person: oneOf(activePeople) },
    says: ({ person }) => `${person.name} was never a member`,
    async run(model, { secretary }, { person }) {
      await secretary.post(`/members/${person.id}/never-member`);
      Object.assign(person, { kind: 'staff', periods: [] });
      for (const { records } of model.events) records.delete(person);
    },
  },

  correctPeriods: {
    weight: 1,
    given: { person: oneOf(activePeople), away: oneOf(() => [1, 5, 20]) },
    says: ({ person, away }) =>
      `${person.name} was a member but for the last ${away} days`,
    async run(model, { secretary }, { person, away }) {
      const today = clubDate(model.now);
      const kind = 'member';
      const periods = [
        { kind, from: '2020-07-01', to: shiftDate(today, -away - 1) },
        { kind, from: today, to: null },
      ];
      await secretary.patch(`/members/${person.id}/periods`, { periods });
      Object.assign(person, { kind, periods });
    },
  },
};
