import AsyncStorage from '@react-native-async-storage/async-storage';
import { APP_PATH, APP_SCHEME } from '../../common/addresses.js';
import { platform } from '../current.js';
import { parseStored } from '../../utils/json.js';
import { watchIncoming } from './incoming.js';

// A link waits in storage for its screen, since the OS may end the app during a sign-in.
const WAITING = 'waitingLink';
const WAITS_MS = 60 * 60_000;

const originOf = url =>
  [new URL(platform.apiUrl).origin, `${APP_SCHEME}:/`].find(origin =>
    url.startsWith(`${origin}${APP_PATH}/`),
  );

/** Calls back with the path and query of each link into the app. */
export async function watch(follow) {
  const kept = parseStored(await AsyncStorage.getItem(WAITING));
  const followKept = () =>
    kept && Date.now() - kept.openedAt < WAITS_MS && follow(kept.path);

  const first = watchIncoming(originOf, url => {
    const link = {
      path: url.slice(originOf(url).length),
      openedAt: Date.now(),
    };
    return Promise.all([
      AsyncStorage.setItem(WAITING, JSON.stringify(link)),
      follow(link.path),
    ]);
  });
  await (first ?? followKept());
}

export const forget = () => AsyncStorage.removeItem(WAITING);
