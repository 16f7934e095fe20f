import fc from 'fast-check';
import { arriveAt } from './club.js';
import { checkAnswers } from './invariants.js';
import { standingCommittees } from './model.js';
import { SECOND } from './time.js';

/**
 * @typedef {object} Action Something that can happen in a month.
 * @property {number} weight How often, beside the others.
 * @property {object} given An arbitrary, or a `oneOf`, for each of its facts.
 * @property {(facts: object) => string} says Its line in a failed month's story.
 * @property {(model: object, facts: object) => boolean} [when] Whether it can happen now.
 * @property {(model: object, club: object, facts: object) => Promise} run Does it
 *   through the API, and to the model.
 */

// Whatever an action sets off must have happened by then.
const STEP = 5 * SECOND;

/**
 * A fact that is one of the things which exist when its action's turn comes.
 * With none, the action is left out.
 * @param {(model: object, earlierFacts: object) => object[]} list
 */
export const oneOf = list =>
  fc.nat(59).map(place => (model, facts) => {
    const things = list(model, facts);
    return things[place % things.length];
  });

/** A committee, or null for the whole club. */
export const anAudience = oneOf(model => [null, ...standingCommittees(model)]);

export const nameOfAudience = committee => committee?.name ?? 'the club';

function settleFacts(model, drawn) {
  const facts = {};
  for (const [name, value] of Object.entries(drawn)) {
    facts[name] = typeof value === 'function' ? value(model, facts) : value;
    if (facts[name] === undefined) return null;
  }
  return facts;
}

/** An arbitrary of fast-check's commands that do this action. */
export const commandsFor = (name, { given, says, when = () => true, run }) =>
  fc.record(given).map(drawn => ({
    toString: () => name,
    check(model) {
      const facts = settleFacts(model, drawn);
      return facts !== null && when(model, facts);
    },
    async run(model, { club, story }) {
      const facts = settleFacts(model, drawn);
      story.push({ time: model.now, line: says(facts) });
      await run(model, club, facts);
      await arriveAt(model, club, model.now + STEP);
      await checkAnswers(model, club);
    },
  }));
