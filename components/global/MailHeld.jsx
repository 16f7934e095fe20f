import { useWords } from '../../hooks/words.js';
import Banner from './Banner.jsx';
import Text from './Text.jsx';

/** Warns the secretariat, wherever they might take a mailing for delivered. */
function MailHeld({ since }) {
  const { t, format } = useWords();
  if (!since) return null;

  return (
    <Banner
      icon="mail-unread-outline"
      text={
        <Text bold color="waitingDeep">
          {t('office.mailHeld', { time: format.dayTime(since) })}
        </Text>
      }
    >
      <Text color="waitingDeep">{t('office.mailHeldWhy')}</Text>
      <Text color="waitingDeep">{t('office.mailHeldNext')}</Text>
    </Banner>
  );
}

export default MailHeld;
