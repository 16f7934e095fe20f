import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { watchIncoming } from './incoming.js';

export const redirectUri = createURL('signed-in');

// The page needs none of Safari's cookies, and without them iOS shows no warning first.
const options = { preferEphemeralSession: true };

/** Resolves to the address that the hosted page returned to, if it did. */
export const open = async url =>
  (await openAuthSessionAsync(url, redirectUri, options)).url;

// Android gives up on `open` once the member visits their mail app; the
// redirect then comes as a link, perhaps to a new process.
export const watchReturns = async handle =>
  watchIncoming(url => url.startsWith(redirectUri), handle);
