import { platform } from '../platform/current.js';
import { clubChosen, selectAccounts } from '../redux/clubsSlice.js';
import { mailLinkDropped, mailLinkOpened } from '../redux/mailLinkSlice.js';
import { restored, store } from '../redux/store.js';
import { showFailure } from './feedback.js';
import { enterClub } from './signIn.js';

/** A link opens its own club, and spares a new device the club code. */
async function followLink(path) {
  const { searchParams: query } = new URL(path, platform.apiUrl);
  const code = query.get('club')?.toLowerCase();
  await restored;
  store.dispatch(
    mailLinkOpened({ path, clubCode: code, memberId: query.get('for') }),
  );
  if (!code) return;
  const known = selectAccounts(store.getState())[code]?.club;
  if (known) store.dispatch(clubChosen(known));
  else
    await enterClub({ code }).catch(error =>
      showFailure(error, 'general.unreachable'),
    );
}

export const followLinks = () => platform.links.watch(followLink);

/** So that whatever opens next starts from Home. */
export function forgetLink() {
  platform.links.forget();
  store.dispatch(mailLinkDropped());
}
