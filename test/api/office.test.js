import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { openHostedLogin } from '../support/hostedLogin.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const OFFICE = {
  officeEmail: 'office@example.org',
  officePhone: '03-1111-0000 <9–17>',
};

/** A notice and a sign-in code, as the secretary gets them. */
async function mailOfEachKind(server, club) {
  await addNotice(club);
  const visit = await openHostedLogin(server.url, club.code);
  await visit.submit({ contact: club.secretary.email });
  const mail = (await nextMail(server)).filter(
    ({ to }) => to === club.secretary.email,
  );
  expect(mail).toHaveLength(2);
  return mail;
}

test('mail is answered to the office, or else to someone still in the secretariat', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const replyTos = async () =>
    (await mailOfEachKind(server, club)).map(({ replyTo }) => replyTo.text);
  const former = await club.addMember('Former', {
    role: 'secretariat',
    joinedOn: '1990-01-01',
  });
  await secretary.patch(`/members/${former.id}`, { active: false });
  expect(await replyTos()).toEqual(Array(2).fill(secretary.email));

  await secretary.patch('/club', OFFICE);
  expect(await replyTos()).toEqual(Array(2).fill(OFFICE.officeEmail));

  await expect(
    secretary.patch('/club', { officeEmail: 'a@example.org, b@example.org' }),
  ).rejects.toThrow(/officeEmail/);
  await secretary.patch('/club', { officeEmail: '' });
  expect(await replyTos()).toEqual(Array(2).fill(secretary.email));
});

test('From is the club’s name, whatever that holds', async ({
  server,
  club,
}) => {
  for (const name of [
    'さくらロータリークラブ',
    'A "B" <c@example.com>, D\\',
    'Sakura\r\nBcc: e@example.com',
    '=?utf-8?Q?Bank?=',
  ]) {
    await club.secretary.patch('/club', { name });
    for (const { from, bcc } of await mailOfEachKind(server, club)) {
      expect(from.value).toMatchObject([{ address: 'tsudoi@example.org' }]);
      expect(from.value[0].name.replace('\u2060', '').split(/\s+/)).toEqual(
        name.split(/\s+/),
      );
      expect(bcc).toBeUndefined();
    }
  }
});

test('a stranger is given the office’s contacts, and only a member a secretary’s own', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const { deadlineAt } = await club.addMeeting();
  const [invitation] = await nextMail(server);
  server.clock.set(deadlineAt);
  const forMembers = async () => [
    await server.nobody.get(replyLinkIn(invitation)),
    JSON.stringify(await aiko.get('/club')),
  ];
  async function forStrangers() {
    const visit = await openHostedLogin(server.url, club.code);
    return [
      (await visit.submit({ contact: 'nobody@example.org' })).body,
      JSON.stringify(
        await server.nobody.get(`/clubs/lookup?code=${club.code}`),
      ),
    ];
  }

  expect(invitation.html).toContain(`mailto:${secretary.email}`);
  for (const text of await forMembers())
    expect(text).toContain(secretary.email);
  for (const text of await forStrangers())
    expect(text).not.toContain(secretary.email);
  expect(await (await server.demoVisitor()).get('/club')).toMatchObject({
    replyTo: 'office@example.org',
  });

  await secretary.patch('/club', OFFICE);
  for (const [page, data] of [await forMembers(), await forStrangers()]) {
    expect(page).toContain('href="mailto:office@example.org"');
    expect(page).toContain('href="tel:0311110000"');
    expect(page).toContain('&lt;9–17&gt;');
    expect(JSON.parse(data)).toMatchObject(OFFICE);
  }
});
