import { readFile } from 'node:fs/promises';
import { button } from './browser.js';
import { PDF_BYTES } from './documents.js';

/** Presses the button that opens the file picker, and picks a file there. */
export async function pickWith(page, label, name, buffer = PDF_BYTES) {
  const picker = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await picker).setFiles({ name, mimeType: 'application/pdf', buffer });
}

/** Presses something, and gives the `name` and `bytes` that the browser saves. */
export async function savedBy(control) {
  const started = control.page().waitForEvent('download');
  await control.click();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
