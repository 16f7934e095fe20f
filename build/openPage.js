/* eslint-env browser */

/**
 * Runs in the page while the app is on its way, so it can use only what it is handed.
 * The form just notes what is done in it, for `platform/browser/opening.js` to pass on.
 */
export function openPage(facts, languageAmong) {
  const { homePaths, keyCookie, formStyle, forms } = facts;
  const { pathname, search } = window.location;
  const hasLink = !homePaths.includes(pathname + search);
  const hasBeenHere =
    localStorage.length > 0 || document.cookie.includes(keyCookie);
  if (hasLink || hasBeenHere) return;

  const language = languageAmong(navigator.languages, Object.keys(forms));
  const opening = document.createElement('div');
  opening.id = 'opening';
  opening.innerHTML = `<style>${formStyle}</style>${forms[language ?? 'en']}`;
  document.body.prepend(opening);

  const button = opening.querySelector('button');
  const on = (type, listener) => opening.addEventListener(type, listener);
  on('submit', event => {
    event.preventDefault();
    button.setAttribute('aria-busy', true);
    opening.classList.remove('composing');
  });
  on('input', () => button.removeAttribute('aria-busy'));
  on('compositionstart', () => opening.classList.add('composing'));
  on('compositionend', () => opening.classList.remove('composing'));
}
