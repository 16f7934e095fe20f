/* eslint-env browser */

/** Runs in the page. If the line drops while the app is on its way, nothing else would ask again. */
export function retryScript() {
  const WAIT_MS = 3000;
  function watch(script) {
    script.addEventListener('error', () => {
      const again = document.createElement('script');
      again.src = script.src;
      watch(again);
      setTimeout(() => script.replaceWith(again), WAIT_MS);
    });
  }
  watch(document.currentScript.nextElementSibling);
}
