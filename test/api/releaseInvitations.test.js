import { addHours } from 'date-fns/addHours';
import { expect, test } from '../support/fixtures.js';
import {
  addLiveClub,
  comingTimes,
  fillClub,
  unsentCount,
} from '../support/liveClub.js';
import { readersOf, replyLinkIn } from '../support/mail.js';
import { withRelease } from '../support/release.js';

const MEMBERS = 60;
const QUOTA = 20;

test('a club gets every invitation once, through a quota error, a moved meeting and a late joiner', () =>
  withRelease(async release => {
    const { mailbox } = release;
    const mailAbout = headline =>
      mailbox.received.filter(
        ({ subject }) => subject === `Sakura Club: ${headline}`,
      );
    const club = await addLiveClub(release);
    const members = await fillClub(club, MEMBERS);

    mailbox.refuse(
      'data',
      '550 5.4.5 Daily sending quota exceeded',
      () => mailbox.received.length >= QUOTA,
    );
    const lunch = await club.addMeeting({ title: 'Lunch', ...comingTimes() });
    await expect.poll(() => mailbox.refused.length).toBeGreaterThan(0);
    await club.secretary.patch(`/events/${lunch.id}`, {
      place: 'Town Hall',
      ...comingTimes(addHours(new Date(), 124)),
    });
    await club.addMeeting({ title: 'Dinner', ...comingTimes() });
    const joiner = await club.addMember('Joiner');
    expect(mailbox.received).toHaveLength(QUOTA);

    mailbox.accept();
    const everyone = [club.secretary, ...members, joiner].map(({ email }) => ({
      to: email,
    }));
    const invited = () => ['Lunch', 'Dinner'].map(mailAbout).map(readersOf);
    await expect
      .poll(async () => [await unsentCount(release), ...invited()], {
        timeout: 90_000,
      })
      .toEqual([0, readersOf(everyone), readersOf(everyone)]);

    const toldOfMove = readersOf(mailAbout('Changed – Lunch'));
    const invitedToOldPlace = mailAbout('Lunch').filter(
      ({ text }) => !text.includes('Town Hall'),
    );
    expect(invitedToOldPlace.length).toBeGreaterThanOrEqual(QUOTA);
    expect(toldOfMove).toEqual(
      expect.arrayContaining(readersOf(invitedToOldPlace)),
    );
    expect(toldOfMove).toEqual([...new Set(toldOfMove)]);

    const link = replyLinkIn(
      mailAbout('Lunch').find(({ to }) => to === joiner.email),
    );
    await fetch(link, {
      method: 'POST',
      body: new URLSearchParams({ answer: 'attend' }),
    });
    const { tally } = await club.secretary.get(`/events/${lunch.id}`);
    expect(tally).toMatchObject({
      attending: [{ name: 'Joiner' }],
      unreached: [],
    });
    expect(tally.noReply).toHaveLength(MEMBERS);
    expect(release.output()).not.toContain('job failed');
  }));
