import { View } from 'react-native';
import { shiftDate } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { IconButton, Text } from '../global/index.js';

/** Names a fiscal `year`. `onStep` gets a date in the one before or after it. */
function YearStepper({ year, hasEarlier, hasLater, onStep }) {
  const { t, format } = useWords();
  return (
    <View className="flex-row items-center border-b border-page p-1">
      <IconButton
        repeats
        icon="chevron-back"
        label={t('attendance.earlierYear')}
        color={hasEarlier ? 'ink' : 'mist'}
        disabled={!hasEarlier}
        onPress={() => onStep(shiftDate(year.from, -1))}
      />
      <Text bold aria-live="polite" className="flex-1 text-center">
        {t('formats.span', {
          start: format.month(year.from),
          end: format.month(year.to),
        })}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('attendance.laterYear')}
        color={hasLater ? 'ink' : 'mist'}
        disabled={!hasLater}
        onPress={() => onStep(shiftDate(year.to, 1))}
      />
    </View>
  );
}

export default YearStepper;
