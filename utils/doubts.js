const answering = (doubts, valueOf) =>
  Object.fromEntries(doubts.map(doubt => [doubt.key, valueOf(doubt)]));

/** Doubts that ask the same question, in the order that each was first asked. */
export const groupDoubts = doubts =>
  [...new Set(doubts.map(({ code }) => code))].map(code =>
    doubts.filter(doubt => doubt.code === code),
  );

export const suggestedAnswers = doubts =>
  answering(
    doubts.filter(({ suggested }) => suggested),
    ({ suggested }) => suggested,
  );

const wordsForAll = ({ forAll, code }) => forAll ?? code;

const suggestedWords = ({ choices, suggested }) =>
  choices.filter(({ value }) => value === suggested).map(wordsForAll);

/**
 * The ways to answer all of these alike, as `{code, answers}`: choices that each has just one of.
 * There is none while their suggestions differ.
 */
export function answersForAll(doubts) {
  if (new Set(doubts.flatMap(suggestedWords)).size > 1) return [];
  const matching = ({ choices }, code) =>
    choices.filter(choice => wordsForAll(choice) === code);
  return doubts[0].choices
    .map(wordsForAll)
    .filter(code => doubts.every(doubt => matching(doubt, code).length === 1))
    .map(code => ({
      code,
      answers: answering(doubts, doubt => matching(doubt, code)[0].value),
    }));
}
