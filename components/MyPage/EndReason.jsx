import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/words.js';
import { selectAccounts } from '../../redux/clubsSlice.js';
import { Banner } from '../global/index.js';

/** For Sign-in: why the last sign-in here came to an end. */
function EndReason({ clubCode }) {
  const { t } = useWords();
  const reason = useSelector(
    state => selectAccounts(state)[clubCode]?.endReason,
  );
  return reason ? <Banner text={t(`signIn.ended.${reason}`)} /> : null;
}

export default EndReason;
