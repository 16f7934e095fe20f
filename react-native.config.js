import { firebasePackages, hasFirebase } from './app.config.js';

// Crashlytics adds an Xcode build step that needs the operator's Firebase file,
// so without that file it is not linked at all.
const unlinked = hasFirebase ? [] : firebasePackages;

export const dependencies = Object.fromEntries(
  unlinked.map(name => [name, { platforms: { android: null, ios: null } }]),
);
