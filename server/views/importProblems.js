import {
  describeChoice,
  describeProblem,
} from '../../common/importProblems.js';
import { wordsFor } from '../../common/words.js';
import { unanswered } from '../rules/tables/doubts.js';

const words = wordsFor('en');

const worded = problems =>
  problems
    .toSorted((a, b) => a.line - b.line)
    .map(problem => ({
      ...problem,
      message: describeProblem(words, problem),
      choices: problem.choices?.map(choice => ({
        ...choice,
        label: describeChoice(words, choice),
      })),
    }));

/** An import's `doubts`, and its `problems`, which include the doubts that are unanswered. */
export const importProblems = ({ problems, doubts }) => ({
  problems: worded([...problems, ...unanswered(doubts)]),
  doubts: worded(doubts),
});
