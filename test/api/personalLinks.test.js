import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { expect, test as base } from '../support/fixtures.js';
import {
  fileLinksIn,
  nextMail,
  pollLinkIn,
  replyLinkIn,
} from '../support/mail.js';
import { aPoll } from '../support/polls.js';
import { merge } from '../support/removal.js';

const test = base.extend({
  /** Aiko reads Japanese, and her committee has mailed her one link of each kind. */
  async mailed({ server, club }, provide) {
    const aiko = await club.addMember('Aiko');
    await aiko.patch('/me', { language: 'ja' });
    const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
    const about = { title: 'Secret', committeeId };
    const event = await club.addMeeting({ ...about, type: 'committee' });
    const poll = await club.secretary.post('/polls', aPoll(about));
    const file = await addDocument(club, { purpose: 'notice' });
    await addNotice(club, {
      ...about,
      attachmentIds: [file.id],
      linkFiles: true,
    });
    const text = (await nextMail(server)).map(mail => mail.text).join('\n');
    const links = [replyLinkIn, pollLinkIn, fileLinksIn].flatMap(find =>
      find({ text }),
    );
    const open = () =>
      Promise.all(links.map(link => server.nobody.tries.get(link)));
    expect(await open()).toMatchObject(Array(3).fill({ status: 200 }));
    await provide({ aiko, committeeId, event, poll, links, open });
  },
});

const refused = words => ({
  status: 404,
  body: expect.stringMatching(new RegExp(`^(?![^]*Secret)[^]*<h1>${words}`)),
});

const change = (club, { id }, facts) =>
  club.secretary.patch(`/members/${id}`, facts);

for (const [what, end] of Object.entries({
  'a new address': (club, aiko) => change(club, aiko, { email: 'a@b.example' }),
  'leaving, even to come back,': async (club, aiko) => {
    await change(club, aiko, { active: false });
    await change(club, aiko, { active: true });
  },
  'being merged away': async (club, aiko) =>
    merge(club, await club.addMember('Twin'), aiko),
})) {
  test(`${what} ends every kind of link`, async ({ club, mailed }) => {
    await end(club, mailed.aiko);
    expect(await mailed.open()).toMatchObject(
      Array(3).fill(refused('Link not found')),
    );
  });
}

test('a link that has ended says why in its member’s language, and nothing of its thing', async ({
  club: { secretary },
  mailed: { committeeId, event, poll, open },
}) => {
  await secretary.patch(`/committees/${committeeId}`, { members: [] });
  expect(await open()).toMatchObject(
    Array(3).fill(refused('対象者が変わった')),
  );

  await secretary.post(`/events/${event.id}/cancel`);
  await secretary.delete(`/events/${event.id}`);
  await secretary.delete(`/polls/${poll.id}`);
  expect((await open()).slice(0, 2)).toMatchObject([
    refused('この予定は取り消されました'),
    refused('この日程調整は取り下げられました'),
  ]);
});

test('a link opens nothing of another kind, and an unknown one speaks the device’s language', async ({
  server: { nobody },
  mailed,
}) => {
  const [reply, poll, file] = mailed.links.map(link => link.slice(-21));
  const device = { 'Accept-Language': 'fr, ja-JP;q=0.9, en;q=0.8' };
  for (const path of [`/r/${file}`, `/p/${reply}`, `/f/${poll}`]) {
    const page = await nobody.tries.get(path, undefined, device);
    expect(page).toMatchObject(refused('リンクが見つかりません'));
    expect(page.body).not.toContain('Link not found');
  }
  expect(
    await nobody.tries.post('/reply', { token: file, answer: 'attend' }),
  ).toMatchObject({ status: 404 });
});
