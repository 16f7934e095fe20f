import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

/** Hands on each wanted address that the OS opens the app with, starting with one that waits. */
export function watchIncoming(isWanted, handle) {
  function take(url) {
    if (!url || !isWanted(url)) return undefined;
    clearInitialURL();
    return handle(url);
  }

  Linking.addEventListener('url', ({ url }) => take(url));
  // Android sends no such event when it makes a new screen for JavaScript that already runs.
  AppState.addEventListener(
    'change',
    state => state === 'active' && take(getLinkingURL()),
  );
  return take(getLinkingURL());
}
