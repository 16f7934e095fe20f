import { expect, test as base } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const test = base.extend({
  async invited({ server, club }, provide) {
    const aiko = await club.addMember('Aiko');
    await aiko.put('/devices', { pushToken: 'aiko-phone', platform: 'ios' });
    const { id } = await club.addMeeting();
    await server.runJobs();
    const token = server.push.sent[0].message.replyToken;
    await provide({
      aiko,
      token,
      path: `/events/${id}`,
      tap: (answer, more) =>
        server.nobody.tries.post('/reply', { token, answer, ...more }),
    });
  },
});

test('a token replies without a sign-in, and again to change the answer', async ({
  club,
  invited,
}) => {
  expect(invited.token).toHaveLength(21);
  await invited.tap('attend');
  expect(await invited.tap('absent')).toMatchObject({
    status: 200,
    body: { answer: 'absent' },
  });
  expect((await club.secretary.get(invited.path)).tally).toMatchObject({
    attending: [],
    absent: [{ name: 'Aiko', via: 'notification' }],
  });
});

test('tokens that are looked up together each find their own link, or none', async ({
  server,
  invited: { aiko, token },
}) => {
  const other = await server.database.one(
    'select token, member_id as id from personal_links where token <> $token',
    { token },
  );
  const links = await server.parts.links.loadMany([
    '{"a",\\',
    other.token,
    token,
    token,
  ]);
  expect(links.map(link => link?.memberId)).toEqual([
    undefined,
    other.id,
    aiko.id,
    aiko.id,
  ]);
});

test('a retried action never overwrites a newer answer', async ({
  invited,
}) => {
  await invited.aiko.put(`${invited.path}/response`, { answer: 'attend' });
  expect(
    (await invited.tap('absent', { tappedMsAgo: 60_000 })).body.answer,
  ).toBe('attend');
});

test('a reply with no comment keeps the earlier one, and a blank one clears it', async ({
  invited,
}) => {
  const reply = body => invited.aiko.put(`${invited.path}/response`, body);
  await reply({ answer: 'absent', comment: 'Travelling' });
  expect((await invited.tap('absent')).body.comment).toBe('Travelling');
  expect((await reply({ answer: 'attend', comment: '' })).comment).toBeNull();
});

test('a comment is counted as a person counts it', async ({ invited }) => {
  const statusOf = async comment =>
    (
      await invited.aiko.tries.put(`${invited.path}/response`, {
        answer: 'attend',
        comment,
      })
    ).status;
  expect(await statusOf('👨‍👩‍👧‍👦'.repeat(200))).toBe(200);
  expect(await statusOf('あ'.repeat(201))).toBe(400);
});

test('after the deadline the answer stands and cannot change', async ({
  server,
  invited,
}) => {
  await invited.tap('absent');
  server.clock.set('2027-04-12T12:00:01+09:00');
  expect(await invited.tap('attend', { tappedMsAgo: 5000 })).toMatchObject({
    status: 409,
    body: { message: 'Deadline passed' },
  });
  expect(await invited.aiko.get(invited.path)).toMatchObject({
    open: false,
    myResponse: { answer: 'absent' },
  });
});

test('a token follows the event’s current deadline', async ({
  server,
  club,
  invited,
}) => {
  server.clock.set('2027-04-12T13:00:00+09:00');
  await club.secretary.patch(invited.path, { deadlineAt: '2027-04-13T09:00' });
  expect((await invited.tap('attend')).status).toBe(200);
});

test('a token saves nothing for a cancelled event or a deactivated member', async ({
  club,
  invited,
}) => {
  await club.secretary.post(`${invited.path}/cancel`);
  expect(await invited.tap('attend')).toMatchObject({
    status: 409,
    body: { code: 'eventCancelled' },
  });
  await club.secretary.patch(`/members/${invited.aiko.id}`, { active: false });
  expect((await invited.tap('attend')).status).toBe(404);
});

test('guests add to the head count only while their member attends', async ({
  club,
  invited,
}) => {
  const tally = async () => (await club.secretary.get(invited.path)).tally;
  await invited.aiko.put(`${invited.path}/response`, {
    answer: 'attend',
    guests: 2,
  });
  await invited.tap('attend');
  expect(await tally()).toMatchObject({ guests: 2, headCount: 3 });
  await invited.tap('absent');
  expect(await tally()).toMatchObject({ guests: 0, headCount: 0 });
});

test('someone who replied before the invitation hears of a change and a cancellation', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting({ inviteAt: '2027-04-10T09:00' });
  await aiko.put(`/events/${id}/response`, { answer: 'attend' });

  await club.secretary.patch(`/events/${id}`, { place: 'Town Hall' });
  const mail = await nextMail(server);
  expect(mail).toMatchObject([{ to: aiko.email }]);
  expect(await server.nobody.get(replyLinkIn(mail[0]))).toContain('Town Hall');

  await club.secretary.post(`/events/${id}/cancel`);
  expect(await nextMail(server)).toMatchObject([
    { to: aiko.email, subject: expect.stringMatching(/cancelled/i) },
  ]);
});

test('an edit leaves what it does not name, and stops at what another has changed', async ({
  server,
  invited: { aiko, path, tap },
}) => {
  const edit = body => aiko.tries.put(`${path}/response`, body);
  const late = { comment: 'Late', was: { comment: null } };
  expect((await edit(late)).status).toBe(404);

  await edit({ answer: 'attend', guests: 3 });
  expect((await edit({ comment: 'Late' })).status).toBe(400);
  expect((await edit(late)).body).toMatchObject({
    answer: 'attend',
    comment: 'Late',
    guests: 3,
  });
  expect(await edit({ guests: 1, was: { guests: 0 } })).toMatchObject({
    status: 409,
    body: { code: 'editedMeanwhile', current: { guests: 3 } },
  });

  expect((await tap('absent')).body).toMatchObject({ guestsCleared: 3 });
  expect((await edit({ guests: 4, was: { guests: 3 } })).body).toMatchObject({
    answer: 'absent',
    guests: 0,
    guestsCleared: 4,
  });
  server.clock.set('2027-04-12T12:00:01+09:00');
  expect((await edit(late)).body.code).toBe('deadlinePassed');
});
