import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** Says why there is nothing here, and what to do next. */
function Empty({ icon, title, hint, children }) {
  return (
    <View className="items-center gap-2 rounded-card bg-white px-4 py-6">
      {icon && <Icon name={icon} color="muted" size={36} />}
      <Text bold className="text-center">
        {title}
      </Text>
      {hint && (
        <Text color="muted" className="text-center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

export default Empty;
