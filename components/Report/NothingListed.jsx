import { useWords } from '../../hooks/words.js';
import { Empty, NobodyFound, NoMeetings } from '../global/index.js';

function NothingListed({ view }) {
  const { t } = useWords();
  if (view === 'meetings') return <NoMeetings />;
  if (view === 'members') return <NobodyFound />;
  return (
    <Empty
      icon={view === 'perfect' ? 'ribbon-outline' : 'people-outline'}
      title={t('attendance.report.nobody')}
      hint={t(`attendance.report.whoIs.${view}`)}
    />
  );
}

export default NothingListed;
