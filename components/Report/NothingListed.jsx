import { useWords } from '../../hooks/words.js';
import { Empty, NobodyFound, NoMeetings } from '../global/index.js';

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
    <NobodyFound />
  );
}

export default NothingListed;
