import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

function Figure({ column, value, bold }) {
  const { t } = useWords();
  return (
    <View className="max-w-full items-end md:w-[7rem]">
      <Text size="caption" color="muted" className="text-right">
        {t(`attendance.report.columns.${column}`)}
      </Text>
      <Text size="lead" bold={bold}>
        {value}
      </Text>
    </View>
  );
}

export default Figure;
