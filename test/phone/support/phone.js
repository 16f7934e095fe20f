import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** What the OS holds, and so what outlives the app's process. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    process: null,
    inFront: false,
    /** `up`, `down`, or `silent`: connected, but nothing answers. */
    network: 'up',
    regionCode: 'GB',
    uses24hourClock: true,
    requests: [],
    storage: new Map(),
    keychain: new Map(),
    deletedFolders: [],
    launchUrl: null,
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
    lastResponse: null,
    buttonTask: null,
    backgroundTask: null,
    hasFirebase: false,
    crashTags: {},
    crashes: [],
  });

const timers = [];
['setTimeout', 'setInterval'].forEach(name => {
  const set = globalThis[name];
  globalThis[name] = (...args) => {
    timers.push(set(...args));
    return timers.at(-1);
  };
});

/** Its timers end with it. */
export function endProcess() {
  timers.splice(0).forEach(clearTimeout);
  Object.assign(phone, { process: null, inFront: false });
}

/** The app's process: the OS's events to it, and the tasks that it has defined. */
export function startProcess() {
  phone.process = Object.assign(new EventEmitter(), { tasks: new Map() });
  return phone.process;
}
