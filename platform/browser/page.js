import { APP_PATH } from '../../common/addresses.js';

export { focusScreen } from './focus.js';
export { keepInOrder } from './listOrder.js';
export { followReleases } from './releases.js';
export { askBeforeClosing } from './rest.js';

/** The reader's size of text, of which react-native-web knows nothing. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The club that a link from mail names, and the member whom it was sent to. */
export function readMailLink() {
  const query = new URLSearchParams(window.location.search);
  return { clubCode: query.get('club'), memberId: query.get('for') };
}

export const isUnder = path => window.location.pathname.startsWith(`${path}/`);

export function declareLanguage(language) {
  document.documentElement.lang = language;
}

/** So that whatever opens next starts from Home. */
export const resetAddress = () =>
  window.history.replaceState(null, '', `${APP_PATH}/`);

/** Calls back when another tab may have changed what is stored under a watched key. */
export function watchOtherTabs(isWatched, onChange) {
  window.addEventListener(
    'storage',
    ({ key }) => key && isWatched(key) && onChange(),
  );
  // A page that Back brings out of the browser's cache has heard nothing meanwhile.
  window.addEventListener('pageshow', event => event.persisted && onChange());
}
