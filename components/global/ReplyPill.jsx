import { useWords } from '../../hooks/words.js';
import { isAssumed } from '../../utils/replies.js';
import Pill from './Pill.jsx';
import ResultPill from './ResultPill.jsx';

const looks = {
  attend: { tone: 'good', icon: 'checkmark' },
  absent: { tone: 'bad', icon: 'close' },
  assumed: { tone: 'good' },
  none: { tone: 'waiting' },
  cancelled: { tone: 'neutral', icon: 'ban' },
};

/** Where the member stands with an event: their reply or, once it is held, their result. */
function ReplyPill({ event }) {
  const { t } = useWords();
  const { status, myRecord } = event;
  if (myRecord)
    return <ResultPill result={myRecord.makeup ? 'madeUp' : myRecord.result} />;
  if (status === 'held') return <Pill label={t('turnout.held')} />;

  const silence = isAssumed(event) ? 'assumed' : 'none';
  const state =
    status === 'cancelled'
      ? 'cancelled'
      : (event.myResponse?.answer ?? silence);
  if (state !== 'cancelled' && !event.inAudience) return null;
  return <Pill label={t(`events.state.${state}`)} {...looks[state]} />;
}

export default ReplyPill;
