import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';
import Telling from './Telling.jsx';

/** An entry and what was changed with it. Of many `parts`, the first stands for all. */
function HistoryItem({ entry, named }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { id, at, parts = [], partCount = 0 } = entry;
  const roomy = useRoomy();
  const hasMore = partCount > parts.length;

  return (
    <View
      className={`gap-2 border-b border-line bg-white px-4 ${roomy ? 'flex-row items-start py-3' : 'py-4'}`}
    >
      <Text
        size="caption"
        color="muted"
        className={roomy ? 'w-[13rem] pt-0.5' : ''}
      >
        {format.fullDayTime(at)}
      </Text>
      <View className={`gap-2 ${roomy ? 'flex-1' : ''}`}>
        <Telling bold entry={{ ...entry, named }} />
        {partCount > 0 && (
          <View className="gap-3 border-l-4 border-line pl-3">
            {(hasMore ? parts.slice(0, 1) : parts).map(part => (
              <Telling key={part.id} entry={{ ...part, named }} />
            ))}
          </View>
        )}
      </View>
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
