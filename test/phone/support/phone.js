import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** What the OS holds, and so what outlives the app's process. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    process: null,
    /** Whenever the app is not in front, the phone counts as locked. */
    inFront: false,
    /** `up`, `down`, or `silent`: connected, but nothing answers. */
    network: 'up',
    language: 'en',
    regionCode: 'GB',
    uses24hourClock: true,
    requests: [],
    storage: new Map(),
    keychain: new Map(),
    deletedFolders: [],
    /** What expo-linking holds of the last link, for as long as the native process lives. */
    linkingUrl: null,
    /** The options of Android's date or time dialog, while it is open. */
    pickerDialog: null,
    loginPages: [],
    settingsOpened: [],
    printDialogs: [],
    /** `print`, `cancel` or `fail`. */
    printAnswer: 'print',
    permission: 'undetermined',
    permissionAnswer: 'granted',
    channels: new Map(),
    categories: new Map(),
    tray: new Map(),
    /** Everything ever put in the tray. */
    shown: [],
    /** What the OS will show when its time comes, by identifier. */
    scheduled: new Map(),
    /** Only in the native process's memory. */
    lastResponse: null,
    buttonTask: null,
    backgroundTask: null,
    hasFirebase: false,
    crashTags: {},
    crashes: [],
  });

const timers = [];
let isOff = false;
['setTimeout', 'setInterval'].forEach(name => {
  const set = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = set(...args);
    if (isOff) clearTimeout(timer);
    else timers.push(timer);
    return timer;
  };
});

/** Its timers end with it. */
export function endProcess() {
  timers.splice(0).forEach(clearTimeout);
  Object.assign(phone, { process: null, inFront: false });
}

/**
 * Jest cannot stop the app's promises, and the last of them set timers, such as TanStack
 * Query's five minutes for a finished write. Those would keep the worker from ending.
 */
export function switchOff() {
  isOff = true;
  endProcess();
}

/** The app's process: the OS's events to it, and the tasks that it has defined. */
export function startProcess() {
  phone.process = Object.assign(new EventEmitter(), { tasks: new Map() });
  return phone.process;
}
