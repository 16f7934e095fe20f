import { expect, test } from '../support/fixtures.js';
import { addNotice } from '../support/documents.js';
import {
  addMembers,
  heldSince,
  nextReaders,
  readersAfter,
  unreachedAt,
} from '../support/mail.js';
import { startTestServer } from '../support/server.js';

const NAMES = [...'abcdefghijk'];
const EVERYONE = [...NAMES, 'secretary'];
const except = (...names) => EVERYONE.filter(name => !names.includes(name));
const among =
  (...names) =>
  to =>
    names.includes(to.split('@')[0]);

test.beforeEach(({ club }) => addMembers(club, NAMES));

for (const [step, reply] of [
  ['connection', '421 4.3.2 Too many connections'],
  ['login', '454 4.7.0 Too many login attempts'],
  ['login', '535 5.7.8 Wrong password'],
  ['sender', '550 5.1.1 No such sender'],
  ['recipient', '554 5.7.1 Relay access denied'],
  ['recipient', '550 Relay not permitted'],
  ['data', '550 5.4.5 Daily user sending limit exceeded'],
  ['data', '554 5.2.0 SubmissionQuotaExceededException'],
  ['data', '451 Slow down'],
]) {
  test(`“${reply}” at ${step} holds the outbox for as long as it takes, and blames nobody`, async ({
    server,
    club,
  }) => {
    const { mailbox } = server;
    mailbox.refuse(step, reply);
    const event = await club.addMeeting({ reminderOffsetsHours: [] });
    await server.runJobs();
    expect(mailbox.refused.splice(0).length).toBeLessThanOrEqual(4);

    for (const wait of [{ seconds: 9 }, { days: 1 }, { days: 3 }]) {
      await readersAfter(server, wait);
      expect(mailbox.refused.splice(0)).toHaveLength(1);
      expect(await heldSince(club)).toMatch(/^2027-04-05T09:00/);
      expect(await unreachedAt(club, event)).toEqual([]);
    }

    mailbox.accept();
    expect(await readersAfter(server, { minutes: 15 })).toEqual(EVERYONE);
    expect(await heldSince(club)).toBeNull();
    expect(await readersAfter(server, { hours: 1 })).toEqual([]);
  });
}

test('a refused login is tried a few times in five minutes, by all servers together', async ({
  server,
  club,
  databaseUrl,
}) => {
  const servers = [
    server,
    await startTestServer(databaseUrl, { clock: server.clock }),
  ];
  servers.forEach(({ mailbox }) => mailbox.refuse('login', '454 4.7.0 Later'));
  await club.addMeeting();
  await server.runJobs();
  for (let seconds = 0; seconds < 300; seconds += 5) {
    server.clock.advance({ seconds: 5 });
    await Promise.all(servers.map(({ runJobs }) => runJobs()));
  }
  await servers[1].stop();
  const logins = servers.flatMap(({ mailbox }) => mailbox.refused);
  expect(logins.length).toBeGreaterThan(5);
  expect(logins.length).toBeLessThanOrEqual(9);
});

for (const reply of ['550 5.4.5 Quota exceeded', '550 Hourly limit reached']) {
  test(`a quota of five that says “${reply}” gives everyone one mail, five at a time`, async ({
    server,
    club,
  }) => {
    let left = 0;
    server.mailbox.refuse('recipient', reply, () => {
      left -= 1;
      return left < 0;
    });
    await addMembers(club, ['x', 'y', 'z']);
    const event = await club.addMeeting();
    const readers = [];
    for (const total of [5, 10, 15]) {
      left = 5;
      readers.push(...(await readersAfter(server, { hours: 1 })));
      expect(readers).toHaveLength(total);
      expect(await unreachedAt(club, event)).toEqual([]);
    }
    expect(readers.sort()).toEqual([...EVERYONE, 'x', 'y', 'z']);
  });
}

for (const [reply, names] of [
  ['550 5.1.1 No such user', ['a', 'b', 'c', 'd']],
  ['550 No such user', ['a', 'b', 'k']],
]) {
  test(`“${reply}” for ${names} is final, and stops nobody else`, async ({
    server,
    club,
  }) => {
    server.mailbox.refuse('recipient', reply, among(...names));
    const event = await club.addMeeting();
    expect(await nextReaders(server)).toEqual(except(...names));
    expect(await unreachedAt(club, event)).toMatchObject(
      names.map(name => ({ name, reason: 'refused' })),
    );
    expect(await heldSince(club)).toBeNull();
    server.mailbox.accept();
    expect(await readersAfter(server, { hours: 1 })).toEqual([]);
  });
}

test('reminding three addresses that are known to be dead does not hold the outbox', async ({
  server,
  club,
}) => {
  const dead = ['a', 'b', 'k'];
  server.mailbox.refuse('recipient', '550 No such user', among(...dead));
  const event = await club.addMeeting();
  await nextReaders(server);
  const path = `/events/${event.id}`;
  const { tally } = await club.secretary.get(path);
  for (const { memberId, name } of tally.noReply)
    if (!dead.includes(name))
      await club.secretary.put(`${path}/responses/${memberId}`, {
        answer: 'attend',
      });

  await club.secretary.post(`${path}/remind`);
  await server.runJobs();
  expect(await heldSince(club)).toBeNull();
  expect(await unreachedAt(club, event)).toHaveLength(3);
});

for (const [step, reply] of [
  ['data', '554 5.7.1 Looks like spam'],
  ['data', '550 5.4.5 Quota exceeded'],
  ['recipient', '452 4.2.2 Mailbox full'],
  ['recipient', '421 Closing down'],
]) {
  test(`one mail that gets “${reply}” holds up no other, and goes in the end`, async ({
    server,
    club,
  }) => {
    server.mailbox.refuse(step, reply, among('a'));
    const event = await club.addMeeting();
    const readers = [
      ...(await nextReaders(server)),
      ...(await readersAfter(server, { seconds: 6 })),
    ];
    expect(readers.sort()).toEqual(except('a'));
    await readersAfter(server, { hours: 1 });
    await readersAfter(server, { hours: 1 });
    expect(await unreachedAt(club, event)).toEqual([]);

    await addNotice(await server.addClub({ code: 'other' }));
    expect(await readersAfter(server, { seconds: 6 })).toHaveLength(1);

    server.mailbox.accept();
    expect(await readersAfter(server, { minutes: 15 })).toEqual(['a']);
  });
}

test('a notice that is disliked for everyone does not hold up an invitation', async ({
  server,
  club,
}) => {
  server.mailbox.refuse('data', '554 5.7.1 Looks like spam', (_, { subject }) =>
    subject.includes('Raffle'),
  );
  await addNotice(club, { title: 'Raffle' });
  await club.addMeeting();
  await server.runJobs();
  expect(await readersAfter(server, { seconds: 6 })).toEqual(EVERYONE);
  expect(await heldSince(club)).toBeNull();
});
