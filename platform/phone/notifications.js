import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { answers } from '../../common/answers.js';

const CHANNEL = 'club';
const REPLY_CATEGORY = 'reply';

// With no handler, whatever arrives while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The OS keeps these labels, so they are given again in the language of the day. */
const declareKinds = t =>
  Promise.all([
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    }),
    Notifications.setNotificationCategoryAsync(
      REPLY_CATEGORY,
      answers.map(answer => ({
        identifier: answer,
        buttonTitle: t(`events.answer.${answer}`),
        options: { opensAppToForeground: false },
      })),
    ),
  ]);

/** Resolves to `granted`, `denied` or `undetermined`. */
export const permission = async () =>
  (await Notifications.getPermissionsAsync()).status;

export async function askPermission({ t }) {
  // Android 13 asks nothing until a channel exists.
  await declareKinds(t);
  await Notifications.requestPermissionsAsync();
}

export const openSettings = () =>
  Platform.OS === 'android'
    ? startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: {
          'android.provider.extra.APP_PACKAGE':
            Constants.expoConfig.android.package,
        },
      })
    : Linking.openSettings();

export async function present(message, { t }) {
  const { id, title, body, replyToken } = message;
  await declareKinds(t);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { message },
      ...(replyToken && { categoryIdentifier: REPLY_CATEGORY }),
    },
    trigger: { channelId: CHANNEL },
  });
}

/** The message in a notification, unless something else in the app showed it. */
export function messageIn({ request: { content } }) {
  // Android's task gets the data unparsed.
  return (content.data ?? JSON.parse(content.dataString ?? '{}')).message;
}

export async function dismissWhere(matches) {
  const shown = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    shown
      .map(messageIn)
      .filter(message => message && matches(message))
      .map(({ id }) => Notifications.dismissNotificationAsync(id)),
  );
}
