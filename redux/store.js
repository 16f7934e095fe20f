import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  FLUSH,
  getStoredState,
  KEY_PREFIX,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import { RELEASE } from '../common/release.js';
import { clubsSlice } from './clubsSlice.js';
import { doorSlice } from './doorSlice.js';
import { mailLinkSlice } from './mailLinkSlice.js';
import {
  dropOtherReleases,
  migrateSettings,
  SETTINGS_VERSION,
} from './migrations.js';
import { openedMessageSlice } from './openedMessageSlice.js';
import { preferencesSlice } from './preferencesSlice.js';
import { rowPerRead } from './rowPerRead.js';
import { savedReadsSlice } from './savedReadsSlice.js';

// After a time-out, redux-persist would overwrite what it had not yet read.
const stored = { version: 1, storage: AsyncStorage, timeout: 0 };

const settings = {
  ...stored,
  key: 'tsudoi',
  version: SETTINGS_VERSION,
  migrate: migrateSettings,
  whitelist: [clubsSlice.name, preferencesSlice.name],
};

// Apart from the settings, and written between taps: they are large, and may be lost.
const savedReads = persistReducer(
  {
    ...stored,
    key: 'tsudoi.reads',
    storage: rowPerRead,
    serialize: false,
    deserialize: false,
    throttle: 1000,
    version: RELEASE,
    migrate: dropOtherReleases,
  },
  savedReadsSlice.reducer,
);

// Development's checks time themselves by the wall clock, which a busy machine fools.
const checks = { warnAfter: 1000 };

export const store = configureStore({
  reducer: persistReducer(
    settings,
    combineSlices(
      clubsSlice,
      doorSlice,
      mailLinkSlice,
      openedMessageSlice,
      preferencesSlice,
      { savedReads },
    ),
  ),
  middleware: defaults =>
    defaults({
      immutableCheck: checks,
      serializableCheck: {
        ...checks,
        ignoredActions: [FLUSH, PERSIST, REHYDRATE],
      },
    }),
});

let markRestored;

/** Settles once the saved state is back. Code outside React waits for this. */
export const restored = new Promise(resolve => {
  markRestored = resolve;
});

export const persistor = persistStore(store, null, markRestored);

export const SETTINGS_KEY = KEY_PREFIX + settings.key;
export const readStoredSettings = () => getStoredState(settings);
