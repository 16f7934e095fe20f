import { platform } from '../platform/current.js';
import { clubChosen, clubLeft } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';

export function switchClub(club) {
  platform.page?.resetAddress();
  store.dispatch(clubChosen(club));
}

/** Goes to the Club code screen, and signs out of nothing. */
export function chooseAnotherClub() {
  platform.page?.resetAddress();
  store.dispatch(clubLeft());
}
