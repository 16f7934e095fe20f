import { APP_PATH, KEY_COOKIE } from '../../common/addresses.js';

/** By club code, the keys to the sign-ins that the server has left in cookies. */
export const read = () =>
  new Map(
    document.cookie
      .split('; ')
      .filter(cookie => cookie.startsWith(KEY_COOKIE))
      .map(cookie => cookie.slice(KEY_COOKIE.length).split('=')),
  );

export function remove(clubCode) {
  document.cookie = `${KEY_COOKIE}${clubCode}=; Path=${APP_PATH}; Max-Age=0`;
}
