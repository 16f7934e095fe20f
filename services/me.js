import { Platform } from 'react-native';
import { platform } from '../platform/current.js';
import { accountUpdated } from '../redux/clubsSlice.js';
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

export async function registerDevice(memberId) {
  const pushToken = await platform.pushGateway.register(memberId);
  return http.put('/devices', { pushToken, platform: Platform.OS });
}
