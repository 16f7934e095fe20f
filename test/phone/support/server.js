import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { START } from '../../support/clock.js';
import { phone } from './phone.js';

let child;

/** Runs one of the commands in serverProcess.js. */
export async function server(command, ...args) {
  const id = randomUUID();
  child.send({ id, command, args });
  const [{ result, error }] = await once(child, id);
  if (error) throw new Error(error);
  return result;
}

/** A club with a `secretary` and the member `aiko`, who both call the API from elsewhere. */
export async function addClub(code = 'sakura', name = 'Sakura Club') {
  const callerAs = who =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map(method => [
        method,
        (...request) => server('call', code, who, method, ...request),
      ]),
    );
  return {
    ...(await server('addClub', code, name)),
    code,
    secretary: callerAs('secretary'),
    aiko: callerAs('aiko'),
    addMeeting: (facts = {}) => server('addMeeting', code, facts),
  };
}

beforeAll(() => {
  child = fork(require.resolve('./serverProcess.js'));
  child.on('message', answer => child.emit(answer.id, answer));
});

beforeEach(async () => {
  phone.apiUrl = await server('reset');
  await server('setClock', START);
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});
