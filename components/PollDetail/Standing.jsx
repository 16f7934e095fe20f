import { useWords } from '../../hooks/words.js';
import { bestCandidates } from '../../utils/polls.js';
import { Pill } from '../global/index.js';

/** Points out the date that was chosen or, until then, the best. */
function Standing({ poll, status, candidate }) {
  const { t } = useWords();
  const standsOut =
    status === 'fixed'
      ? candidate.id === poll.fixedCandidateId
      : bestCandidates(poll.candidates).includes(candidate);
  if (!standsOut) return null;
  return <Pill tone="good" label={t(`polls.standing.${status}`)} />;
}

export default Standing;
