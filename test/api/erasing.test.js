import { randomUUID } from 'node:crypto';
import {
  ERASED_COLUMNS,
  REFERENCES,
  UNERASED_COLUMNS,
} from '../../server/queries/personalData/columns.js';
import {
  aVisit,
  hold,
  makeUp,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { addCommittee } from '../support/committees.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, marking } from '../support/polls.js';
import {
  leaveAndErase,
  merge,
  mergeOf,
  outcomeOf,
  reply,
} from '../support/removal.js';
import { importRoster } from '../support/rosters.js';
import { tablesMentioning } from '../support/rows.js';
import { askForCode } from '../support/signInSteps.js';

const keyed = () => ({ 'Idempotency-Key': randomUUID() });

test('merging and erasing account for every column that can hold a person', async ({
  server,
}) => {
  // Ids that are a key to members, are named so, or have no key to say what they are.
  const ids = await server.database.many(
    `select t.relname || '.' || a.attname as name
     from pg_class t join pg_attribute a on a.attrelid = t.oid
     where t.relnamespace = 'public'::regnamespace and t.relkind = 'r' and t.relname <> 'members'
       and a.atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and a.attname not in ('id', 'club_id')
       and (a.attname like '%member%' or (
         select bool_or(confrelid = 'members'::regclass) is not false from pg_constraint
         where contype = 'f' and conrelid = t.oid and a.attnum = any(conkey)))`,
  );
  expect(
    ids
      .map(({ name }) => name)
      .filter(name => !REFERENCES[name])
      .sort(),
  ).toEqual([
    'arrivals.tap_id',
    'clubs.check_in_key',
    'events.series_id',
    'history.event_id',
  ]);
  for (const [name, steps] of Object.entries(REFERENCES))
    expect(steps, name).toMatchObject({
      merge: expect.any(Array),
      erase: expect.any(Array),
    });

  const own = await server.database.many(
    `select column_name as name from information_schema.columns where table_name = 'members'`,
  );
  expect(own.map(({ name }) => name).sort()).toEqual(
    [...Object.keys(ERASED_COLUMNS), ...UNERASED_COLUMNS].sort(),
  );
});

test('erasing leaves no name, contact or word anywhere in the database, and the same rates', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const MARK = 'qzx';
  const ben = await club.addMember('Ben');
  const aiko = await club.addMember(`Aiko ${MARK}`, {
    kana: MARK,
    phone: '090 5550 0101',
  });
  const twin = await club.addMember(`Twin ${MARK}`, { phone: '090 5550 0102' });
  const slip = await secretary.post('/members', { name: aiko.name }, keyed());
  const path = `/members/${aiko.id}`;
  await hold(club, '2027-03-23', { present: [aiko] });
  await hold(club, '2027-03-30', { present: [ben] });
  const event = await club.addMeeting();
  for (const [person, date] of [
    [aiko, '2027-03-29'],
    [twin, '2027-03-28'],
  ]) {
    await askForCode(server, person.email);
    await reply(person, event, 'absent', { comment: MARK });
    for (const step of ['approve', 'reject']) {
      const words = {
        visitedClub: `${MARK} ${step}`,
        meetingType: MARK,
        note: MARK,
      };
      const { id } = await person.post(
        '/makeups',
        aVisit(date, words),
        keyed(),
      );
      await secretary.post(`/makeups/${id}/${step}`, { reason: MARK }, keyed());
    }
  }
  await secretary.patch(`/events/${event.id}`, { place: 'Annex' }, keyed());
  await secretary.delete(`/members/${slip.id}`);
  await merge(club, aiko, twin);
  await secretary.patch(path, { email: `${MARK}@gone.example.org` }, keyed());
  for (const officePhone of [aiko.phone, '03 1110 0000'])
    await secretary.patch('/club', { officePhone }, keyed());
  server.mailbox.refuse('recipient', '550 5.1.1 No such user', to =>
    to.includes(MARK),
  );
  await server.runJobs();
  expect(outcomeOf(await secretary.tries.post(`${path}/erase`))).toEqual([
    409,
    'memberIsActive',
  ]);
  expect(await tablesMentioning(server, MARK)).toEqual([
    'history',
    'idempotency_keys',
    'invitations',
    'mail_failures',
    'makeups',
    'members',
    'responses',
    'sign_in_attempts',
  ]);
  const { members, ...figures } = await secretary.get(YEAR_REPORT);

  await leaveAndErase(club, aiko);

  for (const trace of [MARK, 'Aiko', '090 5550'])
    expect(await tablesMentioning(server, trace), trace).toEqual([]);
  expect(await secretary.get(YEAR_REPORT)).toMatchObject({
    ...figures,
    clubRate: 75,
  });
});

