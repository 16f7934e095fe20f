import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

function PanelTitle({ icon, title }) {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 bg-ink px-4 py-2">
      {icon && <Icon name={icon} color="white" size={20} />}
      <Text role="heading" aria-level={2} bold color="white" className="flex-1">
        {title}
      </Text>
    </View>
  );
}

export default PanelTitle;
