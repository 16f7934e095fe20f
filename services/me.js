import {
  accountUpdated,
  readerOf,
  selectAccounts,
} from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { readClock } from '../utils/clubClock.js';
import { http } from './http.js';
import { dropReads } from './queryClients.js';

export async function getHome() {
  const { member, club, now, ...home } = await http.get('/home');
  const before = selectAccounts(store.getState())[club.code].member;
  if (readerOf(before) !== readerOf(member)) dropReads(club.code);
  store.dispatch(
    accountUpdated({ code: club.code, club, member, clock: readClock(now) }),
  );
  return home;
}

export async function savePreferences(clubCode, preferences) {
  const member = await http.patch('/me', preferences, { clubCode });
  store.dispatch(accountUpdated({ code: clubCode, member }));
}
