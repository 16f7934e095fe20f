import { createLog } from '../../server/log.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { openHostedLogin } from '../support/hostedLogin.js';
import { routeCases, send } from '../support/routeCases/index.js';
import { startTestServer } from '../support/server.js';

const lines = [];
const log = createLog('trace', { write: line => lines.push(line) });

test.use({ handedIn: { log } });

const textsIn = value =>
  value instanceof Object ? Object.values(value).flatMap(textsIn) : [value];

// With no database, every signed-in route fails at the same place.
const carriesSecrets = ({ access, route }) =>
  access === 'public' || route === 'POST /members';

/** Each sender fails, and quotes what it was given, as real ones do. */
function breakSenders(server) {
  const refuse = async given => {
    throw Object.assign(
      new Error(`Not taken:\n    at ${JSON.stringify(given)}`),
      { responseCode: 550 },
    );
  };
  Object.assign(server.mailbox, { screen: refuse });
  Object.assign(server.sms, { send: refuse });
  Object.assign(server.push, { send: refuse });
}

test('no token, code, name or contact is logged at any level, whatever fails', async ({
  server,
  databaseUrl,
}) => {
  const club = await addFullClub(server);
  const { aiko, ben, secretary } = club;
  await ben.put('/devices', { pushToken: 'bens-phone', platform: 'ios' });
  breakSenders(server);

  for (const { access, route, requestFor } of routeCases)
    await send(await club.callerWith(access), route, requestFor(club));

  const cutOff = await startTestServer(`${databaseUrl}_gone`, { log });
  const headers = { Authorization: `Bearer ${secretary.token}` };
  for (const { route, requestFor } of routeCases.filter(carriesSecrets)) {
    const request = requestFor(club);
    const { status } = await send(cutOff.nobody, route, {
      ...request,
      headers: { ...request.headers, ...headers },
    });
    const needsDatabase = !route.includes('/.well-known/');
    expect.soft(status, route).toBe(needsDatabase ? 503 : 200);
  }
  await cutOff.stop();
  await (
    await openHostedLogin(server.url, club.code)
  ).submit({ contact: aiko.phone });
  await server.runJobs();

  // PostgreSQL quotes the whole row that breaks a constraint.
  await server.database.run(
    'alter table members add constraint broken check (false) not valid',
  );
  const { status } = await secretary.tries.patch(`/members/${aiko.id}`, {
    kana: 'あいこ',
  });
  await server.database.run('alter table members drop constraint broken');

  expect(status).toBe(500);
  expect(lines.map(line => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining([
      'request failed',
      'sign-in code not sent',
      'mail not sent',
      'push not sent',
    ]),
  );
  const secrets = [
    ...textsIn(club.keys),
    secretary.token,
    aiko.phone,
    'bens-phone',
    '@example.org',
    'Aiko',
    'Setsuko',
    'In hospital',
  ];
  expect(secrets.filter(secret => lines.join().includes(secret))).toEqual([]);
});
