import { addMinutes } from 'date-fns/addMinutes';
import { phoneDigits } from '../../common/folding.js';
import { Refusal } from '../../common/Refusal.js';
import {
  findProvenCode,
  findVisitByKey,
  grantCode,
  insertCode,
  listContacts,
  tryCode,
} from '../queries/signInAttempts.js';
import { findClubByCode } from '../queries/unscoped/clubs.js';
import { codeHashOf, grantFor, keyHashOf } from '../rules/attempts.js';
import { accountsOf, isEmail } from '../rules/contacts.js';
import { hashOf, newSignInCode } from '../rules/secrets.js';
import { codeSms } from '../views/signIn.js';
import { spend } from './rateLimits.js';

const CODE_MINUTES = 10;
const GRANT_MINUTES = 5;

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

/** `{contact, live}`: the address that a visit gave, and whether a code of it works. */
export const findVisit = ({ db, now }, attempt) =>
  findVisitByKey(db, keyHashOf(attempt), now);

/** Both or neither, so that a refused request uses up nothing. */
const spendOnCode = ({ database, db, ip, now }, contact) =>
  database.transaction(async counts => {
    const address = `${db.club.id} ${contact}`;
    return [
      await spend(counts, 'codesByContactAndIp', `${address} ${ip}`, now),
      await spend(counts, 'codesByContact', address, now),
    ];
  });

/** Adds a code to the visit whether or not anyone is known, and sends it if so. */
export async function sendCode(call, { attempt, contact, codeChallenge }) {
  const { database, db, channels, log, ip, now } = call;
  await spend(database, 'codesByIp', ip, now);
  const hits = await spendOnCode(call, contact).catch(async error => {
    const hasOne =
      error.code === 'tooManyCodes' && (await findVisit(call, attempt))?.live;
    throw hasOne ? new Refusal('useEarlierCode') : error;
  });

  const accounts = accountsOf(contact, await listContacts(db));
  const code = newSignInCode();
  const expiresAt = addMinutes(now, CODE_MINUTES);
  await insertCode(db, {
    keyHash: keyHashOf(attempt),
    contact,
    memberIds: accounts.map(({ id }) => id),
    challengeHash: hashOf(codeChallenge),
    codeHash: codeHashOf(attempt, code),
    hits,
    expiresAt,
  });

  if (accounts.length > 0) {
    const [first] = accounts;
    const language =
      first.pickedLanguage ?? call.askedLanguage ?? first.language;
    const member = { ...first, language };
    const facts = { club: db.club, member, code, minutes: CODE_MINUTES };
    // Not awaited: a slower answer would give away that the address is known.
    if (isEmail(contact)) channels.codeMail.send(facts);
    else
      channels.sms
        .send(codeSms(facts, contact))
        .catch(error => log.error({ err: error }, 'sign-in code not sent'));
  }
}

/** Records that this attempt knows one of its visit's codes, or refuses. */
export async function checkCode({ database, db, ip, now }, { attempt, code }) {
  await spend(database, 'guessesByIp', ip, now);
  const { proven, mayRetry } = await tryCode(db, {
    keyHash: keyHashOf(attempt),
    attemptHash: hashOf(attempt),
    codeHash: codeHashOf(attempt, phoneDigits(code ?? '')),
    now,
  });
  if (!proven) throw new Refusal(mayRetry ? 'wrongCode' : 'codeEnded');
}

/** The code that this attempt got right, and the accounts that it still opens. */
export async function openProof({ db, now }, attempt) {
  const proven = await findProvenCode(db, {
    keyHash: keyHashOf(attempt),
    attemptHash: hashOf(attempt),
    now,
  });
  if (!proven) throw new Refusal('codeEnded');

  const accounts = accountsOf(proven.contact, await listContacts(db)).filter(
    ({ id }) => proven.memberIds.includes(id),
  );
  if (accounts.length === 0) throw new Refusal('codeEnded');
  return { attempt, codeId: proven.id, accounts };
}

/** The one-time code that the app trades for a token. */
export async function grantSignIn({ db, now }, { attempt, codeId }, memberId) {
  const grant = grantFor(attempt, codeId, memberId);
  const granted = await grantCode(db, {
    id: codeId,
    grantHash: hashOf(grant),
    memberId,
    expiresAt: addMinutes(now, GRANT_MINUTES),
  });
  if (!granted) throw new Refusal('codeEnded');
  return grant;
}
