import { Text, View } from 'react-native';
import { useWords } from '../../hooks/words.js';

/** Hidden from screen readers, since each day says its own weekday. */
function Weekdays({ week }) {
  const { format } = useWords();
  return (
    <View aria-hidden className="flex-row pb-1 pt-3">
      {/* Seven names share one line, so they grow only as far as they fit. */}
      {week.map(date => (
        <Text
          key={format.weekday(date)}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1 text-center font-sans text-[15px] text-muted web:text-[length:min(0.9375rem,5.5vw)]"
        >
          {format.weekday(date)}
        </Text>
      ))}
    </View>
  );
}

export default Weekdays;
