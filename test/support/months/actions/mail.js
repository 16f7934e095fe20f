import fc from 'fast-check';
import { mailResumesAt } from '../messages.js';
import { HOUR } from '../time.js';

const FAULTS = [
  ['data', '550 5.4.5 Daily sending quota exceeded'],
  ['data', '451 4.3.0 Try again later'],
  ['recipient', '450 4.7.1 Sending too fast'],
  ['recipient', '554 5.7.1 Relay access denied'],
  ['sender', '550 5.7.1 Sender not allowed'],
  ['login', '454 4.7.0 Too many login attempts'],
  ['login', '535 5.7.8 Password not accepted'],
  ['connection', '421 4.3.2 Service not available'],
];

export default {
  breakMail: {
    weight: 3,
    given: { fault: fc.constantFrom(...FAULTS), hours: fc.constantFrom(1, 25) },
    when: model => model.now >= mailResumesAt(model),
    says: ({ fault: [step, reply], hours }) =>
      `For ${hours} h, SMTP refuses the ${step} with "${reply}"`,
    run(model, { server }, { fault, hours }) {
      server.mailbox.refuse(...fault);
      Object.assign(model, { outage: { endsAt: model.now + hours * HOUR } });
    },
  },
};
