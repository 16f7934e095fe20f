import { clubChosen, clubLeft } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { forgetLink } from './links.js';

export function switchClub(club) {
  forgetLink();
  store.dispatch(clubChosen(club));
}

/** Goes to the Club code screen, and signs out of nothing. */
export function chooseAnotherClub() {
  forgetLink();
  store.dispatch(clubLeft());
}
