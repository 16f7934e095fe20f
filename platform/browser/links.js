import { APP_PATH } from '../../common/addresses.js';

/** A page has one link: the address that it was opened at. */
export const watch = follow =>
  follow(window.location.pathname + window.location.search);

export const forget = () =>
  window.history.replaceState(null, '', `${APP_PATH}/`);
