import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';
import Telling from './Telling.jsx';

/** An entry and what was changed with it. Of many `parts`, the first stands for all. */
function HistoryItem({ entry, named }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { id, at, parts = [], partCount = 0 } = entry;
  const hasMore = partCount > parts.length;

  return (
    <View className="gap-2 border-b border-line bg-white p-4">
      <Text size="caption" color="muted">
        {format.fullDayTime(at)}
      </Text>
      <Telling bold entry={{ ...entry, named }} />
      {partCount > 0 && (
        <View className="gap-3 border-l-4 border-line pl-3">
          {(hasMore ? parts.slice(0, 1) : parts).map(part => (
            <Telling key={part.id} entry={{ ...part, named }} />
          ))}
        </View>
      )}
      {hasMore && (
        <Button
          look="outline"
          label={t('history.allParts', { count: partCount })}
          onPress={() => navigation.navigate('HistoryParts', { partOf: id })}
        />
      )}
    </View>
  );
}

export default HistoryItem;
