import { hold, makeUp, mark } from '../support/attendance.js';
import { importBook } from '../support/books.js';
import { expect, test } from '../support/fixtures.js';
import { addMembers } from '../support/mail.js';
import { merge } from '../support/removal.js';

/** Each make-up as its day, or "book", and the day that it covers. */
const coverOf = async ({ secretary }) =>
  (await secretary.get('/makeups?scope=club')).items
    .map(
      ({ fromBook, date, creditedEvent, credit }) =>
        `${fromBook ? 'book' : date.slice(5)} ${creditedEvent?.startsAt.slice(5, 10) ?? credit}`,
    )
    .sort();

test('a visit that is entered after the book is its mark’s, and counts once', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await hold(club, '2026-07-22');
  await importBook(club, 'Name,7/15,7/22,7/29\nAiko,A,M,A');
  expect(await aiko.get('/makeups/preview?date=2026-07-16')).toMatchObject({
    covers: null,
    alreadyCovered: { date: '2026-07-22', by: 'book' },
  });
  const visit = await makeUp(club, aiko, '2026-07-16');
  expect(await coverOf(club)).toEqual(['07-16 07-22']);

  await mark(club, meeting, { present: [aiko] });
  expect(await coverOf(club)).toEqual(['07-16 07-15', 'book unneeded']);
  await mark(club, meeting, { absent: [aiko] });
  expect(await coverOf(club)).toEqual(['07-16 07-22']);
  await club.secretary.post(`/makeups/${visit.id}/reopen`, {});
  expect(await coverOf(club)).toEqual(['07-16 null', 'book 07-22']);
});

test('a visit is no mark’s if it was made after the import, or is nearer an absence outside the book', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await importBook(club, 'Name,3/24,3/31\nAiko,A,M');
  await hold(club, '2027-04-03');
  await makeUp(club, aiko, '2027-04-02');
  expect(await coverOf(club)).toEqual(['04-02 04-03', 'book 03-31']);
  server.clock.advance({ days: 1 });
  await makeUp(club, aiko, '2027-04-06');
  expect(await coverOf(club)).toEqual([
    '04-02 04-03',
    '04-06 03-24',
    'book 03-31',
  ]);

  const { replaced, kept } = await importBook(club, 'Name,3/24,3/31\nAiko,A,A');
  expect(replaced).toMatchObject([{ date: '2027-03-31', before: 'madeUp' }]);
  expect(kept).toMatchObject([{ date: '2027-03-24' }]);
  expect(await coverOf(club)).toEqual(['04-02 04-03', '04-06 03-31']);
});

test('a visit that the club has already is the mark’s, and stays so', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await hold(club, '2026-07-15');
  await makeUp(club, aiko, '2026-07-21');
  await makeUp(club, aiko, '2026-09-22');
  await club.addMember('Ben');
  await importBook(club, 'Name,7/15,7/22,9/16,9/23\nAiko,M,A,M,A\nBen,M');
  expect(await coverOf(club)).toEqual([
    '07-21 07-15',
    '09-22 09-16',
    'book 07-15',
  ]);

  await club.secretary.post(`/events/${meeting.id}/reopen`, {});
  await club.secretary.delete(`/events/${meeting.id}`);
  expect(await coverOf(club)).toEqual(['07-21 07-22', '09-22 09-16']);
});

test('merging two people leaves one make-up for each mark', async ({
  club,
}) => {
  const [aiko, double] = await addMembers(club, ['Aiko', 'Aiko Mori']);
  await importBook(club, 'Name,7/15,7/22,9/16\nAiko,M,A,M\nAiko Mori,A,,M');
  await makeUp(club, double, '2026-07-21');
  await merge(club, aiko, double);
  expect(await coverOf(club)).toEqual(['07-21 07-15', 'book 09-16']);
});
