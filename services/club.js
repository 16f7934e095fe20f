import { accountUpdated } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { http } from './http.js';

export const getClubSettings = () => http.get('/club');

export async function saveClubSettings(settings) {
  const club = await http.patch('/club', settings);
  store.dispatch(accountUpdated({ code: club.code, club }));
  return club;
}
