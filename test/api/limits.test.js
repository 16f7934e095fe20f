import { routes } from '../../server/routes/index.js';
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

test('each field is taken at its limit and refused past it, on every route that has it', async ({
  server,
}) => {
  const club = await addFullClub(server);
  const tried = new Set();

  for (const { route, requestFor } of routeCases) {
    const request = requestFor(club);
    for (const place of placesIn({ ...request, file: null })) {
      const field = place.at(-1);
      const sendAs = value =>
        send(club.secretary, route, withValueAt(request, place, value));

      for (const [, most, tooMuch, words] of LIMITS.filter(([fields]) =>
        fields.includes(field),
      )) {
        const { status, body } = await sendAs(tooMuch);
        expect([status, body.message ?? body], `${route} ${field}`).toEqual([
          400,
          expect.stringContaining(words),
        ]);
        expect((await sendAs(most)).status, `${route} ${field}`).toBeLessThan(
          400,
        );
        tried.add(field);
      }
    }
  }
  expect(tried).toEqual(new Set(LIMITS.flatMap(([fields]) => fields)));
});

test('a request of 1 MB is read, and one byte more is refused', async ({
  server,
}) => {
  const club = await addFullClub(server);

  for (const { route, page } of routes.filter(
    ({ body, upload }) => body && !upload,
  )) {
    const request = routeCases
      .find(routeCase => routeCase.route === route)
      .requestFor(club);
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
        headers: { 'Content-Type': `application/${type}` },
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
