import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { wordsFor } from '../common/launchWords.js';
import { platform } from '../platform/current.js';
import { selectLanguage } from '../redux/preferencesSlice.js';
import { store } from '../redux/store.js';
import { describeFailure } from '../utils/failures.js';

export const currentWords = () =>
  wordsFor(selectLanguage(store.getState()), platform.dateStyle);

let serial = 0;

export function showToast(type, text) {
  serial += 1;
  Toast.show({ type, text1: text, props: { serial } });
  AccessibilityInfo.announceForAccessibility(text);
  notificationAsync(type);
}

export const showSuccess = (key, values) =>
  showToast(NotificationFeedbackType.Success, currentWords().t(key, values));

export const showWarning = key =>
  showToast(NotificationFeedbackType.Error, currentWords().t(key));

export const showFailure = (error, fallback) =>
  showToast(
    NotificationFeedbackType.Error,
    describeFailure(currentWords().t, error, fallback),
  );
