import { platform } from '../platform/current.js';

const keyOf = clubCode => `token.${clubCode}`;

export const readToken = clubCode => platform.secrets.read(keyOf(clubCode));
export const saveToken = (clubCode, token) =>
  platform.secrets.write(keyOf(clubCode), token);
export const removeToken = clubCode => platform.secrets.remove(keyOf(clubCode));

let recover = () => {};

/** `restore(clubCode)` gets a chance to bring a missing token back, before a call goes without. */
export function recoverTokensWith(restore) {
  recover = restore;
}

/** The Authorization header for a club. */
export async function bearerOf(clubCode) {
  const token = await readToken(clubCode);
  if (token) return `Bearer ${token}`;
  await recover(clubCode);
  return `Bearer ${await readToken(clubCode)}`;
}
