import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { ExportButtons } from '../global/index.js';

function ReplyExport({ event: { id, startsAt, status } }) {
  const { t } = useWords();
  if (status === 'cancelled') return null;
  return (
    <ExportButtons
      path={`/events/${id}/export`}
      name={t('spreadsheets.repliesFile', { date: dateOf(startsAt) })}
      label={t('spreadsheets.downloadReplies')}
    />
  );
}

export default ReplyExport;
