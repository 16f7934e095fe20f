import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** The counts behind a member's rate, in a line. */
function Counts({
  counts: { present, absent, madeUp, excused },
  color = 'muted',
}) {
  const { t } = useWords();
  const parts = [
    'present',
    madeUp > 0 ? 'absentMadeUp' : 'absent',
    ...(excused > 0 ? ['excused'] : []),
  ];
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {parts.map(part => (
        <Text key={part} color={color}>
          {t(`attendance.counts.${part}`, { present, absent, madeUp, excused })}
        </Text>
      ))}
    </View>
  );
}

export default Counts;
