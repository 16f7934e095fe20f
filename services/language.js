import { selectClub, selectMember } from '../redux/clubsSlice.js';
import { languageChosen } from '../redux/preferencesSlice.js';
import { store } from '../redux/store.js';
import { savePreferences } from './account.js';
import { reopenDemo } from './signIn.js';

/** A member's pick is kept on the server, since their mail and other devices follow it too. */
export async function chooseLanguage(language) {
  const state = store.getState();
  const club = selectMember(state) && selectClub(state);
  if (club?.isDemo) await reopenDemo(language);
  else if (club) await savePreferences(club.code, { language });
  store.dispatch(languageChosen({ language, unclaimed: !club || club.isDemo }));
}
