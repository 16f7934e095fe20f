import debounce from 'lodash.debounce';
import { APP_PATH } from '../../common/addresses.js';
import { isAtRest } from './rest.js';

const QUIET_MS = 3000;
const CHECK_EVERY_MS = 5 * 60_000;
const TRY_RELOAD_EVERY_MS = 2000;

/** Settles once the page has stopped loading things. */
const quiet = () =>
  new Promise(resolve => {
    let observer;
    const settle = debounce(() => {
      observer.disconnect();
      resolve();
    }, QUIET_MS);
    observer = new PerformanceObserver(settle);
    observer.observe({ type: 'resource' });
    settle();
  });

// Home's address has no final slash, so lies outside a worker's usual scope.
const register = () =>
  navigator.serviceWorker.register(`${APP_PATH}/sw.js`, { scope: APP_PATH });

function reloadAtRest(hasUnsavedWork) {
  const timer = setInterval(() => {
    if (hasUnsavedWork() || !isAtRest()) return;
    clearInterval(timer);
    window.location.reload();
  }, TRY_RELOAD_EVERY_MS);
}

/**
 * Saves the app for use offline. Each new release replaces it, and then this page, once
 * that would cost nothing.
 */
export async function followReleases(hasUnsavedWork) {
  const { serviceWorker } = navigator;
  // Only an export has a worker, and a browser may have them turned off.
  if (process.env.NODE_ENV !== 'production' || !serviceWorker) return;

  let hadRelease = Boolean((await serviceWorker.getRegistration())?.active);
  serviceWorker.addEventListener('controllerchange', () => {
    if (hadRelease) reloadAtRest(hasUnsavedWork);
    hadRelease = true;
  });

  await quiet();
  // Either fails while the server is away, and is tried again.
  const check = async () => {
    if (document.hidden) return;
    const registration = await serviceWorker.getRegistration();
    await (registration?.update() ?? register()).catch(() => {});
  };
  check();
  setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}
