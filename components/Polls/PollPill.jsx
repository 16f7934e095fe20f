import { useWords } from '../../hooks/words.js';
import { Pill } from '../global/index.js';

const looks = {
  open: { tone: 'neutral' },
  unanswered: { tone: 'waiting' },
  answered: { tone: 'good', icon: 'checkmark' },
  closed: { tone: 'neutral' },
  fixed: { tone: 'good', icon: 'calendar-outline' },
};

/** Where the member stands with a poll. */
function PollPill({ poll, status }) {
  const { t } = useWords();
  const own = poll.myAnswers.length > 0 ? 'answered' : 'unanswered';
  const state = status === 'open' && poll.inAudience ? own : status;
  const { tone, icon } = looks[state];
  return <Pill label={t(`polls.state.${state}`)} tone={tone} icon={icon} />;
}

export default PollPill;
