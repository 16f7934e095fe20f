import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { describePeriod } from '../../common/periods.js';
import { isDate } from '../../common/schemas/fields.js';
import { useCreditPreview } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

/**
 * Which absence the form's visit would cover, and whether that is the `absence` it is
 * meant for. The form works without it, as when offline.
 */
function CreditPreview({ absence }) {
  const words = useWords();
  const { t, format } = words;
  const { values, errors } = useFormikContext();
  const { date, memberId, approve } = values;
  const isKnown = isDate(date) && !errors.date && memberId !== null;
  const { data, isPlaceholderData: isOutdated } = useCreditPreview(
    { date, memberId, approve },
    isKnown,
  );
  if (!isKnown || !data) return null;

  const { covers, alsoCovered, alreadyCovered, window } = data;
  const about = (key, day) => day && t(key, { day: format.day(day) });
  const misses =
    absence && ![covers, alsoCovered].some(one => one?.id === absence.id);
  const outcome = covers
    ? [
        about(
          approve ? 'attendance.card.covers' : 'makeups.wouldCover',
          covers.date,
        ),
        about('makeups.alsoCovered', alsoCovered?.date),
      ]
    : [
        about(
          `makeups.alreadyCovered.${alreadyCovered?.by}`,
          alreadyCovered?.date,
        ) ?? t('makeups.nothingToCover'),
        t('makeups.countsWithin', { period: describePeriod(words, window) }),
      ];
  const lines = [
    misses && about('attendance.card.misses', absence.startsAt),
    ...outcome,
  ];

  // The last answer holds its room unseen, so that nothing jumps while the next is on its way.
  return (
    <View aria-hidden={isOutdated} className={isOutdated ? 'opacity-0' : ''}>
      <Banner
        icon={covers && !misses ? 'checkmark-circle-outline' : undefined}
        text={lines.filter(Boolean).join('\n')}
      />
    </View>
  );
}

export default CreditPreview;
