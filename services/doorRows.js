import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { rowsChanged, selectRows } from '../redux/doorSlice.js';
import { store } from '../redux/store.js';
import { parseStored } from '../utils/json.js';

// Each tap is a row of the device's storage. So a tap writes little, and two tabs of
// one browser never write over each other's, as they would with redux-persist.

const PREFIX = 'door.';

export const isDoorKey = key => key.startsWith(PREFIX);

const keyOf = ({ id }) => PREFIX + id;
const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
const currentRows = () => selectRows(store.getState());

/** Reads what an earlier launch or another tab has left. */
export async function loadRows() {
  const keys = (await AsyncStorage.getAllKeys()).filter(isDoorKey);
  const texts = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
  const rows = byId(texts.map(parseStored).filter(Boolean));
  store.dispatch(rowsChanged(replaceEqualDeep(currentRows(), rows)));
}

/** One change on the screen, at once. Settles when the device has it too. */
export async function changeRows({ put = [], drop = [] }) {
  if (put.length + drop.length === 0) return;
  const rows = { ...currentRows(), ...byId(put) };
  drop.forEach(({ id }) => delete rows[id]);
  store.dispatch(rowsChanged(rows));
  await Promise.all([
    ...put.map(row => AsyncStorage.setItem(keyOf(row), JSON.stringify(row))),
    ...drop.map(row => AsyncStorage.removeItem(keyOf(row))),
  ]);
}

export const dropRows = isUnwanted =>
  changeRows({ drop: Object.values(currentRows()).filter(isUnwanted) });
