import { monthOf } from '../../common/periods.js';
import { expect, ids, SAVED_AT, test } from '../support/upgrade.js';

test('a released club is asked for no old report, and its undated leavers are flagged in figures that add up', async ({
  server,
}) => {
  const clerk = server.as('clerk');
  expect((await clerk.get('/todo')).monthReports).toEqual([]);

  const reports = [];
  for (let shift = -24; shift <= 1; shift += 1) {
    const month = monthOf(SAVED_AT, shift).from.slice(0, 7);
    reports.push(await clerk.get(`/reports/month?month=${month}`));
  }
  reports
    .slice(1)
    .forEach(({ membersAtStart, joined, left, membersAtEnd }, i) => {
      expect(membersAtStart).toBe(reports[i].membersAtEnd);
      expect(membersAtEnd).toBe(membersAtStart + joined.length - left.length);
    });

  const losses = reports.filter(({ left }) => left.length > 0);
  expect(losses).toMatchObject([
    {
      left: [{ memberId: ids.leftWithRecords, date: null, reason: 'undated' }],
    },
  ]);
  const [{ month, left }] = losses;
  expect(await clerk.get(`/reports/month?month=${month}&format=csv`)).toMatch(
    new RegExp(`退会日が未入力の方がいます（.*${left[0].name}`),
  );
});
