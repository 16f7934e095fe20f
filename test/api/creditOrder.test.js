import fc from 'fast-check';
import { results } from '../../common/schemas/attendance.js';
import { shiftDate } from '../../common/time.js';
import {
  aVisit,
  hold,
  mark,
  onDay,
  YEAR_REPORT,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

const dateOf = day => shiftDate('2027-02-10', day);

const aDay = fc.integer({ min: 0, max: 45 });
const aResult = fc.constantFrom('absent', 'absent', ...results);

// A meeting is closed and then corrected; a make-up is decided and then decided again.
const aStory = fc.record({
  meetings: fc.uniqueArray(
    fc.record({
      day: aDay,
      marks: fc.array(aResult, { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 2, maxLength: 5, selector: ({ day }) => day },
  ),
  visits: fc.array(
    fc.record({
      day: aDay,
      verbs: fc.constantFrom(
        ['approve'],
        ['reject', 'reopen', 'approve'],
        ['approve', 'reopen', 'approve'],
        ['approve', 'reopen'],
      ),
    }),
    { minLength: 2, maxLength: 5 },
  ),
});

/** The rule said again in the plainest way: the day that each visit ends up covering. */
function expectedDays({ meetings, visits }) {
  const open = new Set(
    meetings
      .filter(({ marks }) => marks.at(-1) === 'absent')
      .map(({ day }) => day),
  );
  const outwards = Array.from({ length: 15 }, (_, gap) => [-gap, gap]).flat();
  const covered = new Map();
  for (const visit of visits.toSorted((a, b) => a.day - b.day)) {
    if (visit.verbs.at(-1) === 'approve')
      covered.set(
        visit,
        outwards.map(gap => visit.day + gap).find(day => open.delete(day)),
      );
  }
  return visits.map(visit => covered.get(visit));
}

/** Enters a story in a new club. Each of its `chains` is steps that must go in order. */
async function stage(club, { meetings, visits }) {
  const aiko = await club.addMember('Aiko');
  const chains = [];
  const dayById = new Map();
  const makeupIds = [];
  for (const { day, marks } of meetings) {
    const meeting = await club.addMeeting(onDay(dateOf(day)));
    dayById.set(meeting.id, day);
    chains.push(
      marks.map(result => () => mark(club, meeting, { [result]: [aiko] })),
    );
  }
  for (const { day, verbs } of visits) {
    const visit = aVisit(dateOf(day), {
      visitedClub: `Club ${makeupIds.length}`,
    });
    const { id } = await aiko.post('/makeups', visit);
    makeupIds.push(id);
    chains.push(
      verbs.map(
        verb => () =>
          club.secretary.post(`/makeups/${id}/${verb}`, { reason: 'No card' }),
      ),
    );
  }
  async function coveredDays() {
    const { items } = await aiko.get('/makeups');
    return makeupIds.map(id =>
      dayById.get(items.find(item => item.id === id).creditedEventId),
    );
  }
  return { chains, coveredDays };
}

const ways = {
  'in any order': async (chains, picks) => {
    for (const pick of picks) {
      const unfinished = chains.filter(chain => chain.length > 0);
      if (unfinished.length === 0) return;
      await unfinished[pick % unfinished.length].shift()();
    }
  },
  'all at once': chains =>
    Promise.all(
      chains.map(async chain => {
        for (const step of chain) await step();
      }),
    ),
};

for (const [way, play] of Object.entries(ways)) {
  test(`approvals, closings and corrections made ${way} give the same credit`, async ({
    server,
  }) => {
    let clubs = 0;
    await fc.assert(
      fc.asyncProperty(
        aStory,
        fc.infiniteStream(fc.nat()),
        async (story, picks) => {
          clubs += 1;
          const club = await server.addClub({ code: `club${clubs}` });
          const { chains, coveredDays } = await stage(club, story);
          await play(chains, picks);
          expect(await coveredDays()).toEqual(expectedDays(story));
        },
      ),
      { seed: 2027, numRuns: 25 },
    );
  });
}

test('of several people deciding at once, one is heard', async ({ club }) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-23');
  await hold(club, '2027-03-30');
  const { id } = await aiko.post('/makeups', aVisit('2027-04-02'));

  const answers = await Promise.all(
    Array.from({ length: 4 }, () =>
      club.secretary.tries.post(`/makeups/${id}/approve`),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
  expect((await club.secretary.get(YEAR_REPORT)).members[0].madeUp).toBe(1);
  expect((await aiko.get('/messages')).items).toHaveLength(1);
});
