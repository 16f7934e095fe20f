import { View } from 'react-native';
import Checkable from './Checkable.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** A tick box whose whole line can be pressed. */
function Toggle({ label, hint, value, disabled, onChange }) {
  return (
    <Checkable
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={30} />
      <View className="flex-1">
        <Text bold>{label}</Text>
        {hint && (
          <Text size="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
    </Checkable>
  );
}

export default Toggle;
