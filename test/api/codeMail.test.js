import { expect, test } from '../support/fixtures.js';
import { codeAfter, openHostedLogin } from '../support/hostedLogin.js';
import { addMembers, readersAfter } from '../support/mail.js';

async function askForCode(server, club, { email }) {
  const visit = await openHostedLogin(server.url, club.code);
  await visit.submit({ contact: email });
  await server.runJobs();
  return visit;
}

test('a code that is turned away comes on the next try, and is kept nowhere', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  mailbox.refuse('data', '451 4.3.0 Try again later');
  const visit = await askForCode(server, club, club.secretary);
  expect(mailbox.refused).toHaveLength(1);
  const { stored } = await server.database.one(
    `select schema_to_xml('public', false, false, '')::text as stored`,
  );

  mailbox.accept();
  server.clock.advance({ seconds: 6 });
  const code = await codeAfter(mailbox.received, server.runJobs);
  expect(stored).toContain(club.secretary.email);
  expect([stored, ...server.logged].join()).not.toContain(code);
  await visit.submit({ code });
  expect((await visit.redeem()).status).toBe(200);
  expect(await readersAfter(server, { minutes: 1 })).toEqual(['secretary']);
});

test('waiting codes share their tries at a refused login, and none outlives its ten minutes', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  const [late, ...early] = await addMembers(club, [...'abcd']);
  mailbox.refuse('login', '454 4.7.0 Later');
  for (const member of early) await askForCode(server, club, member);
  for (let seconds = 0; seconds < 300; seconds += 10)
    await readersAfter(server, { seconds: 10 });
  expect(mailbox.refused.length).toBeLessThanOrEqual(early.length + 7);

  await askForCode(server, club, late);
  mailbox.accept();
  expect(await readersAfter(server, { minutes: 6 })).toEqual(['a']);
});

test('a code does not wait for a hold, and ends it by getting through', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  mailbox.refuse('data', '550 5.4.5 Quota exceeded');
  await club.addMeeting({ title: 'Lunch' });
  await server.runJobs();

  mailbox.accept();
  await askForCode(server, club, club.secretary);
  expect(mailbox.received.map(({ subject }) => subject.split(': ')[1])).toEqual(
    ['your sign-in code', 'Lunch'],
  );
});
