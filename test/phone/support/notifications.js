import { isAndroid, phone } from './phone.js';

export const BODY_TAP = 'expo.modules.notifications.actions.DEFAULT';

// The shapes are those of NotificationSerializer.java and NotificationRecords.swift.
const onAndroid = ({ identifier, content: { data, ...content }, trigger }) => ({
  date: Date.now(),
  request: {
    identifier,
    trigger: { type: 'channel', ...trigger },
    content: {
      ...content,
      subtitle: null,
      badge: null,
      sound: 'default',
      autoDismiss: true,
      sticky: false,
      dataString: JSON.stringify(data),
    },
  },
});

const onIos = ({ identifier, content }) => ({
  date: Date.now() / 1000,
  request: {
    identifier,
    trigger: null,
    content: {
      categoryIdentifier: null,
      ...JSON.parse(JSON.stringify(content)),
      subtitle: null,
      badge: null,
      sound: 'default',
      attachments: [],
      threadIdentifier: null,
      interruptionLevel: 'active',
    },
  },
});

/** The library's JavaScript parses Android's data for everything but a task. */
function parsed({ request: { content, ...request }, date }) {
  const data = content.data ?? JSON.parse(content.dataString);
  return { date, request: { ...request, content: { ...content, data } } };
}

const parsedResponse = response =>
  response && { ...response, notification: parsed(response.notification) };

function show(request) {
  const { identifier, content } = request;
  if (phone.permission !== 'granted') return;
  const shown = {
    title: content.title,
    body: content.body,
    buttons: phone.categories.get(content.categoryIdentifier) ?? [],
    notification: (isAndroid ? onAndroid : onIos)(request),
  };
  phone.tray.set(identifier, shown);
  phone.shown.push(shown);
}

/** The OS shows what was scheduled for within so many seconds, with no help from the app. */
export function passSeconds(seconds) {
  for (const [identifier, request] of phone.scheduled) {
    if (request.trigger.seconds <= seconds) {
      phone.scheduled.delete(identifier);
      show(request);
    }
  }
}

export function expoNotifications() {
  const { process } = phone;
  let handler;
  const getPermissionsAsync = async () => ({
    // Until it has asked, Android 13 says that it was refused.
    status:
      isAndroid && phone.permission === 'undetermined'
        ? 'denied'
        : phone.permission,
  });

  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getPermissionsAsync,
    async requestPermissionsAsync() {
      const mayAsk = !isAndroid || phone.channels.size > 0;
      if (mayAsk && phone.permission === 'undetermined')
        phone.permission = phone.permissionAnswer;
      return getPermissionsAsync();
    },
    setNotificationHandler(given) {
      handler = given;
    },
    setNotificationChannelAsync: async (id, channel) =>
      isAndroid && phone.channels.set(id, channel),
    setNotificationCategoryAsync: async (id, actions) =>
      phone.categories.set(id, actions),

    async scheduleNotificationAsync(request) {
      if (phone.process !== process) return;
      if (request.trigger.type === 'timeInterval') {
        if (!(request.trigger.seconds > 0)) throw new Error('Invalid interval');
        phone.scheduled.set(request.identifier, request);
      } else if (
        !phone.inFront ||
        (await handler?.handleNotification())?.shouldShowList
      )
        show(request);
    },
    getAllScheduledNotificationsAsync: async () => [
      ...phone.scheduled.values(),
    ],
    cancelScheduledNotificationAsync: async id => phone.scheduled.delete(id),
    getPresentedNotificationsAsync: async () =>
      [...phone.tray.values()].map(({ notification }) => parsed(notification)),
    dismissNotificationAsync: async id => phone.tray.delete(id),

    addNotificationResponseReceivedListener: listener =>
      process.on('response', response => listener(parsedResponse(response))),
    getLastNotificationResponse: () => parsedResponse(phone.lastResponse),
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
    async registerTaskAsync(name) {
      phone.buttonTask = name;
    },
  };
}
