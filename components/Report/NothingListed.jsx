import { useWords } from '../../hooks/words.js';
import { NoMeetings } from '../Attendance/index.js';
import { Empty } from '../global/index.js';

function NothingListed({ view }) {
  const { t } = useWords();
  if (view === 'meetings') return <NoMeetings />;
  return view === 'perfect' ? (
    <Empty
      icon="ribbon-outline"
      title={t('attendance.report.nobodyPerfect')}
      hint={t('attendance.report.nobodyPerfectHint')}
    />
  ) : (
    <Empty
      icon="search-outline"
      title={t('general.nobodyFound')}
      hint={t('general.nobodyFoundHint')}
    />
  );
}

export default NothingListed;
