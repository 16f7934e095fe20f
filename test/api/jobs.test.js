import { runJobs } from '../../server/jobs/runner.js';
import { expect, test } from '../support/fixtures.js';
import { inboxOf } from '../support/inbox.js';

test('a job that keeps failing is reported once a minute, and when it recovers', async ({
  server,
}) => {
  let turns = 0;
  function run() {
    turns += 1;
    server.clock.advance({ seconds: 10 });
    if (turns <= 12) throw new Error('Down');
  }
  const stop = runJobs([{ name: 'flaky', everyMs: 1, run }], server.parts);
  await expect
    .poll(() => turns)
    .toBeGreaterThan(14)
    .finally(stop);
  expect(server.logged.map(line => JSON.parse(line).msg)).toEqual([
    'job failed',
    'job failed',
    'job recovered',
  ]);
});

test('one club’s failure does not keep back another’s reminders', async ({
  server,
  club,
}) => {
  const { database } = server;
  const clubs = [club, await server.addClub({ code: 'other' })];
  const remindersIn = async ({ secretary }, { id }) =>
    (await inboxOf(secretary)).filter(
      ({ kind, eventId }) => kind === 'reminder' && eventId === id,
    );

  // Each fails in turn, since either may come first.
  for (const [broken, sound] of [clubs, clubs.toReversed()]) {
    server.clock.set('2027-04-05T10:00:00+09:00');
    await broken.addMeeting();
    const meeting = await sound.addMeeting();
    await database.run(
      `alter table messages add constraint broken check (club_id <> '${broken.id}') not valid`,
    );
    server.clock.set('2027-04-10T13:00:00+09:00');
    const failure = await server.runJobs().catch(error => error);
    await database.run('alter table messages drop constraint broken');

    expect(failure).toMatchObject({ constraint: 'broken' });
    expect(await remindersIn(sound, meeting)).toHaveLength(1);
  }
});
