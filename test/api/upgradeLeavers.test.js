import { statedPeriods } from '../../common/membership.js';
import { expect, ids, test } from '../support/upgrade.js';

const LEAVERS = ['leftWithNothing', 'leftWithRecords', 'leftWithReply'];
const REPORT = '/reports/attendance?from=2010-01-01&to=2027-06-30';

const leaversAmong = people =>
  LEAVERS.filter(name => people.some(({ memberId }) => memberId === ids[name]));

test('the release’s deactivated members have no leaving date until one is given', async ({
  server,
}) => {
  const clerk = server.as('clerk');
  const asked = async () =>
    leaversAmong((await clerk.get('/todo')).undatedLeavers);
  const { clubRate, members } = await clerk.get(REPORT);
  expect(leaversAmong(members)).toEqual(['leftWithRecords']);

  // Neither an edit nor a correction of something else makes one up.
  for (const name of LEAVERS) {
    const path = `/members/${ids[name]}`;
    const { periods } = await clerk.patch(path, {
      active: false,
      phone: '03-1',
    });
    const [period] = statedPeriods(periods);
    expect(
      await clerk.patch(`${path}/periods`, {
        periods: [{ ...period, from: '2012-07-01' }],
      }),
    ).toMatchObject({ active: false, joinedOn: '2012-07-01', leftOn: null });
  }
  await clerk.patch(`/members/${ids.leftWithNothing}`, { active: true });
  expect(await asked()).toEqual(LEAVERS);

  await clerk.patch(`/members/${ids.leftWithReply}`, { leftOn: '2027-03-31' });
  await clerk.patch(`/members/${ids.leftWithNothing}/periods`, {
    periods: [
      { kind: 'member', from: '2012-07-01', to: '2020-06-30' },
      { kind: 'member', from: '2027-04-05' },
    ],
  });
  expect(await asked()).toEqual(['leftWithRecords']);
  const dated = await clerk.get(REPORT);
  expect(leaversAmong(dated.members)).toEqual(LEAVERS);
  expect(dated.clubRate).toBe(clubRate);
});
