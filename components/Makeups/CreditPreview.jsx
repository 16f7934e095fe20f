import { describePeriod } from '../../common/periods.js';
import { useCreditPreview } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

/** Which absence a visit would cover. The form works without it, as when offline. */
function CreditPreview({ date, memberId }) {
  const words = useWords();
  const { t, format } = words;
  const { data } = useCreditPreview({ date, memberId });
  if (!data) return null;

  return data.covers ? (
    <Banner
      icon="checkmark-circle-outline"
      text={t('makeups.wouldCover', { day: format.day(data.covers.date) })}
    />
  ) : (
    <Banner
      text={t('makeups.nothingToCover', {
        period: describePeriod(words, data.window),
      })}
    />
  );
}

export default CreditPreview;
