import { button, field } from './browser.js';
import { pickWith } from './browserFiles.js';

export async function compose(page) {
  await field(page, 'Title').fill('Spring <b>dinner</b>');
  await field(page, 'Message').fill('The map is attached.');
  await pickWith(page, 'Attach a file', '会場の地図.pdf');
}

export async function send(page) {
  await button(page, 'Send now').click();
  await button(page, 'Send to everyone').click();
}
