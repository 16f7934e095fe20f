import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/words.js';
import { selectAccounts } from '../../redux/clubsSlice.js';
import { Banner } from '../global/index.js';

/** For Sign-in: the taps that went with a sign-in which was ended from elsewhere. */
function LostTaps({ clubCode }) {
  const { t } = useWords();
  const count = useSelector(state => selectAccounts(state)[clubCode]?.lostTaps);
  if (!count) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      text={t('attendance.door.lostWithSignIn', { count })}
    />
  );
}

export default LostTaps;
