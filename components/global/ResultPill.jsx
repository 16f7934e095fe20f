import { useWords } from '../../hooks/words.js';
import Pill from './Pill.jsx';

const looks = {
  present: { tone: 'good', icon: 'checkmark' },
  madeUp: { tone: 'good', icon: 'swap-horizontal' },
  absent: { tone: 'bad', icon: 'close' },
  excused: { tone: 'neutral', icon: 'remove' },
};

function ResultPill({ result }) {
  const { t } = useWords();
  const { tone, icon } = looks[result];
  return (
    <Pill label={t(`attendance.result.${result}`)} tone={tone} icon={icon} />
  );
}

export default ResultPill;
