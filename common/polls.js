export const markSigns = { yes: '○', maybe: '△', no: '×' };

export const markOn = (answers, candidate) =>
  answers.find(({ candidateId }) => candidateId === candidate.id)?.mark;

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
