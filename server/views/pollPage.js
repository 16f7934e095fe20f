import { describeTiming, markOn, markSigns } from '../../common/polls.js';
import { linkedAgenda } from './agenda.js';

/**
 * What the poll page says. A form that was not saved comes back as a `draft`, with
 * the dates on which it `clashes`.
 */
export function pollPage(words, poll, { draft, clashes = [] }) {
  const { t, format } = words;
  const nameOf = mark =>
    mark
      ? `${markSigns[mark]} ${t(`polls.mark.${mark}`)}`
      : t('polls.state.unanswered');

  return {
    poll,
    markSigns,
    timing: describeTiming(words, poll, poll.status),
    description: poll.description && linkedAgenda(poll.description),
    dates: poll.candidates.map(candidate => {
      const saved = markOn(poll.myAnswers, candidate);
      return {
        label: format.dayTime(candidate.startsAt),
        saved,
        savedName: nameOf(saved),
        value: draft ? markOn(draft, candidate) : saved,
        isFirstProblem: candidate === clashes[0],
        problem:
          clashes.includes(candidate) &&
          t('delivery.page.changed', { value: nameOf(saved) }),
      };
    }),
  };
}
