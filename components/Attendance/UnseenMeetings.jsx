import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

/** Says why the meetings listed do not add up to the figures. */
function UnseenMeetings({ count }) {
  const { t } = useWords();
  return count > 0 ? (
    <Banner text={t('attendance.report.unseen', { count })} />
  ) : null;
}

export default UnseenMeetings;
