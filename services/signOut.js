import { forgetClub } from './forgetClub.js';
import { forgetLink } from './links.js';
import { endSession } from '../api/session.js';
import { secretList } from './secretList.js';
import { readToken } from '../api/tokens.js';

const tokensToEnd = secretList('signOut.tokens');

/** Resolves to the token once the server no longer honours it. */
const endToken = token =>
  endSession(token).then(
    () => token,
    ({ status }) => status === 401 && token,
  );

/** Tells the server of each sign-out that it has not heard of. */
export async function reportSignOuts() {
  const ended = await Promise.all((await tokensToEnd.read()).map(endToken));
  if (!ended.some(Boolean)) return;
  const tokens = await tokensToEnd.read();
  await tokensToEnd.write(tokens.filter(token => !ended.includes(token)));
}

async function noteToEnd(token) {
  try {
    await tokensToEnd.write([...(await tokensToEnd.read()), token]);
  } catch {
    // A full device can only tell the server now.
    endToken(token);
  }
}

/** The device forgets at once, whether or not the server can be told yet. */
export async function signOut({ code, isDemo }, { keepsAddress } = {}) {
  if (!isDemo) await noteToEnd(await readToken(code));
  if (!keepsAddress) forgetLink();
  await forgetClub(code);
  await reportSignOuts();
}
