import { platform } from '../platform/current.js';

const keyOf = clubCode => `token.${clubCode}`;

export const readToken = clubCode => platform.secrets.read(keyOf(clubCode));
export const saveToken = (clubCode, token) =>
  platform.secrets.write(keyOf(clubCode), token);
export const removeToken = clubCode => platform.secrets.remove(keyOf(clubCode));

/** The Authorization header for a club. */
export const bearerOf = async clubCode => `Bearer ${await readToken(clubCode)}`;
