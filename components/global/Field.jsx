import { View } from 'react-native';
import Problem from './Problem.jsx';
import Text from './Text.jsx';

/** A control with its label, hint and error. */
function Field({ label, hint, error, children }) {
  return (
    <View className="gap-1.5">
      <Text bold>{label}</Text>
      {children}
      {error && <Problem text={error} />}
      {hint && (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export default Field;
