import { signedOut } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { dropQueryClient } from './queryClients.js';
import { removeToken } from './tokens.js';

/** Leaves nothing of a club on this device but its code and name. */
export async function forgetClub(clubCode) {
  store.dispatch(signedOut(clubCode));
  dropQueryClient(clubCode);
  await removeToken(clubCode);
}
