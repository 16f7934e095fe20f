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
export async function notify(message, { look = 'success', ...timing } = {}) {
  if (await canNotify())
    await platform.notifications.present(message, currentWords(), timing);
  else showToast(look, `${message.title}\n${message.body}`);
}

/** Leaves a message with the OS, which shows it unless it is dismissed before then. */
export async function notifyLater(message, afterMs) {
  if (await canNotify())
    await platform.notifications.present(message, currentWords(), { afterMs });
}

/** Clears the tray of an event, poll or notice that the member has just dealt with. */
export const dismissAbout = (id, { except } = {}) =>
  platform.notifications.dismissWhere(
    shown =>
      (shown.announcementId ?? shown.pollId ?? shown.eventId) === id &&
      !except?.(shown),
  );
