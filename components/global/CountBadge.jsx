import { View } from 'react-native';
import Text from './Text.jsx';

/** How many things wait, on the corner of an icon. */
function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View className="absolute -right-3 -top-1.5 min-w-5 items-center rounded-full bg-amber px-1.5 py-0.5">
      <Text size="tab" bold numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export default CountBadge;
