import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { answers } from '../../common/answers.js';
import { dismissWhere, messageIn, opensApp } from './notifications.js';

const BUTTON_TASK = 'notificationButton';
const CATCH_UP_TASK = 'catchUp';
const CATCH_UP_MINUTES = 15;

function watchTaps({ onAction, onOpen }) {
  // Android reports one press to the task and to the listener.
  const taken = new Map();

  function pass({ actionIdentifier: answer, notification }, tappedAt) {
    const message = messageIn(notification);
    if (!message) return undefined;
    if (!answers.includes(answer))
      return Promise.all([
        dismissWhere(({ id }) => id === message.id),
        onOpen(message),
      ]);
    return opensApp(notification)
      ? Promise.all([onAction({ message, answer }), onOpen(message)])
      : onAction({ message, answer, tappedAt });
  }

  function take(response, tappedAt) {
    // Or the next start of JavaScript in this process would take it again.
    Notifications.clearLastNotificationResponse();
    const { request, date } = response.notification;
    const tap = `${request.identifier} ${date} ${response.actionIdentifier}`;
    if (!taken.has(tap)) taken.set(tap, pass(response, tappedAt));
    return taken.get(tap);
  }

  Notifications.addNotificationResponseReceivedListener(take);
  // The tap that started the app came before any listener. iOS may have held it for days,
  // so it is dated as early as it can be, and overrules no answer given since.
  const first = Notifications.getLastNotificationResponse();
  if (first)
    take(
      first,
      Platform.select({ ios: Math.round(first.notification.date * 1000) }),
    );

  if (Platform.OS === 'android') {
    // The task also hears of a vendor's pushes, which have no action.
    defineTask(BUTTON_TASK, ({ data }) => data.actionIdentifier && take(data));
    Notifications.registerTaskAsync(BUTTON_TASK);
  }
}

/**
 * Listens for what the OS may start the app for, with no screen: a notification's
 * button (`onAction`), its body (`onOpen`), or a turn in the background (`onTurn`).
 */
export function watchWakeUps({ onTurn, ...onTaps }) {
  watchTaps(onTaps);
  defineTask(CATCH_UP_TASK, async () => {
    await onTurn();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(CATCH_UP_TASK, {
    minimumInterval: CATCH_UP_MINUTES,
  });
}
