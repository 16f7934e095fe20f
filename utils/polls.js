import { markOn } from '../common/polls.js';

const byPopularity = ({ counts: a }, { counts: b }) =>
  b.yes - a.yes || b.maybe - a.maybe;

/** The dates with the most ○, then the most △. One that nobody can make is never best. */
export function bestCandidates(candidates) {
  const ranked = candidates
    .filter(({ counts }) => counts.yes + counts.maybe > 0)
    .sort(byPopularity);
  return ranked.filter(other => byPopularity(ranked[0], other) === 0);
}

/** The answers with one date marked anew, in the server's order. */
export const withMark = ({ candidates }, answers, marked, mark) =>
  candidates
    .map(candidate => ({
      candidateId: candidate.id,
      mark: candidate === marked ? mark : markOn(answers, candidate),
    }))
    .filter(answer => answer.mark);
