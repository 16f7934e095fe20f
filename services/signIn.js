import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { DEMO_CODE } from '../common/addresses.js';
import { platform } from '../platform/current.js';
import { clubChosen, signedIn } from '../redux/clubsSlice.js';
import {
  selectDeviceLanguage,
  selectUnclaimedLanguage,
} from '../redux/preferencesSlice.js';
import { restored, store } from '../redux/store.js';
import { readClock } from '../utils/clubClock.js';
import { showFailure } from './feedback.js';
import { keepSignIn } from './keptSignIns.js';
import { refuseIfOffline } from '../api/network.js';
import { createSession, loginAddress, lookUpClub } from '../api/session.js';
import { dropReads } from './queryClients.js';
import { secretList } from './secretList.js';
import { saveToken } from '../api/tokens.js';

// Several, since a member may start another sign-in and then finish the earlier page.
const handOffs = secretList('signIn.handOffs');
const HAND_OFFS_KEPT = 5;
const REOPEN_MS = 60 * 60_000;

async function openSession(proof) {
  const { token, now, ...account } = await createSession(proof);
  await saveToken(account.club.code, token);
  dropReads(account.club.code);
  store.dispatch(
    signedIn({ ...account, clock: readClock(now), signedInAt: now }),
  );
  keepSignIn(account.club);
}

/** The demo is another club in each language. */
export const reopenDemo = language =>
  openSession({ clubCode: DEMO_CODE, language });

export async function enterClub({ code }) {
  const club = await lookUpClub(code);
  if (club.isDemo) await openSession({ clubCode: club.code });
  else store.dispatch(clubChosen(club));
}

async function challengeFor(verifier) {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    verifier,
    {
      encoding: CryptoEncoding.BASE64,
    },
  );
  return digest.replaceAll('+', '-').replaceAll('/', '_').replace('=', '');
}

/** Resolves to whether this return signed someone in. */
async function redeemReturn(url) {
  await restored;
  const { searchParams } = new URL(url);
  const isReturned = ({ state }) => state === searchParams.get('state');
  const handOff = (await handOffs.read()).find(isReturned);
  if (!handOff) return false;

  await openSession({
    code: searchParams.get('code'),
    codeVerifier: handOff.verifier,
    language: selectUnclaimedLanguage(store.getState()),
  });
  const waiting = await handOffs.read();
  await handOffs.write(waiting.filter(other => !isReturned(other)));
  return true;
}

let returning;

async function finishSignIn(url) {
  // Android may report one return twice.
  if (!url?.startsWith(platform.hostedLogin.redirectUri) || url === returning)
    return false;
  returning = url;
  return redeemReturn(url).finally(() => {
    returning = null;
  });
}

/** Pressing Sign in again soon keeps the challenge, so earlier codes still work. */
async function handOffFor(clubCode) {
  const waiting = await handOffs.read();
  const now = Date.now();
  const recent = waiting.find(
    other => other.clubCode === clubCode && now - other.openedAt < REOPEN_MS,
  );
  const handOff = {
    clubCode,
    state: randomUUID(),
    verifier: randomUUID() + randomUUID(),
    ...recent,
    openedAt: now,
  };
  const others = waiting.filter(other => other !== recent);
  await handOffs.write([handOff, ...others].slice(0, HAND_OFFS_KEPT));
  return handOff;
}

export async function startSignIn(clubCode) {
  const { hostedLogin } = platform;
  // An app on the home screen has no way back from a browser's error page.
  await refuseIfOffline();
  const handOff = await handOffFor(clubCode);
  const params = {
    club: clubCode,
    redirect_uri: hostedLogin.redirectUri,
    code_challenge: await challengeFor(handOff.verifier),
    state: handOff.state,
    language: selectDeviceLanguage(store.getState()),
  };
  await finishSignIn(await hostedLogin.open(loginAddress(params)));
}

export const watchSignIns = () =>
  platform.hostedLogin.watchReturns(url =>
    finishSignIn(url).catch(error => showFailure(error, 'errors.signInFailed')),
  );
