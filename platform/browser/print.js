import { PAGE_MARGIN } from '../../common/paper.js';

const DOUBLE_TAP_MS = 1000;
const SIGNS_OF_RETURN = ['pointerdown', 'keydown', 'popstate'];

const IN_PLACE_OF_THE_APP = `
  @page { margin: ${PAGE_MARGIN}pt; }
  #paper { all: initial; display: none; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    body > :not(#paper) { display: none !important; }
    #paper { display: block; }
  }`;

/** A tablet does not say when its dialog closes, and reads the page again for each choice in it. */
function removeOnReturn(paper) {
  const listening = new AbortController();
  const remove = () => {
    paper.remove();
    listening.abort();
  };
  SIGNS_OF_RETURN.forEach(type =>
    window.addEventListener(type, remove, {
      capture: true,
      signal: listening.signal,
    }),
  );
}

/** Opens the print dialog on a page. Asked to print a frame, a tablet prints the app around it. */
export function print(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const paper = Object.assign(document.createElement('div'), {
    id: 'paper',
    innerHTML: `<style>${IN_PLACE_OF_THE_APP}</style>`,
  });
  paper
    .attachShadow({ mode: 'open' })
    .append(...page.querySelectorAll('style'), page.body);
  document.getElementById(paper.id)?.remove();
  document.body.append(paper);

  // The title names a saved PDF.
  const { title } = document;
  document.title = page.title;
  window.print();
  document.title = title;
  setTimeout(() => removeOnReturn(paper), DOUBLE_TAP_MS);
}
