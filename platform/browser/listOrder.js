const indexes = new WeakMap();

/**
 * Tab and a browser's screen readers follow the document, where FlashList leaves a reused
 * cell in its old place. Cells are positioned absolutely, so moving one changes no picture.
 */
export function keepInOrder(cell, index) {
  indexes.set(cell, index);
  const cells = [...cell.parentNode.children];
  const place = cells.indexOf(cell);
  const tooEarly = cells
    .slice(0, place)
    .filter(other => indexes.get(other) > index);
  const tooLate = cells
    .slice(place)
    .filter(other => indexes.get(other) < index);

  // A cell that is moved loses the focus.
  if (cell.contains(document.activeElement)) {
    cell.before(...tooLate);
    cell.after(...tooEarly);
  } else {
    tooLate.at(-1)?.after(cell);
    tooEarly[0]?.before(cell);
  }
}
