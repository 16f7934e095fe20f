import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { inboxOf } from '../support/inbox.js';
import { nextHeadlines } from '../support/invitations.js';
import { nextMail } from '../support/mail.js';

const asOneLine = part => part.replace(/(<[^>]+>|\s)+/g, ' ');

test('a change notice says what each detail was when the member last heard', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const path = `/events/${(await club.addMeeting()).id}`;
  await nextMail(server);
  async function noticeOf(...edits) {
    for (const edit of edits) await secretary.patch(path, edit);
    const mail = await nextMail(server);
    expect(mail).toHaveLength(1);
    return { ...mail[0], body: (await inboxOf(secretary))[0].body };
  }

  const quick = await noticeOf(
    { place: 'Annex' },
    { place: 'Town Hall' },
    { startsAt: '2027-04-14T18:30', endsAt: '2027-04-14T20:00' },
  );
  for (const part of [quick.text, quick.html, quick.body].map(asOneLine)) {
    expect(part).toContain(
      'Wed 14 Apr, 18:30–20:00 (was Tue 13 Apr, 12:30–13:30)',
    );
    expect(part).toContain('Town Hall (was Harbour Hotel)');
    expect(part).not.toContain('Annex');
  }

  expect((await noticeOf({ deadlineAt: '2027-04-13T12:00' })).body).toBe(
    [
      'Wed 14 Apr, 18:30–20:00 · Town Hall',
      'Your answer: Not answered',
      'Reply by Tue 13 Apr, 12:00 (was Mon 12 Apr, 12:00)',
    ].join('\n'),
  );

  await secretary.patch('/me', { language: 'ja' });
  expect((await noticeOf({ place: null })).text).toContain(
    '会場: 未定\n（変更前：Town Hall）',
  );
});

test('someone who hears only by catch-up misses no change when one replaces another', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  await secretary.patch('/me', { mailPreference: 'never' });
  const path = `/events/${(await club.addMeeting()).id}`;
  for (const edit of [{ place: 'Annex' }, { endsAt: '2027-04-13T14:00' }]) {
    await secretary.patch(path, edit);
    await server.runJobs();
  }
  expect((await inboxOf(secretary))[0].body).toContain(
    '12:30–14:00 (was Tue 13 Apr, 12:30–13:30) · Annex (was Harbour Hotel)',
  );
});

test('a cancellation that is held still reaches someone who loses their seat meanwhile', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
  const { id } = await club.addMeeting({ type: 'committee', committeeId });
  await nextMail(server);
  server.mailbox.refuse('data', '550 5.4.5 Quota exceeded');
  await club.secretary.post(`/events/${id}/cancel`);
  await server.runJobs();
  await club.secretary.patch(`/committees/${committeeId}`, { members: [] });

  server.mailbox.accept();
  server.clock.advance({ minutes: 15 });
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Cancelled – April lunch',
  ]);
});
