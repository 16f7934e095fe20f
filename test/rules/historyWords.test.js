import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { messages } from '../../common/messages/index.js';
import { announcementSchema } from '../../common/schemas/announcements.js';
import { clubSettingsSchema } from '../../common/schemas/club.js';
import { eventSchema } from '../../common/schemas/events.js';
import { memberSchema } from '../../common/schemas/members.js';
import { languages } from '../../common/words.js';
import { verbs } from '../../server/rights.js';
import { recordedFacts } from '../../server/rules/members.js';
import { told } from '../support/history.js';

// Whatever field these gain is recorded, though no route case may change it.
const recorded = {
  club: clubSettingsSchema,
  event: eventSchema,
  member: memberSchema.pick(Object.keys(recordedFacts({}))),
  notice: announcementSchema,
};

/** Each 'noun.verb' in the code that writes, other than a right or a message's key. */
const actions = ['server/actions', 'server/rules/history']
  .flatMap(folder =>
    readdirSync(folder, { recursive: true }).map(name => `${folder}/${name}`),
  )
  .filter(path => path.endsWith('.js'))
  .flatMap(path => [
    ...readFileSync(path, 'utf8').matchAll(/'([a-z]\w*)\.(\w+)'/g),
  ])
  .map(([, noun, verb]) => ({ noun, verb }))
  .filter(
    ({ noun, verb }) =>
      !verbs.includes(`${noun}.${verb}`) && !messages.en[noun]?.[verb],
  );

const blanksIn = sentence =>
  new Set(JSON.stringify(sentence).match(/%\{\w+\}/g));

for (const language of languages) {
  const nouns = messages[language].history.of;

  test(`every action has a sentence that says as much in ${language}`, () => {
    expect(actions.length).toBeGreaterThan(30);
    expect(actions.filter(({ noun, verb }) => !nouns[noun]?.did[verb])).toEqual(
      [],
    );
    for (const [noun, { did }] of Object.entries(messages.en.history.of)) {
      for (const [verb, sentence] of Object.entries(did))
        expect(blanksIn(nouns[noun].did[verb]), `${noun}.${verb}`).toEqual(
          new Set(['%{actor}', ...blanksIn(sentence)]),
        );
    }
  });

  test(`every recorded field, and each of its codes, has words in ${language}`, () => {
    for (const [noun, schema] of Object.entries(recorded)) {
      for (const [name, field] of Object.entries(schema.describe().fields)) {
        const words = nouns[noun].fields[name];
        const codes = (field.innerType ?? field).oneOf.filter(Boolean);
        expect.soft(words, `${noun} ${name}`).toBeDefined();
        expect
          .soft(
            codes.filter(code => !words?.values?.[code]),
            `${noun} ${name}`,
          )
          .toEqual([]);
      }
    }
  });
}

test('an entry still reads when its people or words are gone, or it is newer than the app', () => {
  const entry = {
    actorId: 'a',
    memberId: 'b',
    named: [{ id: 'b', name: 'Aiko' }],
  };
  expect(told({ ...entry, action: 'makeup.approve' })).toBe(
    'A person since deleted approved the make-up of Aiko at (erased) on (erased).',
  );
  expect(
    told({
      ...entry,
      actorId: 'b',
      action: 'raffle.draw',
      after: { prize: 1 },
    }),
  ).toBe('Aiko made a change that needs a newer app to show.');
});
