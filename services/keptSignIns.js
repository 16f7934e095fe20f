import { platform } from '../platform/current.js';
import { accountRestored, selectAccounts } from '../redux/clubsSlice.js';
import { restored, store } from '../redux/store.js';
import { readClock } from '../utils/clubClock.js';
import { endReasonOf } from '../utils/failures.js';
import { showFailure } from './feedback.js';
import { forgetEndedSignIn } from './forgetClub.js';
import { keepSession, lookUpClub, restoreSession } from '../api/session.js';
import { readToken, recoverTokensWith, saveToken } from '../api/tokens.js';

// Safari clears what a script stored after a week away. Cookies bring the sign-ins back.

const accountAt = code => selectAccounts(store.getState())[code];
const keyFor = code => platform.restoreKeys?.read().get(code);

/** Has the cookies stand for the club's present token. If that fails, the next launch asks again. */
export async function keepSignIn({ code, isDemo }) {
  const { restoreKeys } = platform;
  if (!restoreKeys || isDemo) return;
  restoreKeys.remove(code);
  await keepSession(code).catch(() => {});
  // A sign-out may have overtaken the answer.
  if (!(await readToken(code))) restoreKeys.remove(code);
}

async function restore(code) {
  const key = keyFor(code);
  const { token, now, ...account } = await restoreSession(code, key);
  // Signed out meanwhile, perhaps in another tab.
  if (keyFor(code) !== key) return;
  await saveToken(code, token);
  store.dispatch(
    accountRestored({
      ...account,
      clock: readClock(now),
      signedInAt: now,
      seenMessageIds: [],
    }),
  );
}

/** One that has ended still brings back its club, for Sign-in to say why. */
const restoreOrEnd = code =>
  restore(code).catch(async error => {
    if (error.code !== 'signedOut') throw error;
    const endReason = endReasonOf(error);
    if (!accountAt(code)?.member)
      store.dispatch(
        accountRestored({ club: await lookUpClub(code), endReason }),
      );
    await forgetEndedSignIn(code, endReason);
  });

async function restoreIfLost(code) {
  const isWhole = accountAt(code)?.member && (await readToken(code));
  if (!isWhole && keyFor(code)) await restoreOrEnd(code);
}

/** Brings back the sign-ins that storage has lost. It waits for the server only if there is one. */
export async function restoreSignIns() {
  const { restoreKeys } = platform;
  if (!restoreKeys) return;
  await restored;
  // Storage may also be cleared under an open tab.
  recoverTokensWith(restoreIfLost);
  Object.values(selectAccounts(store.getState()))
    .filter(({ club, member }) => member && !keyFor(club.code))
    .forEach(({ club }) => keepSignIn(club));
  await Promise.all(
    [...restoreKeys.read().keys()].map(code =>
      restoreIfLost(code).catch(error =>
        showFailure(error, 'general.unreachable'),
      ),
    ),
  );
}
