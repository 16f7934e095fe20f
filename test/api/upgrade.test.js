import { differences } from '../support/differences.js';
import { readFeed } from '../support/feed.js';
import { signInByMail } from '../support/hostedLogin.js';
import { nextMail, nextReaders } from '../support/mail.js';
import { importRoster } from '../support/rosters.js';
import {
  expect,
  ids,
  released,
  releasedFile,
  SAVED_AT,
  test,
} from '../support/upgrade.js';

/** Where today's results are meant to differ. CHANGELOG.md explains each one. */
const DELIBERATE = {
  answers: [
    // Names are in 五十音 order.
    /^clerk \/members body\.items in order .* is ".*,newAddress,leftWithNothing,/,
    // Being signed in no longer counts as being reached.
    /tally\.unreached\[(phoneOnly|ben)\] is new$/,
    // An audience or a report is of those who were members on its date.
    /(noReply|notAnswered|members)\[(lateJoiner|futureJoiner|cameBeforeJoining)\] is gone$/,
    /(lastYear|newYearsEve|to=2026-06-30) body.*(\[(clerk|margaret|namesake)\] is gone|inAudience was true, is false)$/,
    /\[(lastYear|newYearsEve)\]\.inAudience was true, is false$/,
    /\/(held\w*|lastYear|closedPoll) body.*\[leftWithRecords\] is new$/,
    /\/held body\.tally\.(guests was 0, is 2|headCount was 1, is 4)$/,
    /(fixed|closed)Poll.*turnout\.asked was 15, is 14$/,
    /closedPoll.*(answered was 1, is 2|counts\.(yes|no) was 0, is 1)$/,
  ],
  feeds: [],
  // Nobody is asked to a meeting from before they join.
  links: [/^(futurejoiner|camebeforejoining)@/],
  sendings: [/^day [6-9] sent\[futurejoiner@.* is gone$/],
};

/** Does again each thing that the release was recorded doing, and gathers the differences. */
async function expectAsReleased({ clock }, record, differencesFrom) {
  const found = [];
  for (const entry of released(record)) {
    clock.set(SAVED_AT);
    found.push(...(await differencesFrom(entry)));
  }
  const meant = DELIBERATE[record];
  expect({
    unexplained: found.filter(line => !meant.some(rule => rule.test(line))),
    outdated: meant.filter(rule => !found.some(line => rule.test(line))),
  }).toEqual({ unexplained: [], outdated: [] });
}

test('old sign-ins get the answers that the release gave', ({ server }) =>
  expectAsReleased(server, 'answers', async ({ who, path, ...was }) => {
    const { status, body, bytes } = await server.as(who).tries.get(path);
    return differences(`${who} ${path}`, was, {
      status,
      body: typeof body === 'string' ? bytes.toString('base64') : body,
    });
  }));

test('calendars read the same feeds, and an ended one stays ended', ({
  server,
}) =>
  expectAsReleased(server, 'feeds', async ({ who, path, ...was }) => {
    const { status } = await server.nobody.tries.get(path);
    const events = status === 404 ? null : await readFeed(server.url + path);
    return differences(who, was, { events });
  }));

test('every link in old mail does what it did', ({ server }) =>
  expectAsReleased(server, 'links', async ({ to, token, ...was }) => {
    const { get, post } = server.nobody.tries;
    const page = await get(`/r/${token}`);
    const reply = await post('/reply', { token, answer: 'absent' });
    return differences(to, was, { ...reply, pageStatus: page.status });
  }));

test('the upgrade sends nothing, and what was planned goes on its day', async ({
  server,
}) => {
  expect(await nextMail(server)).toEqual([]);
  await expectAsReleased(server, 'sendings', async ({ day, ...was }) => {
    server.clock.advance({ hours: 24 * day });
    const mail = await nextMail(server);
    const sent = [
      ...mail.map(({ to, subject }) => `${to} ${subject}`),
      ...server.push.sent
        .splice(0)
        .map(({ pushToken, message }) => `${pushToken} ${message.title}`),
    ];
    return differences(`day ${day}`, was, { sent: sent.sort() });
  });
});

test('long after clean-up, a new member is the only one who lacks an invitation', async ({
  server,
}) => {
  server.clock.advance({ days: 200 });
  await nextMail(server);
  const officer = await signInByMail(server, 'kamome', 'officer@example.org');
  expect(officer).toMatchObject({ id: ids.officer, role: 'secretariat' });
  expect(await nextReaders(server)).toEqual(['officer']);

  await officer.post('/members', { name: '森 望', email: 'mori@example.org' });
  // To the anniversary and the long poll, which are both still open.
  expect(await nextReaders(server)).toEqual(['mori', 'mori']);
});

test('the release’s roster files import, into their own club or a new one', async ({
  server,
}) => {
  const rosterOf = async caller =>
    (await caller.get('/members')).items
      .filter(({ active }) => active)
      .map(({ name, kana, position, phone, email, joinedOn, committees }) => ({
        name,
        kana,
        position,
        phone,
        email,
        joinedOn,
        committees: committees.map(committee => committee.name).sort(),
      }));

  for (const [code, who] of [
    ['kamome', 'clerk'],
    ['hudson', 'margaret'],
  ]) {
    for (const format of ['csv', 'xlsx']) {
      const file = releasedFile(`${code}.${format}`);
      expect(await importRoster(server.as(who), file)).toMatchObject({
        problems: [],
        saved: true,
        created: 0,
        updated: 0,
      });

      const { secretary } = await server.addClub({ code: code + format });
      await importRoster(secretary, file);
      expect(await rosterOf(secretary)).toEqual(
        expect.arrayContaining(await rosterOf(server.as(who))),
      );
    }
  }
});
