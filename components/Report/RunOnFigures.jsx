import { View } from 'react-native';
import { Text } from '../global/index.js';

/** `figures` of `{label, value}`, where there is no room for columns. */
function RunOnFigures({ figures, className = '' }) {
  return (
    <View className={`flex-row flex-wrap gap-x-3 ${className}`}>
      {figures.map(({ label, value }) => (
        <Text key={label} color="muted">
          {`${label} ${value}`}
        </Text>
      ))}
    </View>
  );
}

export default RunOnFigures;
