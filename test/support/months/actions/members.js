import assert from 'node:assert/strict';
import { importRoster } from '../../rosters.js';
import { anAudience, nameOfAudience, oneOf } from '../commands.js';
import { endLinks } from '../links.js';
import {
  aPerson,
  DEAD_DOMAIN,
  hearersOf,
  hearsOf,
  isOpen,
  occasionsOf,
  toggleSeat,
} from '../model.js';
import { clubDate } from '../time.js';

const ADDRESSES = [
  name => `${name}@home.example.org`,
  name => `${name}@work.example.org`,
  () => 'family@example.org',
  name => `${name}@${DEAD_DOMAIN}`,
  () => null,
];

const addressesFor = name =>
  ADDRESSES.map(at => at(name.split(' ')[0].toLowerCase()));

const aNewName = oneOf(({ people, removed }) => [
  `Joiner${people.length + removed + 1}`,
]);

const aMember = test =>
  oneOf(({ people }) =>
    people.filter(person => person.role === 'member' && test(person)),
  );

/** Saves a change that ends someone's reply links for good. */
async function endAccess(model, secretary, person, change) {
  await secretary.patch(`/members/${person.id}`, change);
  Object.assign(person, change);
  endLinks(model, person);
}

export default {
  join: {
    weight: 2,
    given: {
      name: aNewName,
      email: oneOf((model, { name }) => addressesFor(name)),
    },
    says: ({ name, email }) => `${name} joins, with ${email ?? 'no address'}`,
    async run(model, { secretary }, facts) {
      model.people.push(aPerson(await secretary.post('/members', facts)));
    },
  },

  importMember: {
    weight: 2,
    given: { name: aNewName, committee: anAudience },
    says: ({ name, committee }) =>
      `An import adds ${name} to ${nameOfAudience(committee)}`,
    async run(model, { secretary }, { name, committee }) {
      const { saved } = await importRoster(
        secretary,
        `Name,E-mail,Committee\n${name},${addressesFor(name)[0]},${committee?.name ?? ''}`,
      );
      assert(saved, 'The import was not saved');
      const { items } = await secretary.get('/members');
      const person = aPerson(items.find(member => member.name === name));
      model.people.push(person);
      if (committee) toggleSeat(model, committee, person);
      for (const occasion of occasionsOf(model))
        if (occasion.invitedAt && hearsOf(model, occasion, person))
          occasion.waiting.add(person);
    },
  },

  importAddress: {
    weight: 1,
    given: {
      person: aMember(({ email }) => email?.endsWith('@home.example.org')),
    },
    says: ({ person }) =>
      `An import moves ${person.name} to their address at work`,
    async run(model, { secretary }, { person }) {
      const [, email] = addressesFor(person.name);
      const { saved } = await importRoster(
        secretary,
        `Name,E-mail,Company\n${person.name},${email},Harbour Tea`,
        {
          keepColumns: true,
          answers: JSON.stringify({ 'person:2': person.id }),
        },
      );
      assert(saved, 'The import was not saved');
      Object.assign(person, { email });
      endLinks(model, person);
    },
  },

  inviteImported: {
    weight: 2,
    given: {
      occasion: oneOf(model =>
        occasionsOf(model).filter(
          occasion => occasion.waiting.size > 0 && isOpen(model, occasion),
        ),
      ),
    },
    says: ({ occasion }) => `Those imported are invited to ${occasion.name}`,
    async run(model, { secretary }, { occasion }) {
      const { id, waiting, answers } = occasion;
      const noun = model.polls.includes(occasion) ? 'polls' : 'events';
      await secretary.post(`/${noun}/${id}/invite`);
      for (const person of hearersOf(model, occasion))
        if (!answers.has(person)) waiting.delete(person);
    },
  },

  changeAddress: {
    weight: 4,
    given: {
      person: aMember(() => true),
      email: oneOf((model, { person }) =>
        addressesFor(person.name).filter(email => email !== person.email),
      ),
    },
    says: ({ person, email }) =>
      `${person.name} now has ${email ?? 'no address'}`,
    run: (model, { secretary }, { person, email }) =>
      endAccess(model, secretary, person, { email }),
  },

  leave: {
    weight: 2,
    given: { person: aMember(({ active }) => active) },
    says: ({ person }) => `${person.name} leaves the club`,
    async run(model, { secretary }, { person }) {
      await endAccess(model, secretary, person, { active: false });
      for (const period of person.periods) period.to ??= clubDate(model.now);
    },
  },

  comeBack: {
    weight: 3,
    given: { person: aMember(({ active }) => !active) },
    says: ({ person }) => `${person.name} comes back`,
    async run(model, { secretary }, { person }) {
      await secretary.patch(`/members/${person.id}`, { active: true });
      Object.assign(person, { active: true });
      if (person.kind !== 'staff')
        person.periods.push({ from: clubDate(model.now), to: null });
    },
  },
};
