import { clubsSlice, signedIn } from '../../redux/clubsSlice.js';
import { readClock } from '../../utils/clubClock.js';
import { cookiesFor } from './keptSignIns.js';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

export const FIRST_SCRIPT = /\/index-\w+\.js$/;

/** The script of the screens that load on demand. */
export const SECOND_SCRIPT = /\/otherScreens-\w+\.js$/;

/** A browser's storage as signing in leaves it, on a device in the member's language. */
export async function signedInStorage(caller) {
  const { now, ...account } = await caller.get('/me');
  const clubs = clubsSlice.reducer(
    undefined,
    signedIn({ ...account, clock: readClock(now), signedInAt: now }),
  );
  const localStorage = [
    { name: `token.${account.club.code}`, value: caller.token },
    {
      name: 'persist:tsudoi',
      value: JSON.stringify({ clubs: JSON.stringify(clubs) }),
    },
  ];
  return {
    cookies: await cookiesFor(caller),
    origins: [{ origin: caller.url, localStorage }],
  };
}

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const radio = (page, name) =>
  page.getByRole('radio', { name, exact: true });

/** Text on the screen in front; those behind it stay in the page, hidden. */
export const text = (page, words) =>
  page.getByText(words).filter({ visible: true });

/** Its label may go on to say that it is optional. */
export const field = (page, label) =>
  ['', ' (optional)', '（任意）']
    .map(note => page.getByLabel(label + note, { exact: true }))
    .reduce((one, other) => one.or(other))
    .filter({ visible: true });

export const sideBarLink = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name });

/** A tab or, in a wide window, the side bar's link. */
export const openTab = (page, name) =>
  page.getByRole('tab', { name }).or(sideBarLink(page, name)).click();

export const isApi = url => !new URL(url).pathname.startsWith('/app');

/** All their rows, as one text. */
export const savedReads = page =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([name]) => name.startsWith('persist:tsudoi.reads'))
      .sort()
      .join(),
  );
