import { queueDueMessages } from '../../server/jobs/scheduler.js';
import {
  inEventAudience,
  inPollAudience,
} from '../../server/queries/audience.js';
import { listClubsDue } from '../../server/queries/unscoped/schedule.js';
import { expect, test } from '../support/fixtures.js';
import { inboxOf } from '../support/inbox.js';
import { aPoll } from '../support/polls.js';

const schedule = ({ parts }) =>
  queueDueMessages(parts, new AbortController().signal);

const subjectsTold = async member =>
  (await inboxOf(member))
    .map(({ eventId, pollId }) => eventId ?? pollId)
    .sort();

test('every table that an audience is read from has the audience_check trigger', async ({
  server: { database },
  club,
}) => {
  const plan = await database.forClub(club).one(
    `explain (format json) select $now::timestamptz from events e, polls p, members m
     where ${inEventAudience('e', 'm')} and ${inPollAudience('p', 'm')}`,
    { now: new Date() },
  );
  const read = JSON.stringify(plan).match(/(?<="Relation Name":")\w+/g);
  const { watched } = await database.one(
    `select array_agg(tgrelid::regclass::text) as watched
     from pg_trigger where tgname = 'audience_check'`,
  );
  expect(read).toContain('members');
  expect(read.filter(table => !watched.includes(table))).toEqual([]);
});

test('a club is checked after a write and as its day begins, and at no other time', async ({
  server,
  club,
}) => {
  const { database, clock } = server;
  const due = () => listClubsDue(database, clock.now());
  await club.addMeeting();
  await schedule(server);
  clock.set('2027-04-05T23:59:00+09:00');
  expect(await due()).toEqual([]);

  clock.advance({ minutes: 1 });
  expect(await due()).toHaveLength(1);
  await schedule(server);
  expect(await due()).toEqual([]);

  await database.run(`update members set email = 'recovered@example.org'`);
  await Promise.all([schedule(server), schedule(server), schedule(server)]);
  await schedule(server);
  expect(await inboxOf(club.secretary)).toHaveLength(2);
  expect(await due()).toEqual([]);
});

test('an event that fails, or that someone holds, keeps back no other', async ({
  server,
  club,
}) => {
  const { database } = server;
  const [broken, held, ...sound] = [
    await club.addMeeting(),
    await club.addMeeting(),
    await club.addMeeting({ inviteAt: '2027-04-05T10:00' }),
    await club.secretary.post('/polls', aPoll()),
  ].map(({ id }) => id);
  const aiko = await club.addMember('Aiko');
  server.clock.advance({ hours: 1 });

  await database.run(
    `alter table messages add constraint broken check (event_id <> '${broken}') not valid`,
  );
  const failure = await database.transaction(async holder => {
    await holder.run('select from events where id = $held for update', {
      held,
    });
    return schedule(server).catch(error => error);
  });
  await database.run('alter table messages drop constraint broken');
  expect(failure).toMatchObject({ constraint: 'broken' });
  expect(await subjectsTold(aiko)).toEqual(sound.sort());

  await schedule(server);
  expect(await subjectsTold(aiko)).toEqual([broken, held, ...sound].sort());
});
