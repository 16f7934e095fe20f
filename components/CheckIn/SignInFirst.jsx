import { CHECK_IN_PATH } from '../../common/addresses.js';
import { useWords } from '../../hooks/words.js';
import { platform } from '../../platform/current.js';
import { Banner } from '../global/index.js';

/** Tells someone who scanned the door's code why they see Sign-in. */
function SignInFirst() {
  const { t } = useWords();
  if (!platform.page?.isUnder(CHECK_IN_PATH)) return null;
  return <Banner icon="qr-code-outline" text={t('checkIn.signInFirst')} />;
}

export default SignInFirst;
