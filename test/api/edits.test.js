import { limits } from '../../common/limits.js';
import { addCommittee, seatsFor } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { editors } from '../support/editors.js';
import { expect, test } from '../support/fixtures.js';
import { dumpRows } from '../support/rows.js';

for (const { thing, add, name, other } of editors) {
  test(`of edits to one field of a ${thing}, the first stands and the rest are told`, async ({
    server,
    club,
  }) => {
    const { secretary } = club;
    const { path } = await add(club);
    const was = { [name]: (await secretary.get(path))[name] };
    const edit = value => secretary.tries.patch(path, { [name]: value, was });
    await secretary.patch(path, other);

    const answers = await Promise.all([...'ABCDEF'].map(edit));
    const saved = await secretary.get(path);
    expect(saved).toMatchObject(other);
    expect(answers.filter(({ status }) => status !== 200)).toMatchObject(
      Array(5).fill({
        status: 409,
        body: { code: 'editedMeanwhile', current: { [name]: saved[name] } },
      }),
    );

    const rows = await dumpRows(server);
    await edit('G');
    expect(await dumpRows(server)).toEqual(rows);
    expect((await edit(saved[name])).status, 'sent again').toBe(200);
    expect(await secretary.patch(path, { [name]: 'H' })).toMatchObject({
      [name]: 'H',
    });
  });
}

test('a committee’s seats clash only one by one', async ({ club }) => {
  const people = [];
  for (const name of ['Aiko', 'Ben', 'Chie'])
    people.push(await club.addMember(name));
  const [aiko, ben, chie] = seatsFor(people);
  const { id, members } = await addCommittee(club, 'Youth', people.slice(0, 2));
  const seat = (...seats) =>
    club.secretary.tries.patch(`/committees/${id}`, {
      members: seats,
      was: { members },
    });

  await seat({ ...aiko, role: 'chair' }, ben);
  await seat(aiko);
  const { body } = await seat(chie, ben, aiko);
  expect(body.members).toMatchObject([{ ...aiko, role: 'chair' }, chie]);

  for (const seats of [
    [{ ...aiko, role: 'vice' }, ben],
    [ben],
    [aiko, { ...ben, role: 'vice' }],
  ])
    expect((await seat(...seats)).body.current).toEqual({
      members: body.members,
    });
});

test('a notice keeps both people’s changes to its files, up to the limit', async ({
  club,
}) => {
  const ids = [];
  while (ids.length < limits.attachments + 2)
    ids.push((await addDocument(club, { purpose: 'notice' })).id);
  const [old, hers, his, ...many] = ids;
  const was = { attachmentIds: [old] };
  const { id } = await addNotice(club, was);
  const attach = (...attachmentIds) =>
    club.secretary.tries.patch(`/announcements/${id}`, { attachmentIds, was });

  await attach(hers);
  expect((await attach(old, his)).body.attachmentIds).toEqual([hers, his]);
  expect((await attach(...many)).body.fields).toMatchObject({
    attachmentIds: { code: 'fields.tooMany' },
  });
});

test('what a time was may be written as the club’s clock showed it, or with any offset', async ({
  club,
}) => {
  const { id } = await club.addMeeting({ endsAt: '2027-04-13T13:30:20' });
  const end = async (endsAt, was) =>
    (
      await club.secretary.tries.patch(`/events/${id}`, {
        endsAt,
        was: { endsAt: was },
      })
    ).status;

  expect(await end('2027-04-13T14:00', '2027-04-13T13:30')).toBe(200);
  expect(await end('2027-04-13T15:00', '2027-04-13T05:00:00Z')).toBe(200);
  expect(await end('2027-04-13T16:00', '2027-04-13T15:00:00Z')).toBe(409);
});
