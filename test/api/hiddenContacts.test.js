import { addChair, aGathering } from '../support/chairs.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const PHONE = '090-5550-0123';

test('hidden contacts reach only their owner and the secretariat', async ({
  club,
}) => {
  const { secretary } = club;
  const { chair, aiko, ben, youth } = await addChair(club);
  await secretary.patch(`/members/${aiko.id}`, { phone: PHONE });
  await secretary.patch(`/members/${ben.id}`, { duties: ['reports'] });
  await secretary.post('/members', { name: 'Aiko', joinedOn: aiko.joinedOn });
  const event = `/events/${(await club.addMeeting(aGathering(youth))).id}`;
  const page = `/members/${aiko.id}`;
  async function roadsTo(contact, reader) {
    const roads = [
      '/members',
      page,
      event,
      `${event}/export?format=csv`,
      '/members/export?format=csv',
    ];
    const answers = await Promise.all(
      roads.map(road => reader.tries.get(road)),
    );
    return roads.filter((_, i) => answers[i].bytes.includes(contact));
  }
  expect(await roadsTo(PHONE, chair)).toEqual(['/members', page, event]);
  const forSecretariat = await roadsTo(PHONE, secretary);

  // With no mail she is also among those to phone.
  await aiko.patch('/me', { hidePhone: true, mailPreference: 'never' });
  expect(await chair.get(page)).toMatchObject({
    phone: null,
    email: aiko.email,
    hidePhone: false,
  });

  await aiko.patch('/me', { hideEmail: true });
  await secretary.patch(page, { kana: 'あいこ' });
  for (const reader of [chair, ben])
    for (const contact of [PHONE, aiko.email])
      expect(await roadsTo(contact, reader)).toEqual([]);
  for (const reader of [aiko, secretary])
    expect(await reader.get(page)).toMatchObject({
      phone: PHONE,
      email: aiko.email,
      hidePhone: true,
      hideEmail: true,
    });
  expect(await roadsTo(PHONE, secretary)).toEqual(forSecretariat);
  expect(await roadsTo('Phone hidden from members', secretary)).toEqual([
    '/members/export?format=csv',
  ]);
});

test('a secretary’s hidden address never stands in for the office’s', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const senior = await club.addMember('Shiro', { role: 'secretariat' });
  const nextLetter = async () =>
    (await nextMail(server)).find(({ to }) => to === aiko.email);

  await senior.patch('/me', { hideEmail: true });
  await addNotice(club);
  expect((await nextLetter()).replyTo.text).toBe(secretary.email);

  await secretary.patch('/me', { hideEmail: true });
  const { deadlineAt } = await club.addMeeting();
  const letter = await nextLetter();
  server.clock.set(deadlineAt);
  expect(letter.replyTo).toBeUndefined();
  expect((await aiko.get('/club')).replyTo).toBeNull();
  for (const text of [
    letter.html,
    await server.nobody.get(replyLinkIn(letter)),
  ])
    expect(text).not.toMatch(/mailto:|An answer to this mail/);
});
