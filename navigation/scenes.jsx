import { View } from 'react-native';
import { useWide } from '../hooks/layout.js';
import Scene from './Scene.jsx';

// Or a browser would leave the layout of a tab that is drawn ahead until it is opened.
function layOut(view) {
  view?.measure(() => {});
}

export const renderTabScene = ({ route, children }) => (
  <Scene atOnce={route.name === 'Home'}>
    <View ref={layOut} className="flex-1">
      {children}
    </View>
  </Scene>
);

/** At a desk a screen places its own title, which would otherwise jump. */
function StackScene({ name, children }) {
  return <Scene atOnce={useWide() || name === 'Tabs'}>{children}</Scene>;
}

export const renderStackScene = ({ route, children }) => (
  <StackScene name={route.name}>{children}</StackScene>
);
