import './global.css';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary } from './components/Crash/index.js';
import {
  DialogProvider,
  TapShield,
  Toasts,
} from './components/global/index.js';
import Navigator from './navigation/Navigator.jsx';
import { installPlatform } from './platform/current.js';
import { persistor, store } from './redux/store.js';
import { startServices } from './services/start.js';

/** The app on the platform that an entry point hands in. */
function createApp(platform) {
  installPlatform(platform);
  // Before any screen: the OS may start the app only to pass on a notification's button.
  const ready = startServices();
  const { Root } = platform;

  return function App() {
    return (
      <Root>
        <Provider store={store}>
          <SafeAreaProvider>
            <PersistGate persistor={persistor} onBeforeLift={() => ready}>
              <CrashBoundary>
                <DialogProvider>
                  <Navigator />
                </DialogProvider>
              </CrashBoundary>
            </PersistGate>
            {/* Outside the gate: a sign-in can fail before it lifts. */}
            <Toasts />
            <TapShield />
            <StatusBar />
          </SafeAreaProvider>
        </Provider>
      </Root>
    );
  };
}

export default createApp;
