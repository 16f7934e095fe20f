import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { markerOf } from '../../utils/calendar.js';
import { Text } from '../global/index.js';
import Marker from './Marker.jsx';

const LINES = 3;

/** A day's events by name, in the few lines that its cell has. */
function DayTitles({ events, onDark }) {
  const { t } = useWords();
  const shown = events.length > LINES ? events.slice(0, LINES - 1) : events;
  const more = events.length - shown.length;
  const color = onDark ? 'white' : 'ink';

  return (
    <>
      {shown.map(event => {
        const cancelled = event.status === 'cancelled';
        return (
          <View key={event.id} className="flex-row gap-1">
            <View className="h-[1rem] justify-center">
              <Marker
                kind={markerOf(event)}
                hollow={cancelled}
                onDark={onDark}
              />
            </View>
            <Text
              size="tab"
              color={color}
              numberOfLines={Math.ceil(LINES / events.length)}
              className={`flex-1 ${cancelled ? 'line-through' : ''}`}
            >
              {event.title}
            </Text>
          </View>
        );
      })}
      {more > 0 && (
        <Text size="tab" bold color={color}>
          {t('calendar.more', { more })}
        </Text>
      )}
    </>
  );
}

export default DayTitles;
