import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { answers } from '../../common/answers.js';

const CHANNEL = 'club';
const REPLY_CATEGORY = 'reply';
const REPLY_IN_APP_CATEGORY = 'replyInApp';

// Long enough to outlast a night, when iOS gives its background turns.
const SECOND_CHANCE_MS = 8 * 60 * 60_000;
const LAST_CALL_MS = 60 * 60_000;

// With no handler, whatever arrives while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const declareButtons = (category, t, options) =>
  Notifications.setNotificationCategoryAsync(
    category,
    answers.map(answer => ({
      identifier: answer,
      buttonTitle: t(`events.answer.${answer}`),
      options,
    })),
  );

/** The OS keeps these labels, so they are given again in the language of the day. */
const declareKinds = t =>
  Promise.all([
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    }),
    declareButtons(REPLY_CATEGORY, t, { opensAppToForeground: false }),
    declareButtons(REPLY_IN_APP_CATEGORY, t, { opensAppToForeground: true }),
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

const schedule = (message, { identifier = message.id, afterMs, ...content }) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: message.title,
      body: message.body,
      sound: true,
      data: { message },
      ...content,
    },
    trigger: {
      channelId: CHANNEL,
      ...(afterMs && {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(afterMs / 1000),
      }),
    },
  });

/** Of the time that is left to reply, how much passes before each further asking. */
function waitsWithin(msToReply) {
  const second = Math.min(SECOND_CHANCE_MS, msToReply / 2);
  const last = msToReply - LAST_CALL_MS;
  return [second, ...(last - second >= LAST_CALL_MS ? [last] : [])];
}

/**
 * iOS starts JavaScript only with a screen, so an app that it has ended never hears a
 * press. It is therefore left further notifications, whose buttons open the app, to
 * show in good time unless a press that was heard has taken them back. A press that
 * comes after those gets its word at the deadline.
 */
async function askOnIos(message, t, msToReply) {
  const asking = afterMs => ({
    afterMs,
    body: `${t('notifications.pressAgain')}\n${message.body}`,
    categoryIdentifier: REPLY_IN_APP_CATEGORY,
  });
  const lastWord = { afterMs: msToReply, body: t('notifications.noneSent') };
  if (msToReply > 0)
    await Promise.all(
      [...waitsWithin(msToReply).map(asking), lastWord].map((content, n) =>
        schedule(message, {
          ...content,
          identifier: `${message.id}.again${n}`,
          sound: false,
        }),
      ),
    );
  await schedule(message, {
    body: `${message.body}\n${t('notifications.awaitReceipt')}`,
    categoryIdentifier: REPLY_CATEGORY,
  });
}

/** Shows a message now, or has the OS show it `afterMs`, whatever becomes of the app. */
export async function present(message, { t }, { afterMs, msToReply } = {}) {
  await declareKinds(t);
  if (!message.replyToken) await schedule(message, { afterMs });
  else if (Platform.OS === 'ios') await askOnIos(message, t, msToReply);
  else await schedule(message, { categoryIdentifier: REPLY_CATEGORY });
}

export const opensApp = ({ request }) =>
  request.content.categoryIdentifier === REPLY_IN_APP_CATEGORY;

/** The message in a notification, unless something else in the app showed it. */
export function messageIn({ request: { content } }) {
  // Android's task gets the data unparsed.
  return (content.data ?? JSON.parse(content.dataString ?? '{}')).message;
}

/** Takes messages back, shown or yet to be. `matches` may answer with a promise. */
export async function dismissWhere(matches) {
  const [shown, scheduled] = await Promise.all([
    Notifications.getPresentedNotificationsAsync(),
    Notifications.getAllScheduledNotificationsAsync(),
  ]);
  const removeWith = remove => async request => {
    const message = messageIn({ request });
    if (message && (await matches(message))) await remove(request.identifier);
  };
  await Promise.all([
    ...shown
      .map(({ request }) => request)
      .map(removeWith(Notifications.dismissNotificationAsync)),
    ...scheduled.map(
      removeWith(Notifications.cancelScheduledNotificationAsync),
    ),
  ]);
}
