import assert from 'node:assert/strict';
import { oneOf } from '../commands.js';
import { mailResumesAt, welcome } from '../messages.js';
import { activePeople, isReachable } from '../model.js';

export default {
  sendWelcome: {
    weight: 1,
    given: { person: oneOf(model => activePeople(model).filter(isReachable)) },
    // The model does not say whether a held welcome has left yet.
    when: model => model.now >= mailResumesAt(model),
    says: ({ person }) => `${person.name} is sent the welcome`,
    async run(model, { secretary }, { person }) {
      const answer = await secretary.post(`/members/${person.id}/welcome`);
      assert.deepEqual(answer, { sent: 1 });
      welcome(model, person);
    },
  },
};
