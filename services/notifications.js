import { platform } from '../platform/current.js';
import { currentWords, showToast } from './feedback.js';

let asked;

/** Asks once a launch; the OS decides whether the member still sees a question. */
export async function askToNotify() {
  asked ??= platform.notifications.askPermission(currentWords());
  await asked;
  return platform.notifications.permission();
}

export const canNotify = async () =>
  (await platform.notifications.permission()) === 'granted';

/** Puts a message in the OS's tray or, where that is closed to us, in a toast. */
export async function notify(message, look = 'success') {
  if (await canNotify())
    await platform.notifications.present(message, currentWords());
  else showToast(look, `${message.title}\n${message.body}`);
}
