import { messages } from '../../common/messages/index.js';
import { languages, wordsFor } from '../../common/words.js';
import { routes } from '../../server/routes/index.js';
import { describeEntry } from '../../utils/history.js';
import { expect, test } from '../support/fixtures.js';
import { addFullClub } from '../support/fullClub.js';
import { wholeHistory } from '../support/history.js';
import { routeCases, send } from '../support/routeCases/index.js';
import { dumpRows } from '../support/rows.js';

// An id, a stored date, a blank left unfilled, or a value that has no words.
const RAW =
  /[\da-f]{8}-|(?<!Meeting of )\d{4}-\d\d-\d\d|[%{_]|\b(undefined|null|true|false|object|missing)\b/;

const writeCases = routeCases
  .filter(({ writes }) => writes)
  .map(routeCase => {
    const { preview, noHistory } = routes.find(
      ({ route }) => route === routeCase.route,
    );
    return { ...routeCase, noHistory: preview ? 'a preview' : noHistory };
  });

function expectWords(entry, language) {
  const { action, before, after } = entry;
  const [noun, verb] = action.split('.');
  const { did, fields } = messages[language].history.of[noun] ?? {};
  const sentence = JSON.stringify(did?.[verb]);
  const unworded = Object.keys({ ...before, ...after }).filter(
    name => !fields?.[name] && !sentence?.includes(`%{${name}}`),
  );
  const words = wordsFor(language);
  const text = Object.values(describeEntry(words, entry)).flat().join(' ');

  expect.soft(sentence, action).toBeDefined();
  expect.soft(unworded, action).toEqual([]);
  expect.soft(text, action).not.toMatch(RAW);
  if (before || after)
    expect.soft(text, action).not.toContain(words.t('history.erased'));
}

test('every write leaves history that has words in both languages, or says why not', async ({
  server,
}) => {
  const club = await addFullClub(server);
  const lastPosition = async () =>
    (await server.database.one('select max(position) from history')).max;

  for (const { access, route, requestFor, noHistory } of writeCases) {
    const caller = await club.callerWith(access);
    const since = await lastPosition();
    const { status } = await send(caller, route, requestFor(club));
    const actors = await server.database.many(
      'select distinct actor_id as id from history where position > $since',
      { since },
    );

    expect(status, route).toBeLessThan(400);
    expect
      .soft(actors, `${route}: ${noHistory ?? 'needs history, or a noHistory'}`)
      .toEqual(noHistory ? [] : [{ id: caller.id }]);
  }

  const entries = await wholeHistory(club);
  expect(entries).toHaveLength(
    await server.database.run('select from history'),
  );
  for (const language of languages)
    entries.forEach(entry => expectWords(entry, language));
});

test('no write is kept when its history cannot be', async ({ server }) => {
  const club = await addFullClub(server);
  const { database } = server;
  const callers = { member: club.aiko, secretariat: club.secretary };
  const before = await dumpRows(server);
  const stopped = [];

  await database.run(
    'alter table history add constraint shut check (false) not valid',
  );
  try {
    for (const { access, route, requestFor } of writeCases.filter(
      ({ noHistory }) => !noHistory,
    )) {
      const { status } = await send(callers[access], route, requestFor(club));
      if (status === 500) stopped.push(route);
    }
  } finally {
    await database.run('alter table history drop constraint shut');
  }

  expect(stopped).toContain('POST /members/import');
  expect(await dumpRows(server)).toEqual(before);
});
