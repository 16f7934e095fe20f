import {
  accountsAdopted,
  rightsOf,
  selectAccounts,
  signedOut,
} from '../redux/clubsSlice.js';
import {
  persistor,
  readStoredSettings,
  restored,
  store,
} from '../redux/store.js';
import { dropReads, renewReads } from './queryClients.js';

/** A tab whose member signed out there has kept no reason, but this one must give one. */
const withEndReasons = (accounts, ended) =>
  Object.fromEntries(
    Object.entries(accounts).map(([code, account]) => [
      code,
      ended.includes(code) && !account.member
        ? { endReason: 'signedOut', ...account }
        : account,
    ]),
  );

/** Follows another tab's sign-ins and sign-outs. Each tab keeps to its own club. */
export async function adoptAccounts() {
  await restored;
  const theirs = selectAccounts(await readStoredSettings());
  const changedIn = read =>
    Object.values(selectAccounts(store.getState()))
      .filter(({ club, member }) => {
        const other = theirs[club.code]?.member ?? {};
        return member && read(member) !== read(other);
      })
      .map(({ club }) => club.code);
  const ended = changedIn(({ id }) => id);
  changedIn(rightsOf)
    .filter(code => !ended.includes(code))
    .forEach(renewReads);

  // Not written back, or two tabs would answer each other for ever.
  persistor.pause();
  ended.forEach(code => store.dispatch(signedOut(code)));
  store.dispatch(accountsAdopted(withEndReasons(theirs, ended)));
  persistor.persist();

  // This tab may just have saved its own copy of them.
  ended.forEach(dropReads);
  await persistor.flush();
}
