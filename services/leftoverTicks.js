import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseStored } from '../utils/json.js';

// Release 1.0.0 kept a sheet's ticks on the device until it was closed. They stay in its
// row, a JSON text for each club code, until they are saved or discarded. None is added.

const ROW = 'persist:tsudoi.ticks';

async function readClubs() {
  const { _persist, ...clubs } =
    parseStored(await AsyncStorage.getItem(ROW)) ?? {};
  return clubs;
}

/** A club's `{result, exempt?}` by event id, then member id. */
export const readLeftovers = async clubCode =>
  parseStored((await readClubs())[clubCode]) ?? {};

/** Forgets one event's ticks or, with no `eventId`, all of the club's. */
export async function dropLeftovers(clubCode, eventId) {
  const { [eventId]: dropped, ...kept } = await readLeftovers(clubCode);
  const { [clubCode]: before, ...clubs } = await readClubs();
  if (eventId && Object.keys(kept).length > 0)
    clubs[clubCode] = JSON.stringify(kept);
  await (Object.keys(clubs).length > 0
    ? AsyncStorage.setItem(ROW, JSON.stringify(clubs))
    : AsyncStorage.removeItem(ROW));
}
