import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { addYouth, IN_2026, seat, seatsIn } from '../support/years.js';

test('To do offers next year as this one ends, until it is saved', async ({
  server,
  club,
}) => {
  const offered = async () =>
    (await club.secretary.get('/todo')).yearToPrepareFrom;
  server.clock.set('2027-05-02T00:00:01+09:00');
  expect(await offered()).toBeNull();
  const { chie, path } = await addYouth(club);
  expect(await offered()).toBe('2027-07-01');
  server.clock.set('2027-05-01T23:59:00+09:00');
  expect(await offered()).toBeNull();

  server.clock.set('2027-06-30T09:00:00+09:00');
  await club.secretary.patch('/seats', { year: 2027 });
  expect(await offered()).toBeNull();
  await club.secretary.patch(path, { members: [] });
  await club.secretary.patch(`/members/${chie.id}`, { position: 'Treasurer' });
  expect(await seatsIn(chie, 2027)).toEqual(IN_2026);
});

test('a year is saved whole or not at all', async ({ server, club }) => {
  const { aiko, ben, chie, id } = await addYouth(club);
  const { secretary: stranger } = await server.addClub({ code: 'other' });
  const officers = [
    seat(aiko, 'Archivist'),
    seat(ben, '幹事'),
    seat(chie, 'President'),
  ];
  const save = more =>
    club.secretary.tries.patch('/seats', {
      year: 2027,
      officers: { members: officers },
      ...more,
    });

  for (const [more, status] of [
    [{ committees: [{ id, members: [seat(stranger)] }] }, 404],
    [{ committees: [{ id: stranger.id, members: [] }] }, 404],
    [{ committees: [{ id, members: [seat(ben, 'king')] }] }, 400],
    [{ officers: { members: [seat(ben, ' ')] } }, 400],
    [
      {
        officers: { members: [seat(ben, 'President'), seat(ben, 'Treasurer')] },
      },
      400,
    ],
  ])
    expect((await save(more)).status).toBe(status);
  expect(await seatsIn(ben, 2027)).toEqual(IN_2026);

  await save();
  expect((await seatsIn(ben, 2027)).Officers).toBe(
    'Chie President, Ben 幹事, Aiko Archivist',
  );
});

test('two edits of a year combine, unless both change one committee or the officers', async ({
  club,
}) => {
  const { secretary } = club;
  const { aiko, ben, chie, id, prepare } = await addYouth(club);
  const golf = await addCommittee(club, 'Golf', [aiko, ben]);
  const youth = { id, members: [seat(ben), seat(aiko, 'chair')] };
  const was = {
    officers: { members: [seat(aiko, 'President')] },
    committees: [youth, { ...golf, members: golf.members.toReversed() }],
  };
  const save = edit =>
    secretary.tries.patch('/seats', { year: 2027, was, ...edit });
  await prepare();

  for (const edit of [
    { officers: { members: [seat(aiko, 'Past president')] } },
    { officers: { members: [seat(chie, 'President')] } },
    { committees: [{ id, members: [seat(ben, 'chair')] }, golf] },
  ])
    expect((await save(edit)).body.code).toBe('editedMeanwhile');

  await save({ committees: [youth, { ...golf, members: [seat(chie)] }] });
  expect(await seatsIn(ben, 2027)).toEqual({
    Officers: 'Ben President',
    Youth: 'Chie chair, Ben member',
    Golf: 'Chie member',
  });
});
