import {
  APP_PATH,
  browserRedirect,
  signedInCookie,
} from '../../common/addresses.js';

const WANTED = 'wantedPath';

export const redirectUri = browserRedirect(window.location.origin);

/** Leaves the page, which comes back through `watchReturns`. */
export async function open(url) {
  // So that a link from mail survives signing in.
  const { pathname, search } = window.location;
  sessionStorage.setItem(WANTED, pathname + search);
  window.location.assign(url);
}

export async function watchReturns(handle) {
  const { href } = window.location;
  if (!href.startsWith(redirectUri)) return;
  const wanted = sessionStorage.getItem(WANTED) ?? APP_PATH;
  // The address stays until then, so that a reload tries again.
  if (await handle(href)) {
    const state = new URL(href).searchParams.get('state');
    document.cookie = `${signedInCookie(state)}=yes; Path=/auth; SameSite=Lax`;
    sessionStorage.removeItem(WANTED);
  }
  window.history.replaceState(null, '', wanted);
}
