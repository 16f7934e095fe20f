import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAllowed } from '../hooks/account.js';
import {
  useDeviceRegistration,
  useOpenedMessage,
} from '../hooks/notifications.js';
import { useOfflineStock } from '../hooks/stock.js';
import { useWords } from '../hooks/words.js';
import { platform } from '../platform/current.js';
import { onDemand, useHasOtherScreens } from '../screens/onDemand.jsx';
import { renderHeader } from './Header.jsx';
import { useOpenedLink } from './openedLink.js';
import { stackRoutes } from './routes/index.js';
import { renderStackScene } from './scenes.jsx';
import { renderShell } from './Shell.jsx';
import Tabs from './Tabs.jsx';

const Stack = createNativeStackNavigator();

function SignedInStack() {
  const { t } = useWords();
  const routes = useAllowed(stackRoutes);
  const hasTitles = useHasOtherScreens();
  useDeviceRegistration();
  useOfflineStock();
  useOpenedMessage();
  useOpenedLink();

  return (
    <Stack.Navigator
      layout={renderShell}
      screenLayout={renderStackScene}
      screenOptions={{
        header: renderHeader,
        presentation: platform.presentation,
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        options={{ headerShown: false }}
      />
      {routes.map(({ name, screen = name, title, fillsWindow }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={onDemand(screen)}
          options={{
            title: t(hasTitles ? title : 'general.loading'),
            fillsWindow,
          }}
        />
      ))}
    </Stack.Navigator>
  );
}

export default SignedInStack;
