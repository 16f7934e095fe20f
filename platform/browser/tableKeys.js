const MOVES = {
  ArrowUp: ([row, column]) => [row - 1, column],
  ArrowDown: ([row, column]) => [row + 1, column],
  ArrowLeft: ([row, column]) => [row, column - 1],
  ArrowRight: ([row, column]) => [row, column + 1],
  Home: ([row]) => [row, 1],
};

const placeOf = control =>
  ['aria-rowindex', 'aria-colindex'].map(name =>
    Number(control.closest(`[${name}]`)?.getAttribute(name)),
  );

/** Arrows go from cell to cell, and Escape steps out of what may be thousands of them. */
export function moveInTable(event) {
  const { key, altKey, metaKey, target, currentTarget: table } = event;
  if (key === 'Escape') table.focus();
  if (!MOVES[key] || altKey || metaKey) return;
  event.preventDefault();
  const [row, column] = MOVES[key](placeOf(target));
  table
    .querySelector(
      `[aria-rowindex="${row}"] [aria-colindex="${column}"] button`,
    )
    ?.focus({ preventScroll: true });
}

/** A row is read from its start, though its heading is in view wherever the table is. */
export function revealFocus({ target }) {
  if (!target.matches('button:focus-visible')) return;
  const [, column] = placeOf(target);
  if (column === 1)
    target
      .closest('[role=row]')
      .scrollIntoView({ block: 'nearest', inline: 'start' });
  else target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}
