import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

// A browser would otherwise go on drawing it, and let the keyboard into it.
const BEHIND = 'web:[content-visibility:hidden]';

function TabScene({ atOnce, children }) {
  const inFront = useIsFocused();
  // The tab and its title show at once, and a screen's first drawing follows.
  const opened = useDeferredValue(true, atOnce);
  return (
    <View className={`flex-1 ${inFront ? '' : BEHIND}`}>
      {opened && children}
    </View>
  );
}

export const renderTabScene = ({ route, children }) => (
  <TabScene atOnce={route.name === 'Home'}>{children}</TabScene>
);
