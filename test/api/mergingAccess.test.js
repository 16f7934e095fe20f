import { addCommittee } from '../support/committees.js';
import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { inboxOf } from '../support/inbox.js';
import { nextHeadlines } from '../support/invitations.js';
import { aPoll } from '../support/polls.js';
import {
  merge,
  mergeOf,
  outcomeOf,
  previewMerge,
  reply,
} from '../support/removal.js';
import { askForCode } from '../support/signInSteps.js';

test('a merge ends the duplicate’s sign-ins, codes, links and feed, and none of the kept person’s', async ({
  server,
  club,
}) => {
  const { tries } = server.nobody;
  const people = [await club.addMember('Aiko'), await club.addMember('Twin')];
  await club.addMeeting();
  const checks = [];
  for (const person of people) {
    const [{ replyToken }] = await inboxOf(person);
    const feed = await turnOnFeed(person);
    const { visit, code } = await askForCode(server, person.email);
    checks.push(
      () => person.tries.get('/home'),
      () => tries.get(`/r/${replyToken}`),
      () => tries.get(feed),
      () => visit.submit({ code }),
    );
  }

  await merge(club, ...people);

  const answers = await Promise.all(checks.map(check => check()));
  expect(answers.map(({ status }) => status)).toEqual([
    200, 200, 200, 303, 401, 404, 404, 400,
  ]);
});

test('a merge invites again only where the person is left with no way to reply, and loses no waiting news', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const twin = await club.addMember('Twin');
  const { id: committeeId } = await addCommittee(club, 'Youth', [twin]);
  const gathering = title =>
    club.addMeeting({ title, type: 'committee', committeeId });
  await club.addMeeting();
  await club.secretary.post('/polls', aPoll({ committeeId }));
  await reply(twin, await gathering('Answered'), 'attend');
  await gathering('Unanswered');
  const calledOff = await gathering('Picnic');
  await nextHeadlines(server);
  await club.secretary.post(`/events/${calledOff.id}/cancel`);

  expect((await previewMerge(club, aiko, twin)).after.invitations).toBe(2);
  await merge(club, aiko, twin);

  expect(await nextHeadlines(server)).toEqual([
    expect.stringMatching(/^aiko: Cancelled.*Picnic/),
    'aiko: Date poll – Spring dinner',
    'aiko: Unanswered',
  ]);
});

test('a merge passes on no right, brings none back, and keeps the secretariat', async ({
  club,
}) => {
  const { secretary } = club;
  const trusted = { role: 'secretariat', duties: ['reports'] };
  const plain = { role: 'member', duties: [], active: true };
  const aiko = await club.addMember('Aiko');
  expect(
    await merge(club, aiko, await club.addMember('Twin', trusted)),
  ).toMatchObject(plain);

  const former = await club.addMember('Former', { ...trusted, active: false });
  expect(
    await merge(club, former, await club.addMember('Returned')),
  ).toMatchObject(plain);

  expect(
    outcomeOf(await secretary.tries.post(...mergeOf(aiko, secretary))),
  ).toEqual([409, 'mergingSelf']);
  expect(await merge(club, secretary, aiko)).toMatchObject({
    role: 'secretariat',
  });
});
