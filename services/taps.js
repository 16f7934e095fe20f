// A little longer than the systems' own double click, for slower hands.
const DOUBLE_TAP_MS = 600;

/** How far from the first tap a shaky second one may fall. */
export const TAP_DRIFT = 32;

const listeners = new Set();
let lastTap = null;
let shielded = null;
let lifting;

function shield(spot) {
  clearTimeout(lifting);
  if (spot) lifting = setTimeout(() => shield(null), DOUBLE_TAP_MS);
  shielded = spot;
  listeners.forEach(listener => listener());
}

/** Where another tap would now be the second of a double tap: `{x, y}`, or null. */
export const shieldedSpot = () => shielded;

export function watchShield(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// A press by keyboard or screen reader has no place.
function spotOf(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : null;
}

/** A busy phone can hand over a second tap before it has drawn the shield. */
export function isSecondTap(event) {
  const spot = spotOf(event);
  const isNear = axis => Math.abs(spot[axis] - shielded[axis]) < TAP_DRIFT;
  return Boolean(spot && shielded) && isNear('x') && isNear('y');
}

export function noteTap(control, event, { repeats }) {
  lastTap = { control, spot: spotOf(event) };
  shield(repeats ? null : lastTap.spot);
}

/** On a slow line, what is under the finger changes long after the tap. */
export function noteChange(control) {
  if (lastTap?.control === control) shield(lastTap.spot);
}
