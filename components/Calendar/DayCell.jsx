import { memo } from 'react';
import { View } from 'react-native';
import { toDay } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { eventsOn, markersOf } from '../../utils/calendar.js';
import { Tappable, Text } from '../global/index.js';
import DayTitles from './DayTitles.jsx';
import Marker from './Marker.jsx';

/** A day with a marker for each kind of event or, if it is `roomy`, with their titles. */
function DayCell({ date, events, roomy, isToday, selected, onSelect }) {
  const { t, format } = useWords();
  const planned = eventsOn(events, date);
  const markers = markersOf(planned);
  const spoken = [
    format.day(date),
    isToday && t('calendar.today'),
    ...markers.flatMap(({ kind, cancelled }) => [
      t(`calendar.marker.${kind}`),
      cancelled && t('events.state.cancelled'),
    ]),
    ...planned.map(({ title }) => roomy && title),
  ];

  return (
    <Tappable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect(date)}
      className={`gap-0.5 rounded-control border-2 py-1 active:opacity-60 ${roomy ? 'grow px-1' : 'min-h-14 items-center'} ${selected ? 'bg-ink' : 'web:hover:bg-page'} ${isToday ? 'border-amber' : 'border-transparent'}`}
    >
      {/* Large text stops where two digits fill a seventh of the screen. */}
      <Text
        bold
        color={selected ? 'white' : 'ink'}
        maxFontSizeMultiplier={1.5}
        className="text-center web:text-[length:min(1.0625rem,8vw)]"
      >
        {toDay(date).getDate()}
      </Text>
      {roomy ? (
        <DayTitles events={planned} onDark={selected} />
      ) : (
        <View className="h-3 flex-row items-center gap-1">
          {markers.map(({ kind, cancelled }) => (
            <Marker
              key={kind}
              kind={kind}
              hollow={cancelled}
              onDark={selected}
            />
          ))}
        </View>
      )}
    </Tappable>
  );
}

// A tap draws only the two that change.
export default memo(DayCell);
