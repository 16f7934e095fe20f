import { test as base, expect } from '../support/fixtures.js';
import {
  codeAfter,
  openHostedLogin,
  signInByMail,
} from '../support/hostedLogin.js';
import { startTestServer } from '../support/server.js';
import { askForCode } from '../support/signInSteps.js';

const test = base.extend({
  /** A second server, which takes the caller's network from a proxy's header. */
  async proxied({ databaseUrl, server: { clock } }, provide) {
    const proxied = await startTestServer(
      databaseUrl,
      { clock },
      { trustProxy: 1 },
    );
    await provide(proxied);
    await proxied.stop();
  },
});

const visitFrom = ({ url }, network) =>
  openHostedLogin(url, 'sakura', {
    headers: { 'X-Forwarded-For': `192.0.2.${network}` },
  });

/** How many of seven requests for a code, each on a new visit, are taken. */
async function countTaken(server, contact, network = 1) {
  const answers = await Promise.all(
    Array.from({ length: 7 }, async () =>
      (await visitFrom(server, network)).submit({ contact }),
    ),
  );
  return answers.filter(({ status }) => status === 200).length;
}

test('an address gets five codes from a network and 30 from all, known or not', async ({
  proxied,
  club,
}) => {
  const { email } = club.secretary;
  const visit = await visitFrom(proxied, 1);
  const code = await codeAfter(proxied.mailbox.received, () =>
    visit.submit({ contact: email }),
  );
  await visit.submit({ code });
  await visit.redeem();

  for (const contact of [email, 'stranger@example.org']) {
    const taken = [];
    for (const network of '1234567')
      taken.push(await countTaken(proxied, contact, network));
    expect(taken).toEqual([5, 5, 5, 5, 5, 5, 0]);
  }
});

test('six members who share an address sign in one after another', async ({
  server,
  club,
}) => {
  const email = 'office@example.org';
  const members = [];
  for (const name of 'ABCDEF')
    members.push(await club.addMember(name, { email }));

  for (const { id } of members) {
    const { visit, code } = await askForCode(server, email);
    await visit.submit({ code });
    await visit.submit({ memberId: id });
    expect((await visit.redeem()).body.member.id).toBe(id);
  }
});

test('asking too often while mail is down still gets her in, which gives one code back', async ({
  server,
  club,
}) => {
  const contact = club.secretary.email;
  const visit = await openHostedLogin(server.url, club.code);
  const form = visit.page;
  const ask = () => visit.submit({ contact }, form);
  server.mailbox.refuse('connection', '421 4.3.2 Down');
  await Promise.all([ask(), ask(), ask(), ask(), ask()]);
  await server.runJobs();

  expect(await ask()).toMatchObject({
    status: 429,
    body: expect.stringContaining('one you have already asked for'),
  });
  server.mailbox.accept();
  server.clock.advance({ minutes: 3 });
  const code = await codeAfter(server.mailbox.received, server.runJobs);
  await visit.submit({ code });
  expect((await visit.redeem()).status).toBe(200);
  expect(await countTaken(server, contact)).toBe(1);
});

test('codes that an outage outlasts lock nobody out, and every address gets more alike', async ({
  server: { clock },
  proxied,
  club,
}) => {
  const contacts = [club.secretary.email, 'stranger@example.org'];
  const takenFrom = network =>
    Promise.all(contacts.map(one => countTaken(proxied, one, network)));
  proxied.mailbox.refuse('connection', '421 4.3.2 Down');
  expect(await takenFrom(1)).toEqual([5, 5]);
  await proxied.runJobs();
  expect(await takenFrom(1)).toEqual([0, 0]);

  clock.advance({ minutes: 11 });
  await proxied.runJobs();
  proxied.mailbox.accept();
  const taken = [];
  for (const network of '1112223') taken.push(await takenFrom(network));
  expect(taken).toEqual([7, 3, 0, 7, 7, 1, 0].map(count => [count, count]));
  await proxied.runJobs();
  expect(proxied.mailbox.received).toHaveLength(25);

  clock.advance({ minutes: 61 });
  expect(await takenFrom(1)).toEqual([5, 5]);
});

test('she gets in after the restart that mends the mail account, and loses her codes', async ({
  server,
  club,
  databaseUrl,
}) => {
  const { id, email } = club.secretary;
  const broken = await startTestServer(databaseUrl, { clock: server.clock });
  broken.mailbox.refuse('login', '535 5.7.8 Wrong password');
  const taken = await countTaken(broken, email).finally(broken.stop);
  expect(taken).toBe(5);
  expect(await signInByMail(server, club.code, email)).toMatchObject({ id });
});

test('a code of the last hour gives nothing back to this one', async ({
  server,
  club,
}) => {
  const { email } = club.secretary;
  await askForCode(server, email);
  server.clock.advance({ minutes: 59 });
  const { visit, code } = await askForCode(server, email);
  server.clock.advance({ minutes: 2 });
  expect(await countTaken(server, email)).toBe(5);

  await visit.submit({ code });
  expect((await visit.redeem()).status).toBe(200);
  expect(await countTaken(server, email)).toBe(0);
});
