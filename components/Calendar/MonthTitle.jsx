import { View } from 'react-native';
import { monthOf } from '../../common/periods.js';
import { useWords } from '../../hooks/words.js';
import { IconButton, Text } from '../global/index.js';

function MonthTitle({ month, onTurn }) {
  const { t, format } = useWords();
  return (
    <View className="flex-row items-center bg-ink px-1">
      <IconButton
        repeats
        icon="chevron-back"
        color="white"
        label={t('calendar.previousMonth')}
        onPress={() => onTurn(monthOf(month.from, -1))}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        size="lead"
        bold
        color="white"
        className="flex-1 py-2 text-center"
      >
        {format.month(month.from)}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        color="white"
        label={t('calendar.nextMonth')}
        onPress={() => onTurn(monthOf(month.from, 1))}
      />
    </View>
  );
}

export default MonthTitle;
