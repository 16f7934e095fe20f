import { Platform } from 'react-native';

// Required, not imported: each set's libraries throw when loaded on the other.
/* eslint-disable global-require */
export const devicePlatform =
  Platform.OS === 'web'
    ? require('./browser/index.js').default
    : require('./phone/index.js').default;
