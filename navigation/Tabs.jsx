import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAllowed } from '../hooks/account.js';
import { useWords } from '../hooks/words.js';
import Home from '../screens/Home.jsx';
import { onDemand } from '../screens/onDemand.jsx';
import { renderHeader } from './Header.jsx';
import tabRoutes from './routes/tabs.js';
import { renderTabScene } from './scenes.jsx';
import { renderTabBar } from './TabBar.jsx';
import { useTabsAhead } from './tabsAhead.js';

const Tab = createBottomTabNavigator();

function Tabs({ route, navigation }) {
  const { t } = useWords();
  const routes = useAllowed(tabRoutes);
  const ahead = useTabsAhead(routes.length);

  // A step of its own, so that the browser's history keeps the tab that was beneath.
  const nextTab = route.params?.nextTab;
  useEffect(() => {
    if (!nextTab) return undefined;
    const turn = setTimeout(() =>
      navigation.navigate('Tabs', { screen: nextTab }),
    );
    return () => clearTimeout(turn);
  }, [navigation, nextTab]);

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabScene}
      backBehavior="fullHistory"
      screenOptions={{ header: renderHeader }}
    >
      {routes.map(({ name, title, icon }, i) => (
        <Tab.Screen
          key={name}
          name={name}
          component={name === 'Home' ? Home : onDemand(name)}
          options={{
            title: t(title),
            icon,
            headerShown: name !== 'Home',
            lazy: i >= ahead,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export default Tabs;
