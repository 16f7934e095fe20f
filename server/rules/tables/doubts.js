import { LEAVE_OUT, lineKey } from '../../../common/importProblems.js';

/**
 * @typedef {object} Doubt A problem with choices. Any other key is a blank in its words.
 * @property {string} key Names its answer. It is the same whenever the same file is read.
 * @property {number} line
 * @property {string} code The key of its words.
 * @property {string} [detail] The file's own text, shown under the question.
 * @property {Choice[]} choices
 * @property {string} [suggested] The likeliest value. It is offered, and never assumed.
 *
 * @typedef {object} Choice Any other key is a blank in its words.
 * @property {string} value
 * @property {string} code The key of its words.
 * @property {string} [forAll] Its words without blanks, for answering many doubts at once.
 */

export const leavingOut = { value: LEAVE_OUT, code: 'imports.leaveOut' };

export const isLeftOut = (answers, line) =>
  answers[lineKey(line)] === LEAVE_OUT;

/**
 * The one way in which an import asks. `ask` notes a doubt, once for each key, and returns
 * its answer if that is among its choices. `doubts` lists them, each with any `answer`.
 */
export function asker(answers) {
  const asked = new Map();
  return {
    /** @param {Doubt} doubt */
    ask(doubt) {
      const { key, choices } = doubt;
      if (!asked.has(key)) {
        const chosen = choices.find(({ value }) => value === answers[key]);
        asked.set(key, { ...doubt, answer: chosen?.value });
      }
      return asked.get(key).answer;
    },
    doubts: () => [...asked.values()],
  };
}

export const unanswered = doubts => doubts.filter(({ answer }) => !answer);

/** Asks about one of the file's own dates, which is easier than asking about orders. */
export const orderDoubt = ({ line, value, choices }) => ({
  key: 'dateOrder',
  line,
  code: 'roster.problems.dateOrder',
  value,
  choices: choices.map(({ order, date }) => ({
    value: order,
    code: 'imports.onDate',
    date,
  })),
});
