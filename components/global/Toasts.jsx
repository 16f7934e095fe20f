import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useWide } from '../../hooks/layout.js';
import { useToastPlace } from '../../hooks/toastPlace.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const BELOW_HEADER = 60;
const OVER_TITLE = 10;
const READING_TIME_MS = 5000;
// The default spring draws for most of a second, just when the screen is busiest.
const SLIDE = { type: 'timing', duration: 150 };

function Region({ children }) {
  const place = useToastPlace();
  return (
    <View
      aria-live="assertive"
      pointerEvents="none"
      style={place && { marginLeft: place.left, width: place.width }}
      className={`max-w-column ${place ? 'self-start' : 'w-full px-3'}`}
    >
      {children}
    </View>
  );
}

// The live region is always there, since screen readers announce only its changes.
// The key makes a change of the same words, said again.
const toast = (icon, box) =>
  function SolidToast({ text1, isVisible, props: { serial } }) {
    return (
      <Region>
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
      </Region>
    );
  };

const looks = {
  success: toast('checkmark-circle', 'bg-attend'),
  error: toast('alert-circle', 'bg-absent'),
};

function Toasts() {
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Toast
      config={looks}
      animationConfig={SLIDE}
      topOffset={top + (wide ? OVER_TITLE : BELOW_HEADER)}
      visibilityTime={READING_TIME_MS}
    />
  );
}

export default Toasts;
