import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAllowed } from '../hooks/account.js';
import { useWords } from '../hooks/words.js';
import * as screens from '../screens/index.js';
import { renderHeader } from './Header.jsx';
import tabRoutes from './routes/tabs.js';
import { renderTabBar } from './TabBar.jsx';
import { renderTabScene } from './TabScene.jsx';

const Tab = createBottomTabNavigator();

function Tabs() {
  const { t } = useWords();
  const routes = useAllowed(tabRoutes);

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabScene}
      backBehavior="fullHistory"
      screenOptions={{ header: renderHeader }}
    >
      {routes.map(({ name, title, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screens[name]}
          options={{ title: t(title), icon, headerShown: name !== 'Home' }}
        />
      ))}
    </Tab.Navigator>
  );
}

export default Tabs;
