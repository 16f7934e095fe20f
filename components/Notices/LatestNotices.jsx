import { useWords } from '../../hooks/words.js';
import { Panel } from '../global/index.js';
import NoticeRow from './NoticeRow.jsx';

function LatestNotices({ notices }) {
  const { t } = useWords();
  if (notices.length === 0) return null;
  return (
    <Panel icon="megaphone-outline" title={t('notices.latest')}>
      {notices.map(notice => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Panel>
  );
}

export default LatestNotices;