test('an erased member is named so in each reader’s language, and never comes back', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko', {
    role: 'secretariat',
    position: 'President',
    phone: '03-5550-0199',
  });
  await club.addMember('Ben', { phone: '0355500199' });
  const path = `/members/${aiko.id}`;
  const youth = await addCommittee(club, 'Youth', [aiko]);
  const held = await hold(club, '2027-03-30');
  await makeUp(club, aiko, '2027-04-01');
  const notice = await addNotice({ secretary: aiko });
  const poll = await secretary.post('/polls', aPoll());
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  server.clock.advance({ days: 10 });
  await secretary.patch(path, { active: false });
  expect(await secretary.post(`${path}/erase/preview`)).toMatchObject({
    holdings: { makeups: 1 },
    sharedWith: ['Ben'],
  });
  await secretary.post(`${path}/erase`);

  await secretary.patch('/me', { language: 'ja' });
  const read = async address =>
    (await secretary.tries.get(address)).bytes.toString();
  for (const address of [
    YEAR_REPORT,
    sheetOf(held),
    `/events/${held.id}`,
    `/events/${held.id}/export?format=csv`,
    `/polls/${poll.id}`,
    `/committees/${youth.id}?year=2025`,
    `/announcements/${notice.id}`,
    `${path}/attendance`,
    '/makeups?scope=club',
    '/history',
  ])
    expect(
      (await read(address)).match(/消去済みの会員|Erased member/g)?.sort()[0],
      address,
    ).toBe('消去済みの会員');
  for (const address of ['/members', '/members/export?format=csv', '/todo'])
    expect(await read(address), address).not.toMatch(/消去済み|Erased/);

  const { tries } = secretary;
  for (const attempt of [
    () => tries.patch(path, { active: true }),
    () => tries.post(...mergeOf(secretary, aiko)),
    () => tries.post(`${path}/erase`),
    () =>
      tries.post(`${path}/leaves`, { from: '2027-03-01', to: '2027-03-31' }),
    () => tries.post('/makeups', aVisit('2027-04-02', { memberId: aiko.id })),
  ])
    expect(outcomeOf(await attempt()), String(attempt)).toEqual([
      404,
      'notFound',
    ]);
  await importRoster(secretary, 'Name,E-mail\nErased member,new@example.org');
  const { items } = await secretary.get('/members');
  expect(items.filter(({ id }) => id !== aiko.id)).toHaveLength(3);
});

test('the preview lists what others wrote that still names them', async ({
  club,
}) => {
  const { secretary } = club;
  const { id } = await secretary.post('/members', { name: '髙橋 一郎' });
  await addNotice(club, {
    title: 'Farewell',
    body: '高橋一郎さんが退会されます。',
  });
  await addNotice(club, {
    title: 'Welcome',
    body: '高橋次郎さんが入会されます。',
  });
  await club.addMeeting({ title: 'Lunch', agenda: '卓話：髙橋　一郎 会員' });
  await secretary.post('/polls', { ...aPoll(), title: '髙橋一郎さんの送別会' });
  await secretary.patch(`/members/${id}`, { active: false });

  const { mentions } = await secretary.post(`/members/${id}/erase/preview`);
  expect(mentions.map(({ kind, title }) => `${kind} ${title}`).sort()).toEqual([
    'event Lunch',
    'notice Farewell',
    'poll 髙橋一郎さんの送別会',
  ]);
});
