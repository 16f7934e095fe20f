import { isAfter } from '../../common/time.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { bestCandidates } from '../../utils/polls.js';
import { Pill } from '../global/index.js';

/** Points out the date that was chosen or, until then, the best and the past. */
function Standing({ poll, status, candidate }) {
  const { t } = useWords();
  const standing = useClubTime(now => {
    if (status === 'fixed')
      return candidate.id === poll.fixedCandidateId && status;
    const coming = poll.candidates.filter(({ startsAt }) =>
      isAfter(startsAt, now),
    );
    if (!coming.includes(candidate)) return 'passed';
    return bestCandidates(coming).includes(candidate) && status;
  });
  if (!standing) return null;
  return (
    <Pill
      tone={standing === 'passed' ? 'neutral' : 'good'}
      label={t(`polls.standing.${standing}`)}
    />
  );
}

export default Standing;
