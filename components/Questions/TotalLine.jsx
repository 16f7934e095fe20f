import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Pill, Text } from '../global/index.js';

function TotalLine({ label, count, limit }) {
  const { t } = useWords();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 border-b border-page py-1">
      <Text className="shrink grow">{label}</Text>
      {count === limit && <Pill label={t('questions.full')} />}
      {count > (limit ?? Infinity) && (
        <Pill tone="bad" label={t('questions.over')} />
      )}
      <Text size="lead" bold>
        {limit ? t('questions.ofLimit', { taken: count, limit }) : count}
      </Text>
    </View>
  );
}

export default TotalLine;
