import { createHash, randomUUID } from 'node:crypto';
import config from '../../../app.config.js';
import { expoNotifications } from './notifications.js';
import { isAndroid, phone } from './phone.js';

function asyncStorage() {
  const { process, storage } = phone;
  // A killed process writes nothing more.
  const alive = () => phone.process === process;
  const get = key => storage.get(key) ?? null;
  const set = (key, value) => alive() && storage.set(key, value);
  const remove = key => alive() && storage.delete(key);
  return {
    getAllKeys: async () => [...storage.keys()],
    getItem: async key => get(key),
    setItem: async (key, value) => set(key, value),
    removeItem: async key => remove(key),
    multiGet: async keys => keys.map(key => [key, get(key)]),
    multiSet: async rows => rows.forEach(row => set(...row)),
    multiRemove: async keys => keys.forEach(remove),
  };
}

const secureStore = () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getItemAsync(key) {
    const item = phone.keychain.get(key);
    if (item && !phone.inFront && item.keychainAccessible !== 1)
      throw new Error('The phone is locked');
    return item?.value ?? null;
  },
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
    phone.keychain.set(key, { value, ...options });
  },
  deleteItemAsync: async key => phone.keychain.delete(key),
});

const webBrowser = () => ({
  openAuthSessionAsync: page =>
    new Promise(resolve => {
      const { process } = phone;
      phone.loginPages.push(page);
      // Android has no session: the library waits for a link, or for the app to be in front.
      process.once(isAndroid ? 'url' : 'sessionEnded', ({ url }) =>
        resolve({ type: 'success', url }),
      );
      if (isAndroid)
        process.on(
          'change',
          to => to === 'active' && resolve({ type: 'dismiss' }),
        );
    }),
});

function crashlytics() {
  if (!phone.hasFirebase) throw new Error('Native module not found');
  return {
    getCrashlytics: () => ({}),
    async setAttribute(_, name, value) {
      if (typeof value !== 'string') throw new Error('Must be a string');
      phone.crashTags[name] = value;
    },
    recordError: (_, error) => phone.crashes.push(error),
  };
}

const print = () => ({
  async printAsync(options) {
    phone.printDialogs.push(options);
    // Android answers as soon as its dialog opens.
    const code = {
      cancel: !isAndroid && 'ERR_PRINT_INCOMPLETE',
      fail: isAndroid ? 'ERR_UNEXPECTED_PRINT' : 'ERR_PRINTING_JOB_FAILED',
    }[phone.printAnswer];
    if (code) throw Object.assign(new Error('Not printed'), { code });
  },
});

function Directory(...parts) {
  this.exists = true;
  this.delete = () => phone.deletedFolders.push(parts.join('/'));
}

/** Doubles for the libraries with native code, each behaving as its source does. */
export const libraries = {
  '@react-native-async-storage/async-storage': asyncStorage,
  '@react-native-community/datetimepicker': () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: {
      open(options) {
        phone.pickerDialog = options;
      },
    },
  }),
  '@react-native-firebase/crashlytics': crashlytics,
  'expo-background-task': () => ({
    BackgroundTaskResult: { Success: 1 },
    async registerTaskAsync(name, options) {
      if (!phone.process.tasks.has(name)) throw new Error('Task not defined');
      phone.backgroundTask ??= { name, ...options };
    },
  }),
  'expo-constants': () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
      executionEnvironment: 'bare',
      expoConfig: {
        ...config,
        extra: { apiUrl: phone.apiUrl, hasFirebase: phone.hasFirebase },
      },
    },
  }),
  'expo-crypto': () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  }),
  'expo-file-system': () => ({ Directory, Paths: { document: 'documents' } }),
  'expo-intent-launcher': () => ({
    ActivityAction: {
      APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    },
    async startActivityAsync(action, params) {
      if (!isAndroid) throw new Error('Not available on iOS');
      phone.settingsOpened.push({ action, ...params });
    },
  }),
  'expo-linking': () => ({
    ...jest.requireActual('expo-linking'),
    getLinkingURL: () => phone.linkingUrl,
    clearInitialURL() {
      phone.linkingUrl = null;
    },
  }),
  'expo-localization': () => ({
    getLocales: () => [
      {
        languageTag: `${phone.language}-${phone.regionCode}`,
        regionCode: phone.regionCode,
      },
    ],
    getCalendars: () => [{ uses24hourClock: phone.uses24hourClock }],
  }),
  'expo-network': () => ({
    getNetworkStateAsync: async () => ({
      isConnected: phone.network !== 'down',
    }),
    addNetworkStateListener: listener => phone.process.on('network', listener),
  }),
  'expo-notifications': expoNotifications,
  'expo-print': print,
  'expo-secure-store': secureStore,
  'expo-task-manager': () => ({
    defineTask: (name, run) => phone.process.tasks.set(name, run),
  }),
  'expo-web-browser': webBrowser,
  'react-native-safe-area-context': () =>
    jest.requireActual('react-native-safe-area-context/jest/mock').default,
};
