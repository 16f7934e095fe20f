import { View } from 'react-native';
import { toDay } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { Tappable, Text } from '../global/index.js';
import Marker from './Marker.jsx';

function DayCell({ date, markers, isToday, selected, onPress }) {
  const { t, format } = useWords();
  const spoken = [
    format.day(date),
    isToday && t('calendar.today'),
    ...markers.flatMap(({ kind, cancelled }) => [
      t(`calendar.marker.${kind}`),
      cancelled && t('events.state.cancelled'),
    ]),
  ];

  return (
    <Tappable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      className={`min-h-14 items-center gap-0.5 rounded-control border-2 py-1 active:opacity-60 ${selected ? 'bg-ink' : ''} ${isToday ? 'border-amber' : 'border-transparent'}`}
    >
      {/* Large text stops where two digits fill a seventh of the screen. */}
      <Text
        bold
        color={selected ? 'white' : 'ink'}
        maxFontSizeMultiplier={1.5}
        className="web:text-[length:min(1.0625rem,8vw)]"
      >
        {toDay(date).getDate()}
      </Text>
      <View className="h-3 flex-row items-center gap-1">
        {markers.map(({ kind, cancelled }) => (
          <Marker key={kind} kind={kind} hollow={cancelled} onDark={selected} />
        ))}
      </View>
    </Tappable>
  );
}

export default DayCell;
