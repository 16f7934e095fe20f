import { View } from 'react-native';
import { describeOrder, describeParts } from '../../common/mealWords.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

const ON_DARK = { figure: 'white', detail: 'mist', warning: 'amber' };
const ON_WHITE = { figure: 'ink', detail: 'muted', warning: 'absent' };

/** How many meals an event needs, for whom, and how that differs from the order. */
function MealCount({ event: { tally, expectSilent }, onDark }) {
  const { t, format } = useWords();
  const { headCount, guests, assumed, meals } = tally;
  const { visitors, extra, total, ordered, orderedAt } = meals;
  const { figure, detail, warning } = onDark ? ON_DARK : ON_WHITE;
  const parts = { members: headCount - guests, guests, visitors, extra };

  return (
    <View className="gap-0.5">
      <Text color={figure}>
        <Text size="display" bold color={figure}>
          {total}
        </Text>
        {` ${t('meals.unit', { count: total })}`}
      </Text>
      <Text
        size="caption"
        color={detail}
        className="web:[word-break:auto-phrase]"
      >
        {describeParts(t, parts)}
      </Text>
      {expectSilent && (
        <Text size="caption" color={detail}>
          {t('meals.assumed', { count: assumed })}
        </Text>
      )}
      <Text bold color={orderedAt && ordered !== total ? warning : figure}>
        {describeOrder(t, meals)}
      </Text>
      {orderedAt && (
        <Text size="caption" color={detail}>
          {t('meals.orderedAt', { time: format.dayTime(orderedAt) })}
        </Text>
      )}
    </View>
  );
}

export default MealCount;
