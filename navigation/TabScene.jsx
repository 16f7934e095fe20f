import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Scene from './Scene.jsx';

// Or a browser would leave the layout of a tab that is drawn ahead until it is opened.
function layOut(view) {
  view?.measure(() => {});
}

function TabScene({ atOnce, children }) {
  // The tab and its title show at once, and a screen's first drawing follows.
  const opened = useDeferredValue(true, atOnce);
  return (
    <Scene>
      {opened && (
        <View ref={layOut} className="flex-1">
          {children}
        </View>
      )}
    </Scene>
  );
}

export const renderTabScene = ({ route, children }) => (
  <TabScene atOnce={route.name === 'Home'}>{children}</TabScene>
);
