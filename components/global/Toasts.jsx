import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const BELOW_HEADER = 60;
const READING_TIME_MS = 5000;
// The default spring draws for most of a second, just when the screen is busiest.
const SLIDE = { type: 'timing', duration: 150 };

// The live region is always there, since screen readers announce only its changes.
// The key makes a change of the same words, said again.
const toast = (icon, box) =>
  function SolidToast({ text1, isVisible, props: { serial } }) {
    return (
      <View
        aria-live="assertive"
        pointerEvents="none"
        className="w-full max-w-column px-3"
      >
        {isVisible && (
          <View
            key={serial}
            role="alert"
            className={`flex-row items-center gap-3 rounded-control px-4 py-3 ${box}`}
          >
            <Icon name={icon} color="white" />
            <Text bold color="white" className="flex-1">
              {text1}
            </Text>
          </View>
        )}
      </View>
    );
  };

const looks = {
  success: toast('checkmark-circle', 'bg-attend'),
  error: toast('alert-circle', 'bg-absent'),
};

function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={looks}
      animationConfig={SLIDE}
      topOffset={top + BELOW_HEADER}
      visibilityTime={READING_TIME_MS}
    />
  );
}

export default Toasts;
