import { readAddressees } from '../../server/actions/prints.js';
import { OUTGROWN, Watch } from '../../server/db/watch.js';
import {
  aDocument,
  addDocument,
  addNotice,
  PDF_BYTES,
} from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { addLiveClub, comingTimes } from '../support/liveClub.js';
import { aPoll } from '../support/polls.js';
import { withRelease } from '../support/release.js';
import { aSeries } from '../support/series.js';

const FAMILY = '👨‍👩‍👧‍👦';
const FLAGS = '🇯🇵'.repeat(20_000);

const tooLarge = field => ({
  status: 400,
  body: { fields: { [field]: { code: 'fields.tooLarge' } } },
});

test('text is limited by size, and what is stored above that can be edited but not grow', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const stored = FAMILY.repeat(10_000);
  for (const [table, field, { id }] of [
    ['events', 'agenda', await club.addMeeting()],
    ['announcements', 'body', await addNotice(club)],
    ['polls', 'description', await secretary.post('/polls', aPoll())],
  ]) {
    const path = `/${table}/${id}`;
    const edit = text => secretary.tries.patch(path, { [field]: text });
    expect((await edit(FLAGS)).status).toBe(200);
    expect(await edit(stored)).toMatchObject(tooLarge(field));

    await server.database.run(`update ${table} set ${field} = $stored`, {
      stored,
    });
    await secretary.patch(path, { title: 'Renamed' });
    expect(await edit(`${stored}!`)).toMatchObject(tooLarge(field));
    expect((await edit(stored.replace(FAMILY, 'Dear all'))).status).toBe(200);
  }
  expect(
    await secretary.tries.post('/event-series', aSeries({ agenda: stored })),
  ).toMatchObject(tooLarge('agenda'));
});

test('reads and writes that outgrow the server’s process answer as they would in it', async ({
  club: { secretary },
}) => {
  const series = aSeries({
    agenda: FLAGS,
    until: '2027-07-31',
    refuseDoubles: true,
  });
  const send = key =>
    secretary.tries.post('/event-series', series, { 'Idempotency-Key': key });
  const { status, body } = await send('one');
  expect([status, body.events.length]).toEqual([201, 17]);
  expect(body.events.every(({ agenda }) => agenda === FLAGS)).toBe(true);
  expect((await send('one')).body.id).toBe(body.id);
  expect(await send('two')).toMatchObject({
    status: 409,
    body: { code: 'alreadyPlanned', values: { events: { length: 17 } } },
  });

  const [first, last] = [0, -1].map(at => body.events.at(at).id);
  await secretary.patch(`/events/${first}`, {
    place: 'Annex',
    scope: 'following',
  });
  const { place, agenda } = await secretary.get(`/events/${last}`);
  expect([place, agenda === FLAGS]).toEqual(['Annex', true]);
  const { items } = await secretary.get(`/history?eventId=${last}`);
  expect(items.filter(({ action }) => action === 'event.change')).toHaveLength(
    1,
  );

  expect(
    await secretary.tries.post('/event-series', {
      ...series,
      until: '2033-12-31',
    }),
  ).toMatchObject({ status: 413, body: { code: 'tooMuchAtOnce' } });
});

test('an agenda counts once for each letter that repeats it', async ({
  server,
  club,
}) => {
  for (const name of ['Ada', 'Bob', 'Cyd'])
    await club.secretary.post('/members', { name });
  const event = await club.addMeeting({ agenda: FLAGS });
  const within = bytes =>
    readAddressees(
      server.database.forClub(club).under(new Watch({ bytes })),
      event,
    );
  expect(await within(500_000)).toHaveLength(3);
  await expect(within(400_000)).rejects.toBe(OUTGROWN);
});

test('many requests of a megabyte leave the release server its memory', () =>
  withRelease(async release => {
    const club = await addLiveClub(release);
    const { id } = await club.addMeeting(comingTimes());
    const { put, post } = club.secretary.tries;
    // Each half takes 10 MB once it is parsed.
    const junk = Array(170_000).fill({});
    const body = JSON.stringify({
      answer: 'attend',
      junk,
      was: { comment: junk },
    });
    const reply = () => put(`/events/${id}/response`, body);
    await Promise.all(Array.from({ length: 40 }, reply));
    expect((await reply()).status).toBe(200);

    const text = 'x'.repeat(700_000);
    expect(
      await post('/documents', aDocument({ a: text, b: text, c: text })),
    ).toMatchObject({ status: 413, body: { code: 'requestTooLarge' } });
  }));

test('a file with the longest name downloads, under one that a disk can hold', async ({
  club,
}) => {
  const name = `${FAMILY.repeat(251)}.pdf`;
  const { id, fileName } = await addDocument(club, { name });
  const { bytes, headers } = await club.secretary.tries.get(
    `/documents/${id}/file`,
  );
  const saved = decodeURIComponent(
    headers['content-disposition'].split("''")[1],
  );
  expect([fileName, bytes]).toEqual([name, PDF_BYTES]);
  expect(saved).toMatch(/^👨.*\.pdf$/);
  expect(Buffer.byteLength(saved)).toBeLessThanOrEqual(255);
});
