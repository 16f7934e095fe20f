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

  const { covers, alsoCovered, alreadyCovered, window } = data;
  const about = (key, absence) =>
    absence && t(`makeups.${key}`, { day: format.day(absence.date) });
  const period = describePeriod(words, window);
  const lines = covers
    ? [about('wouldCover', covers), about('alsoCovered', alsoCovered)]
    : [
        about(`alreadyCovered.${alreadyCovered?.by}`, alreadyCovered) ??
          t('makeups.nothingToCover'),
        t('makeups.countsWithin', { period }),
      ];

  return (
    <Banner
      icon={covers ? 'checkmark-circle-outline' : undefined}
      text={lines.filter(Boolean).join('\n')}
    />
  );
}

export default CreditPreview;
