import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { describeEntry } from '../../utils/history.js';
import { Text } from '../global/index.js';

/** One entry, in sentences. */
function Telling({ entry, bold }) {
  const { sentence, changes, facts } = describeEntry(useWords(), entry);
  return (
    <View className="gap-1">
      <Text bold={bold}>{sentence}</Text>
      {changes.map(change => (
        <Text key={change}>{change}</Text>
      ))}
      {facts.length > 0 && (
        <Text size="caption" color="muted">
          {facts.join('\n')}
        </Text>
      )}
    </View>
  );
}

export default Telling;
