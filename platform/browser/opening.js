// The form that a new visitor is shown before the app has come: see build/openPage.js.

const LOOK_EVERY_MS = 100;

const findOpening = () => document.getElementById('opening');

export const drop = () => findOpening()?.remove();

function replace(opening, controls, receive) {
  const { input } = controls;
  const early = opening.querySelector('input');
  const { value, selectionStart, selectionEnd, selectionDirection } = early;
  const { activeElement } = document;
  const hadFocus = opening.contains(activeElement);
  // The focus moves before its field goes, or a phone would put its keyboard away.
  opening.classList.add('leaving');
  Object.assign(input, { value });
  input.setSelectionRange(selectionStart, selectionEnd, selectionDirection);
  if (hadFocus) controls[activeElement.localName]?.focus();
  opening.remove();
  receive({
    code: value,
    isSent: Boolean(opening.querySelector('[aria-busy]')),
  });
}

/**
 * Puts the app's `input` and `button` in the form's place, once no word is being composed
 * and nothing is being pressed. Returns what stops the waiting.
 */
export function takeOver(controls, receive) {
  let timer;
  function look() {
    const opening = findOpening();
    if (opening?.matches('.composing, :active'))
      timer = setTimeout(look, LOOK_EVERY_MS);
    else if (opening) replace(opening, controls, receive);
  }
  look();
  return () => clearTimeout(timer);
}
