import { aMeeting } from '../support/clubs.js';
import { addCommittee } from '../support/committees.js';
import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll } from '../support/polls.js';

/** A club with Aiko on its Youth committee, and its code in all else that it has. */
async function addYouthClub(server, code) {
  const club = await server.addClub({ code, name: code });
  const aiko = await club.addMember('Aiko', { position: `${code} treasurer` });
  const youth = await addCommittee(club, 'Youth', [
    aiko,
    await club.addMember(`${code} friend`),
  ]);
  const facts = { title: `${code} outing`, committeeId: youth.id };
  await club.addMeeting({ ...facts, type: 'committee' });
  const poll = await club.secretary.post('/polls', aPoll(facts));
  return { ...club, aiko, youth, poll };
}

test('two clubs that share a committee’s name and a member’s address see nothing of each other', async ({
  server,
}) => {
  const east = await addYouthClub(server, 'eastside');
  const west = await addYouthClub(server, 'westside');

  for (const path of [
    '/members',
    '/members/export?format=csv',
    '/committees',
    '/polls',
    '/events?from=2027-04-01&to=2027-04-30',
    await turnOnFeed(east.aiko),
  ]) {
    const seen = JSON.stringify(await east.secretary.get(path));
    expect(seen, path).toContain('eastside');
    expect(seen, path).not.toMatch(new RegExp(`westside|${west.youth.id}`));
  }

  const { tries } = east.secretary;
  const committeeId = west.youth.id;
  for (const { status } of [
    await tries.get(`/polls/${west.poll.id}`),
    await tries.get(`/committees/${committeeId}`),
    await tries.delete(`/committees/${committeeId}`),
    await tries.post('/polls', aPoll({ committeeId })),
    await tries.post('/events', aMeeting({ type: 'committee', committeeId })),
  ]) {
    expect(status).toBe(404);
  }
});

test('an import matches only its own club’s members and committees', async ({
  server,
}) => {
  const east = await addYouthClub(server, 'eastside');
  const west = await addYouthClub(server, 'westside');
  const before = await west.secretary.get('/members');

  const rows = [
    'Name,E-mail,Position,Committee',
    'Aiko,aiko@example.org,President,Youth',
    'westside friend,westside.friend@example.org,,Youth',
  ];
  const form = new FormData();
  form.set('commit', 'true');
  form.set('file', new Blob([rows.join('\n')]), 'roster.csv');

  expect(await east.secretary.post('/members/import', form)).toMatchObject({
    created: 1,
    updated: 1,
  });
  expect(
    (await east.secretary.get(`/committees/${east.youth.id}`)).members,
  ).toHaveLength(3);
  expect(await west.secretary.get('/members')).toEqual(before);
});
