import { addMinutes } from 'date-fns/addMinutes';
import { phoneDigits } from '../../common/folding.js';
import { Refusal } from '../../common/Refusal.js';
import {
  grantAttempt,
  insertAttempt,
  listContacts,
  tryCode,
} from '../queries/signInAttempts.js';
import { findClubByCode } from '../queries/unscoped/clubs.js';
import { accountsOf, isEmail } from '../rules/contacts.js';
import { hashOf, newSecret, newSignInCode } from '../rules/secrets.js';
import { codeMail, codeSms } from '../views/signIn.js';
import { spend } from './rateLimits.js';

const CODE_MINUTES = 10;
const GRANT_MINUTES = 5;
const MOST_TRIES = 5;

// Eight digits alone could be found from their hash; the attempt's key salts them.
const codeHash = (attempt, code) => hashOf(`${attempt} ${code}`);

/** The club that the app's hand-off names, if it may be signed in to this way. */
export async function openHandOff({ database, redirects, ip, now }, handOff) {
  if (!redirects.includes(handOff.redirect_uri))
    throw new Refusal('unlistedRedirect');
  // Hits count too, or a spent limit would still tell real codes from others.
  await spend(database, 'signInPagesByIp', ip, now);
  const club = await findClubByCode(database, handOff.club);
  if (!club || club.isDemo) throw new Refusal('clubNotFound');
  return club;
}

/** Sends a code, and returns the attempt's key whether or not anyone is known. */
export async function sendCode(
  { database, channels, log, ip, now },
  club,
  { contact, codeChallenge },
) {
  await spend(database, 'codesByIp', ip, now);
  await spend(database, 'codesByContact', `${club.id} ${contact}`, now);

  const db = database.forClub(club);
  const accounts = accountsOf(contact, await listContacts(db));
  const attempt = newSecret();
  const code = newSignInCode();
  await insertAttempt(db, {
    keyHash: hashOf(attempt),
    contact,
    memberIds: accounts.map(({ id }) => id),
    codeChallenge,
    codeHash: codeHash(attempt, code),
    expiresAt: addMinutes(now, CODE_MINUTES),
  });

  if (accounts.length > 0) {
    const facts = { club, member: accounts[0], code, minutes: CODE_MINUTES };
    const sending = isEmail(contact)
      ? channels.codeMail.send(codeMail(facts))
      : channels.sms.send(codeSms(facts));
    // Not awaited: a slower answer would give away that the address is known.
    sending.catch(error => log.error({ err: error }, 'sign-in code not sent'));
  }
  return attempt;
}

/** The accounts that a right code opens. */
export async function checkCode(
  { database, ip, now },
  club,
  { attempt, code },
) {
  await spend(database, 'guessesByIp', ip, now);

  const db = database.forClub(club);
  const tried = await tryCode(db, {
    keyHash: hashOf(attempt),
    codeHash: codeHash(attempt, phoneDigits(code ?? '')),
    mostTries: MOST_TRIES,
    now,
  });
  if (!tried?.verified) {
    throw new Refusal(tried?.tries < MOST_TRIES ? 'wrongCode' : 'codeEnded');
  }

  const accounts = accountsOf(tried.contact, await listContacts(db)).filter(
    ({ id }) => tried.memberIds.includes(id),
  );
  if (accounts.length === 0) throw new Refusal('codeEnded');
  return accounts;
}

/** The one-time code that the app trades for a token. */
export async function grantSignIn(
  { database, now },
  club,
  { attempt, memberId },
) {
  const grant = newSecret();
  const granted = await grantAttempt(database.forClub(club), {
    keyHash: hashOf(attempt),
    grantHash: hashOf(grant),
    memberId,
    expiresAt: addMinutes(now, GRANT_MINUTES),
    now,
  });
  if (!granted) throw new Refusal('codeEnded');
  return grant;
}
