import { describePeriod } from '../../common/periods.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';

/** Why a make-up was rejected, or what an approved one counts for. */
function Outcome({ makeup: { rejectReason, creditedEvent, credit, window } }) {
  const words = useWords();
  const { t, format } = words;

  if (rejectReason) {
    return (
      <LinkedText
        color="absentDeep"
        text={t('makeups.rejectedFor', { reason: rejectReason })}
      />
    );
  }
  if (creditedEvent) {
    return (
      <Text color="attendDeep">
        {t('makeups.credit.credited', {
          title: format.eventName(creditedEvent),
          day: format.day(creditedEvent.startsAt),
        })}
      </Text>
    );
  }
  return (
    credit && (
      <Text>
        {t(`makeups.credit.${credit}`, {
          period: describePeriod(words, window),
        })}
      </Text>
    )
  );
}

export default Outcome;
