import { View } from 'react-native';
import { describeMonths } from '../../common/periods.js';
import { shiftDate } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

/** Names a fiscal `year`. `onStep` gets a date in the one before or after it. */
function YearStepper({ year, hasEarlier, hasLater, onStep }) {
  const words = useWords();
  const { t } = words;
  return (
    <View className="flex-row items-center border-b border-page p-1">
      <IconButton
        repeats
        icon="chevron-back"
        label={t('years.earlier')}
        color={hasEarlier ? 'ink' : 'mist'}
        disabled={!hasEarlier}
        onPress={() => onStep(shiftDate(year.from, -1))}
      />
      <Text bold aria-live="polite" className="flex-1 text-center">
        {describeMonths(words, year)}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('years.later')}
        color={hasLater ? 'ink' : 'mist'}
        disabled={!hasLater}
        onPress={() => onStep(shiftDate(year.to, 1))}
      />
    </View>
  );
}

export default YearStepper;
