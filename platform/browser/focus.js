const isInFront = element =>
  element.isConnected && !element.closest('[aria-hidden=true]');

// What has had the focus on the screens that are still open, the latest last.
let visited = [];
document.addEventListener('focusin', ({ target }) => {
  if (target.closest('nav, [role=tablist]')) return;
  visited = visited.filter(other => other.isConnected && other !== target);
  visited.push(target);
});

function titleInFront() {
  const title = [...document.querySelectorAll('h1')].find(isInFront);
  if (title) title.tabIndex = -1;
  return title;
}

/**
 * After a change of screen, the keyboard and a screen reader go on from its title, or from
 * where they left that screen. A tab, a dialog or a field that has taken the focus keeps it.
 */
export function focusScreen() {
  requestAnimationFrame(() => {
    const held = document.activeElement;
    const fromSideBar = held.closest('nav');
    if (!fromSideBar && held !== document.body && isInFront(held)) return;
    const leftOff = fromSideBar ? null : visited.findLast(isInFront);
    (leftOff ?? titleInFront())?.focus({ preventScroll: true });
  });
}
