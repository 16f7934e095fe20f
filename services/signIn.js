import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { platform } from '../platform/current.js';
import { clubChosen, selectAccounts, signedIn } from '../redux/clubsSlice.js';
import { restored, store } from '../redux/store.js';
import { readClock } from '../utils/clubClock.js';
import { showFailure } from './feedback.js';
import { anonymously, http } from './http.js';
import { saveToken } from './tokens.js';

const HAND_OFF = 'signIn.handOff';

async function openSession(proof) {
  const { token, member, club, now } = await http.post(
    '/auth/session',
    proof,
    anonymously,
  );
  await saveToken(club.code, token);
  store.dispatch(
    signedIn({ club, member, clock: readClock(now), signedInAt: now }),
  );
}

export async function enterClub({ code }) {
  const club = await http.get('/clubs/lookup', {
    ...anonymously,
    params: { code },
  });
  if (club.isDemo) await openSession({ clubCode: club.code });
  else store.dispatch(clubChosen(club));
}

/** A link from mail opens its own club, and spares a new device the club code. */
export async function enterLinkedClub() {
  const code = platform.page?.linkedClubCode;
  if (!code) return;
  await restored;
  const known = selectAccounts(store.getState())[code]?.club;
  if (known) store.dispatch(clubChosen(known));
  else
    await enterClub({ code }).catch(error =>
      showFailure(error, 'general.unreachable'),
    );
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

let lastReturn;

async function finishSignIn(url) {
  // Android may report one return twice.
  if (!url?.startsWith(platform.hostedLogin.redirectUri) || url === lastReturn)
    return;
  lastReturn = url;

  await restored;
  const { searchParams } = new URL(url);
  const handOff = JSON.parse(await platform.secrets.read(HAND_OFF));
  if (!handOff || handOff.state !== searchParams.get('state')) return;
  await platform.secrets.remove(HAND_OFF);
  await openSession({
    code: searchParams.get('code'),
    codeVerifier: handOff.verifier,
  });
}

export async function startSignIn(clubCode) {
  const { hostedLogin, secrets, apiUrl } = platform;
  const handOff = {
    state: randomUUID(),
    verifier: randomUUID() + randomUUID(),
  };
  await secrets.write(HAND_OFF, JSON.stringify(handOff));

  const params = {
    club: clubCode,
    redirect_uri: hostedLogin.redirectUri,
    code_challenge: await challengeFor(handOff.verifier),
    state: handOff.state,
  };
  await finishSignIn(
    await hostedLogin.open(
      http.getUri({ baseURL: apiUrl, url: '/auth/login', params }),
    ),
  );
}

export const watchSignIns = () =>
  platform.hostedLogin.watchReturns(url =>
    finishSignIn(url).catch(error => showFailure(error, 'errors.signInFailed')),
  );
