import { View } from 'react-native';
import { useWide } from '../hooks/layout.js';
import SideBar from './SideBar.jsx';

/** The side bar comes and goes beside the same screens, so a resize loses nothing. */
function Shell({ stack, fillsWindow, children }) {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row">
      {wide && !fillsWindow && <SideBar stack={stack} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function renderShell({ state, descriptors, children }) {
  const { options } = descriptors[state.routes[state.index].key];
  return (
    <Shell stack={state} fillsWindow={options.fillsWindow}>
      {children}
    </Shell>
  );
}
