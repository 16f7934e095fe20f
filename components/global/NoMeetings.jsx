import { useWords } from '../../hooks/words.js';
import Empty from './Empty.jsx';

function NoMeetings() {
  const { t } = useWords();
  return (
    <Empty
      icon="bar-chart-outline"
      title={t('attendance.noMeetings')}
      hint={t('attendance.noMeetingsHint')}
    />
  );
}

export default NoMeetings;
