// The real server, in a process of its own: Jest's React Native world cannot load it.
import { once } from 'node:events';
import { migrate } from '../../../server/db/migrate.js';
import { withDatabase } from '../../support/database.js';
import { codeAfter, openHostedLogin } from '../../support/hostedLogin.js';
import { startTestServer } from '../../support/server.js';

const clubs = {};

const commandsFor = server => ({
  async reset() {
    await server.database.run(
      'with counts as (delete from rate_counts) delete from clubs',
    );
    return server.url;
  },
  async addClub(code, name) {
    const club = await server.addClub({ code, name });
    clubs[code] = { ...club, aiko: await club.addMember('Aiko') };
    return { id: club.id, memberId: clubs[code].aiko.id };
  },
  addMeeting: (code, facts) => clubs[code].addMeeting(facts),
  call: (code, who, method, ...request) => clubs[code][who][method](...request),
  async runJobs() {
    await server.runJobs();
    return server.push.sent.splice(0);
  },
  appLinkMailedTo: address =>
    /http\S+\/app\/\S+/.exec(
      server.mailbox.received.findLast(({ to }) => to === address).text,
    )[0],
  advanceClock: duration => server.clock.advance(duration),
  setClock: time => server.clock.set(time),
  async passLogin(address) {
    const query = Object.fromEntries(new URL(address).searchParams);
    const visit = await openHostedLogin(server.url, query.club, query);
    const code = await codeAfter(server.mailbox.received, () =>
      visit.submit({ contact: 'aiko@example.org' }),
    );
    return (await visit.submit({ code })).headers.location;
  },
  async statusWith(token) {
    const headers = { Authorization: `Bearer ${token}` };
    return (await server.nobody.tries.get('/home', undefined, headers)).status;
  },
});

await withDatabase(async databaseUrl => {
  await migrate(databaseUrl);
  const server = await startTestServer(databaseUrl);
  const commands = commandsFor(server);
  process.on('message', async ({ id, command, args }) => {
    try {
      process.send({ id, result: await commands[command](...args) });
    } catch (error) {
      process.send({ id, error: error.message });
    }
  });
  await once(process, 'disconnect');
  await server.stop();
});
