import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { wordsFor } from '../common/words.js';
import { selectLanguage } from '../redux/preferencesSlice.js';
import { store } from '../redux/store.js';
import { describeFailure } from '../utils/failures.js';

export const currentWords = () => wordsFor(selectLanguage(store.getState()));

function show(type, text) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
  notificationAsync(type);
}

export const showSuccess = (key, values) =>
  show(NotificationFeedbackType.Success, currentWords().t(key, values));

export const showFailure = (error, fallback) =>
  show(
    NotificationFeedbackType.Error,
    describeFailure(currentWords().t, error, fallback),
  );
