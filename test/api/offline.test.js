import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { dumpRows } from '../support/rows.js';

const PERIOD = 'from=2027-03-01&to=2027-06-30';

test('what is read for offline is what each screen would read, and marks nothing', async ({
  server,
}) => {
  const { aiko, secretary } = await addFullClub(server);
  const before = await dumpRows(server);

  for (const caller of [aiko, secretary]) {
    const saved = await caller.get(`/offline?${PERIOD}`);
    const each = (path, things) =>
      Promise.all(things.map(({ id }) => caller.get(`${path}/${id}`)));
    const home = await caller.get('/home');
    const announcements = await caller.get('/announcements');

    expect(saved).toEqual({
      home,
      events: await caller.get(`/events?${PERIOD}`),
      eventDetails: await each('/events', saved.eventDetails),
      announcements,
      announcementDetails: await each('/announcements', announcements.items),
    });
    expect(saved.eventDetails.map(({ id }) => id)).toContain(
      home.nextMeeting.id,
    );
    expect(saved.announcementDetails).not.toEqual([]);
  }
  expect(await dumpRows(server)).toEqual(before);
});
