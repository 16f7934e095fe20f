/* eslint-env browser */

/** Runs in the page. Each text in front that is cut, leaves its box, or breaks within a short word. */
function cutTexts() {
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const boxesOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };

  function sticksOut(box, element) {
    if (!element) return false;
    const { display, overflowX, position, webkitLineClamp } =
      getComputedStyle(element);
    // A row to swipe, a badge and an excerpt are meant to.
    if (
      overflowX === 'auto' ||
      webkitLineClamp !== 'none' ||
      (position === 'absolute' && element.offsetWidth < 60)
    )
      return false;
    const { left, right } = element.getBoundingClientRect();
    return (
      (display !== 'contents' &&
        (box.left < left - 1 || box.right > right + 1)) ||
      sticksOut(box, element.parentElement)
    );
  }

  const isCut = node =>
    node.parentElement.offsetWidth > window.innerWidth ||
    [...node.data.matchAll(/\w+|\S/gu)].some(({ 0: word, index }) => {
      const boxes = boxesOf(node, index, index + word.length);
      return (
        (boxes.length > 1 &&
          /^\w{2,13}$/.test(word) &&
          !/[@/]/.test(node.data)) ||
        boxes.some(box => sticksOut(box, node.parentElement))
      );
    });

  function cutsPrompt(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const canvas = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), {
      font,
    });
    const room =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return canvas.measureText(input.placeholder).width > room;
  }

  const shown = [...document.body.querySelectorAll('*')].filter(isShown);
  return [
    ...shown
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE && isCut(node))
      .map(node => node.data),
    ...shown
      .filter(input => input.placeholder && cutsPrompt(input))
      .map(input => input.placeholder),
  ];
}

export async function cutsOn(page) {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(cutTexts);
}
