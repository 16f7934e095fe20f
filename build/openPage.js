/* eslint-env browser */

/**
 * Runs in the page while the app is on its way, so it can use only what it is handed.
 * The form just notes what is done in it, for `platform/browser/opening.js` to pass on.
 */
export function openPage(facts, languageAmong) {
  const { appPath, homePaths, keyCookie, fonts, formStyle, forms } = facts;
  const create = (tag, fields) =>
    Object.assign(document.createElement(tag), fields);

  function askForClub() {
    const language = languageAmong(navigator.languages, Object.keys(forms));
    const opening = create('div', {
      id: 'opening',
      innerHTML: `<style>${formStyle}</style>${forms[language ?? 'en']}`,
    });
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
    document.body.prepend(opening);
  }

  const preload = font =>
    create('link', {
      rel: 'preload',
      as: 'font',
      crossOrigin: '',
      href: `${appPath}/${font}`,
    });

  const sayLoading = () =>
    document.getElementById('wait').removeAttribute('hidden');

  const hasRunHere = localStorage.length > 0;
  if (hasRunHere) {
    document.head.append(...fonts.map(preload));
    // Not at once: finding a font for those words would hold up a quick launch.
    setTimeout(sayLoading, 3000);
    return;
  }

  const { pathname, search } = window.location;
  const hasLink = !homePaths.includes(pathname + search);
  if (hasLink || document.cookie.includes(keyCookie)) sayLoading();
  else askForClub();
}
