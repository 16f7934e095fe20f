import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

function HeroLine({ icon, children }) {
  return (
    <View className="flex-row items-center gap-2">
      {icon && <Icon name={icon} color="mist" size={20} />}
      <Text color="mist" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

export default HeroLine;
