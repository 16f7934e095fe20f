import {
  accountUpdated,
  rightsOf,
  selectAccounts,
} from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { isOutOfStep, readClock } from '../utils/clubClock.js';
import { endReasonOf } from '../utils/failures.js';
import { watchAnswers } from '../api/client.js';
import { dropRows } from './doorRows.js';
import { forgetEndedSignIn } from './forgetClub.js';
import { editPreferences, getAccount } from '../api/me.js';
import { refreshReads, renewReads } from './queryClients.js';
import { bearerOf } from '../api/tokens.js';

const accountAt = code => selectAccounts(store.getState())[code];

const refreshing = new Set();

async function refreshAccount(code) {
  // Taken first: saved preferences come back with the new rights, and would hide the change.
  const before = accountAt(code);
  const { now, ...account } = await getAccount(code);
  // Someone else may have signed in meanwhile.
  if (accountAt(code).member?.id !== account.member.id) return;
  store.dispatch(accountUpdated({ ...account, code, clock: readClock(now) }));
  if (rightsOf(before.member) !== rightsOf(account.member)) renewReads(code);
  else if (before.stamp !== account.stamp) refreshReads(code);
  if (!account.member.can.includes('door.keep'))
    await dropRows(row => row.door && row.clubCode === code);
}

function refreshIfChanged(code, { 'account-stamp': stamp, date }) {
  const account = accountAt(code);
  if (!stamp || !account?.member || refreshing.has(code)) return;
  if (stamp === account.stamp && !isOutOfStep(account.clock, date)) return;
  refreshing.add(code);
  refreshAccount(code)
    // The next answer tries again.
    .catch(() => {})
    .finally(() => refreshing.delete(code));
}

/** Every answer says whether its account still stands, and whether it has changed. */
export const followAccounts = () =>
  watchAnswers(async ({ status, headers, data, config }) => {
    const { clubCode } = config;
    if (!clubCode) return;
    refreshIfChanged(clubCode, headers);
    // A slow 401 may be about a token that a new sign-in has since replaced.
    if (
      status === 401 &&
      config.headers.getAuthorization() === (await bearerOf(clubCode))
    )
      await forgetEndedSignIn(clubCode, endReasonOf(data));
  });

export async function savePreferences(code, preferences) {
  const member = await editPreferences(code, preferences);
  store.dispatch(accountUpdated({ code, member }));
}
