import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const redirectUri = createURL('signed-in');

/** Resolves to the address that the hosted page returned to, if it did. */
export const open = async url =>
  (await openAuthSessionAsync(url, redirectUri)).url;

// Android gives up on `open` once the member visits their mail app; the
// redirect then comes as a link, perhaps to a new process.
export async function watchReturns(handle) {
  Linking.addEventListener('url', ({ url }) => handle(url));
  await handle(await Linking.getInitialURL());
}
