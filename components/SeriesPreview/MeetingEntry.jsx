import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** One meeting in a preview, under the date and name that it has now. */
function MeetingEntry({ meeting: { before }, children }) {
  const { format } = useWords();
  const day = format.fullDay(before.startsAt);
  return (
    <View
      role="group"
      aria-label={day}
      className="gap-1.5 border-t border-line pt-3"
    >
      <View className="flex-row flex-wrap gap-x-2.5">
        <Text bold>{day}</Text>
        <Text color="muted">{format.eventName(before)}</Text>
      </View>
      {children}
    </View>
  );
}

export default MeetingEntry;
