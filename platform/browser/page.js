export { focusScreen } from './focus.js';
export { keepInOrder } from './listOrder.js';
export { followReleases } from './releases.js';
export { askBeforeClosing, whenUntouched } from './rest.js';

/** The reader's size of text, of which react-native-web knows nothing. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const afterPaint = work => requestAnimationFrame(() => setTimeout(work));

export function declareLanguage(language) {
  document.documentElement.lang = language;
}

/** Calls back when another tab may have changed what is stored under a watched key. */
export function watchOtherTabs(isWatched, onChange) {
  window.addEventListener(
    'storage',
    ({ key }) => key && isWatched(key) && onChange(),
  );
  // A page that Back brings out of the browser's cache has heard nothing meanwhile.
  window.addEventListener('pageshow', event => event.persisted && onChange());
}
