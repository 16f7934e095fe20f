import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** Something to know before going on. Children are its buttons. */
function Banner({ icon = 'information-circle-outline', text, children }) {
  return (
    <View
      role="status"
      className="gap-3 rounded-control bg-waitingSoft px-4 py-3"
    >
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} color="waitingDeep" />
        <Text color="waitingDeep" className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export default Banner;
