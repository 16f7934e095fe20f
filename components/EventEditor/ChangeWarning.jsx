import { useFormikContext } from 'formik';
import { needsChangeNotice } from '../../common/eventTimes.js';
import { wallClockOf } from '../../common/time.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

/** Says when saving an edit will write to members. */
function ChangeWarning({ event }) {
  const { t } = useWords();
  const { initialValues, values } = useFormikContext();
  const now = useClubTime(wallClockOf);
  const isComing = event.status === 'scheduled' && values.endsAt > now;
  if (!isComing || !needsChangeNotice(initialValues, values)) return null;
  return <Banner icon="mail-outline" text={t('events.tellsOfChange')} />;
}

export default ChangeWarning;
