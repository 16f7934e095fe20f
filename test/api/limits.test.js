import { routes } from '../../server/routes/index.js';
import { groupBy } from '../../server/rules/groups.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { placesIn, withValueAt } from '../support/oddInput.js';
import { routeCases, send } from '../support/routeCases/index.js';

// Files, attachments and series meet their limits in their own tests.

// A decomposed が: one character to a person, and two to JavaScript.
const characters = max => [
  'か\u3099'.repeat(max),
  'か\u3099'.repeat(max + 1),
  `${max} characters`,
];

/** Fields by name, with the most they take, one more, and the words for the limit. */
const LIMITS = [
  [
    ['name', 'kana', 'position', 'title', 'place', 'visitedClub', 'comment'],
    ...characters(200),
  ],
  [['body', 'agenda', 'description', 'note', 'reason'], ...characters(20_000)],
  [['guests'], 20, 21, '20'],
  [['reminderOffsetsHours'], [1, 2, 3, 4, 5], [1, 2, 3, 4, 5, 6], '5'],
  [['reminderOffsetsHours'], [720], [721], '720'],
  [['reminderOffsetsHours'], [1], [0], '1 to 720'],
  [['makeupWindowDays'], 365, 366, '365'],
  [['makeupWindowDays'], 1, 0, '1 to 365'],
  [['to'], '2046-06-30', '2046-07-01', '20 years'],
];

const PASSED_OVER = [
  // A membership may last a lifetime, and a document's place is no text.
  /periods,\d+,to$/,
  /documents.*,place$/,
  // Whom a welcome goes to is no date.
  /welcome json,to$/,
  // This case chooses its successor. The handover's own names one.
  /handover\/preview json,name$/,
];

const limitsIn = (route, request) =>
  placesIn({ ...request, file: null })
    .filter(place => !PASSED_OVER.some(one => one.test(`${route} ${place}`)))
    .flatMap(place =>
      LIMITS.filter(([fields]) => fields.includes(place.at(-1))).map(
        ([, most, tooMuch, words], nth) => ({
          place,
          most,
          tooMuch,
          words,
          nth,
        }),
      ),
    );

/** What a field `was` has no limit, and is out of date once the edit has been sent once. */
function withoutWas(request) {
  const { was, ...json } = request.json ?? {};
  return was ? { ...request, json } : request;
}

/** A long text with a first character of its own, since some names must not repeat. */
const unlike = (most, nth) =>
  most.replace?.('か\u3099', String.fromCodePoint(0x4e00 + nth)) ?? most;

test('each field is taken at its limit and refused past it, on every route that has it', async ({
  server,
}) => {
  const club = await addFullClub(server);
  const tried = new Set();

  for (const [i, { route, requestFor }] of routeCases.entries()) {
    const request = withoutWas(requestFor(club));
    const limits = limitsIn(route, request);
    for (const { place, tooMuch, words } of limits) {
      const { status, body } = await send(
        club.secretary,
        route,
        withValueAt(request, place, tooMuch),
      );
      expect
        .soft([status, body.message ?? body], `${route} ${place}`)
        .toEqual([400, expect.stringContaining(words)]);
      tried.add(place.at(-1));
    }
    // All its fields at once, since a handover can be made only once.
    for (const together of groupBy(limits, ({ nth }) => nth).values()) {
      const { status, bytes } = await send(
        club.secretary,
        route,
        together.reduce(
          (full, { place, most }) => withValueAt(full, place, unlike(most, i)),
          request,
        ),
      );
      expect
        .soft(status, `${route} ${bytes.subarray(0, 200)}`)
        .toBeLessThan(400);
    }
  }
  expect(tried).toEqual(new Set(LIMITS.flatMap(([fields]) => fields)));
});

test('a request of 1 MB is read, and one byte more is refused', async ({
  server,
}) => {
  const club = await addFullClub(server);

  // In the cases' order, since some use up what an earlier one needs.
  const withBodies = routeCases
    .map(one => ({
      ...one,
      ...routes.find(({ route }) => route === one.route),
    }))
    .filter(({ body, upload }) => body && !upload);

  for (const { route, page, requestFor } of withBodies) {
    const request = requestFor(club);
    const [type, text] = page
      ? [
          'x-www-form-urlencoded',
          `${new URLSearchParams(request.form)}&filler=`,
        ]
      : ['json', JSON.stringify(request.json)];
    const sendPadded = bytes => {
      const raw = Buffer.alloc(bytes, ' ');
      raw.write(text);
      return send(club.secretary, route, {
        ...request,
        raw,
        headers: { ...request.headers, 'Content-Type': `application/${type}` },
      });
    };

    const { status, bytes } = await sendPadded(2 ** 20 + 1);
    expect([status, bytes.toString()], route).toEqual([
      413,
      expect.stringContaining('1 MB'),
    ]);
    expect((await sendPadded(2 ** 20)).status, route).toBeLessThan(400);
  }
});
