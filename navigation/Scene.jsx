import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

// The browser stops drawing it, but keeps its layout, so that a list also keeps its place.
// Safari before 18 takes the slower way.
const UNDRAWN =
  'web:[content-visibility:hidden] web:[@supports_not_(content-visibility:hidden)]:invisible';

/**
 * Takes a screen out of a browser's sight, and the keyboard's way, while another is in front.
 * Unless it is drawn `atOnce`, its title answers the tap, and the rest follows.
 */
function Scene({ atOnce, children }) {
  const inFront = useIsFocused();
  const opened = useDeferredValue(true, atOnce);
  return (
    <View className={`flex-1 ${inFront ? '' : UNDRAWN}`}>
      {opened && children}
    </View>
  );
}

export default Scene;
