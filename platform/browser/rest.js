import { HOME_PATHS } from '../../common/addresses.js';

// Longer than a toast is shown.
const UNTOUCHED_MS = 10_000;
// Time for a tap's result to be drawn.
const PAUSE_MS = 600;
// A dialog, or a page that is being printed.
const UNDER_WAY = '[aria-modal=true], #paper';

const reasonsToAsk = new Set();

/** Has the browser ask before the tab is closed or reloaded. Returns what stops that. */
export function askBeforeClosing() {
  const ask = event => event.preventDefault();
  reasonsToAsk.add(ask);
  window.addEventListener('beforeunload', ask);
  return () => {
    reasonsToAsk.delete(ask);
    window.removeEventListener('beforeunload', ask);
  };
}

const hear = (types, listener) =>
  types.forEach(type =>
    document.addEventListener(type, listener, { capture: true, passive: true }),
  );

let lastTouch = { at: 0 };
hear(
  ['pointerdown', 'click', 'keydown', 'input', 'cancel'],
  ({ type, target }) => {
    lastTouch = {
      at: Date.now(),
      path: window.location.pathname,
      opensPicker: type === 'click' && target.type === 'file',
    };
  },
);

/** Does `work` in the next pause between touches. Returns what calls it off. */
export function whenUntouched(work) {
  const timer = setInterval(() => {
    if (Date.now() - lastTouch.at < PAUSE_MS) return;
    clearInterval(timer);
    work();
  }, PAUSE_MS / 2);
  return () => clearInterval(timer);
}

let used = [];
hear(['input', 'scroll'], ({ target }) => {
  if (!used.includes(target))
    used = [...used.filter(({ isConnected }) => isConnected), target];
});

const holdsSomething = ({ isConnected, value, scrollTop }) =>
  isConnected && (value || (scrollTop > 0 && !document.hidden));

/** Any screen but Home may, once used, show a result that it alone holds. */
const mayShowResult = path =>
  path === lastTouch.path && !HOME_PATHS.includes(path);

/** Whether a reload would bring back just what is on the page. */
export const isAtRest = () =>
  reasonsToAsk.size === 0 &&
  Date.now() - lastTouch.at > UNTOUCHED_MS &&
  !lastTouch.opensPicker &&
  !mayShowResult(window.location.pathname) &&
  !used.some(holdsSomething) &&
  !document.querySelector(UNDER_WAY);
