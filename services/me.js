import { Platform } from 'react-native';
import { platform } from '../platform/current.js';
import { accountUpdated, selectMemberships } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { readClock } from '../utils/clubClock.js';
import { http } from './http.js';

export async function getHome() {
  const { member, club, now, ...home } = await http.get('/home');
  store.dispatch(
    accountUpdated({ code: club.code, club, member, clock: readClock(now) }),
  );
  return home;
}

export async function savePreferences(clubCode, preferences) {
  const member = await http.patch('/me', preferences, { clubCode });
  store.dispatch(accountUpdated({ code: clubCode, member }));
}

async function registerWith({ club, member }) {
  const pushToken = await platform.pushGateway.register(member.id);
  await http.put(
    '/devices',
    { pushToken, platform: Platform.OS },
    { clubCode: club.code },
  );
}

/** With every club, since a vendor may change the token while another is open. */
export const registerDevice = () =>
  Promise.all(selectMemberships(store.getState()).map(registerWith));
