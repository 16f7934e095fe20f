import {
  getCrashlytics,
  recordError,
  setAttribute,
} from '@react-native-firebase/crashlytics';

// From this call on, it records uncaught errors by itself.
const crashlytics = getCrashlytics();

export const tagClub = clubId => setAttribute(crashlytics, 'clubId', clubId);
export const record = error => recordError(crashlytics, error);
