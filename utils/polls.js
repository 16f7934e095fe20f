export const markSigns = { yes: '○', maybe: '△', no: '×' };

const byPopularity = ({ counts: a }, { counts: b }) =>
  b.yes - a.yes || b.maybe - a.maybe;

/** The dates with the most ○, then the most △. One that nobody can make is never best. */
export function bestCandidates(candidates) {
  const ranked = candidates
    .filter(({ counts }) => counts.yes + counts.maybe > 0)
    .sort(byPopularity);
  return ranked.filter(other => byPopularity(ranked[0], other) === 0);
}

export const markOn = (answers, candidate) =>
  answers.find(({ candidateId }) => candidateId === candidate.id)?.mark;

/** The answers with one date marked anew, in the server's order. */
export const withMark = ({ candidates }, answers, marked, mark) =>
  candidates
    .map(candidate => ({
      candidateId: candidate.id,
      mark: candidate === marked ? mark : markOn(answers, candidate),
    }))
    .filter(answer => answer.mark);

/** The time that matters for a poll of this status, in words. */
export function describeTiming({ t, format }, poll, status) {
  if (status === 'closed')
    return t('polls.closedOn', { date: format.date(poll.closesAt) });
  if (status === 'open')
    return t('polls.openUntil', { time: format.dayTime(poll.closesAt) });
  const chosen = poll.candidates.find(({ id }) => id === poll.fixedCandidateId);
  // Its event may since have moved, or gone to a committee that is not theirs.
  const event = poll.event ?? chosen;
  const time = format.dayTime(event.startsAt);
  if (event.status === 'cancelled') return t('polls.calledOff', { time });
  const hasMoved = event.startsAt !== chosen.startsAt;
  return t(hasMoved ? 'polls.movedTo' : 'polls.fixedFor', { time });
}
