import { View } from 'react-native';
import Text from './Text.jsx';

/** How many things wait: on the corner of an icon, or `inLine` after a label. */
function CountBadge({ count, inLine, onAmber }) {
  if (!count) return null;
  return (
    <View
      className={`items-center rounded-full py-0.5 ${inLine ? 'px-2.5' : 'absolute -right-3 -top-1.5 min-w-5 px-1.5'} ${onAmber ? 'bg-ink' : 'bg-amber'}`}
    >
      <Text
        size={inLine ? 'caption' : 'tab'}
        bold
        color={onAmber ? 'white' : 'ink'}
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export default CountBadge;
