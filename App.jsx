import './global.css';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/Crash/index.js';
import {
  DialogProvider,
  TapShield,
  Toasts,
} from './components/global/index.js';
import MeetingFirst from './navigation/MeetingFirst.jsx';
import Navigator from './navigation/Navigator.jsx';
import { installPlatform } from './platform/current.js';
import { store } from './redux/store.js';
import { startServices } from './services/start.js';

/** The app on the platform that an entry point hands in. */
function createApp(platform) {
  installPlatform(platform);
  let isReady = false;
  // Before any screen: the OS may start the app only to pass on a notification's button.
  const ready = startServices().then(() => {
    isReady = true;
  });
  const onReady = notify => {
    ready.then(notify);
    return () => {};
  };
  const { Root, safeArea } = platform;

  return function App() {
    // Not PersistGate, which draws nothing at first even if all is ready.
    const showsScreens = useSyncExternalStore(onReady, () => isReady);
    return (
      <Root>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={safeArea}>
            {showsScreens && (
              <CrashBoundary>
                <DialogProvider>
                  <MeetingFirst>
                    <Navigator />
                  </MeetingFirst>
                </DialogProvider>
              </CrashBoundary>
            )}
            {/* Always there: a sign-in can fail before the screens show. */}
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
