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

test('a book’s make-up covers its own meeting and no other', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await hold(club, '2026-07-22');
  await importBook(club, 'Name,7/15,7/22,7/29\nAiko,A,M,A');
  await makeUp(club, aiko, '2026-07-21');
  expect(await coverOf(club)).toEqual(['07-21 07-15', 'book 07-22']);

  await mark(club, meeting, { present: [aiko] });
  expect(await coverOf(club)).toEqual(['07-21 07-15', 'book unneeded']);
  await mark(club, meeting, { absent: [aiko] });
  expect(await coverOf(club)).toEqual(['07-21 07-15', 'book 07-22']);

  const { replaced, kept } = await importBook(club, 'Name,7/15,7/22\nAiko,A,A');
  expect(replaced).toMatchObject([{ date: '2026-07-22', before: 'madeUp' }]);
  expect(kept).toMatchObject([{ date: '2026-07-15' }]);
  expect(await coverOf(club)).toEqual(['07-21 07-22']);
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
