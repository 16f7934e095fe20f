import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import { clubsSlice } from './clubsSlice.js';
import { preferencesSlice } from './preferencesSlice.js';

export const store = configureStore({
  reducer: persistReducer(
    // After a time-out, redux-persist would overwrite what it had not yet read.
    { key: 'tsudoi', version: 1, storage: AsyncStorage, timeout: 0 },
    combineSlices(clubsSlice, preferencesSlice),
  ),
  middleware: defaults =>
    defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
});

let markRestored;

/** Settles once the saved state is back. Code outside React waits for this. */
export const restored = new Promise(resolve => {
  markRestored = resolve;
});

export const persistor = persistStore(store, null, markRestored);
