import { useSelector } from 'react-redux';
import { CHECK_IN_PATH } from '../../common/addresses.js';
import { useWords } from '../../hooks/words.js';
import { selectMailLink } from '../../redux/mailLinkSlice.js';
import { Banner } from '../global/index.js';

/** Tells someone who scanned the door's code why they see Sign-in. */
function SignInFirst() {
  const { t } = useWords();
  const link = useSelector(selectMailLink);
  if (!link?.path.startsWith(`${CHECK_IN_PATH}/`)) return null;
  return <Banner icon="qr-code-outline" text={t('checkIn.signInFirst')} />;
}

export default SignInFirst;
