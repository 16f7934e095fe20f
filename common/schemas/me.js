import { languages } from '../words.js';
import { choice, flag, record, REQUIRED, text } from './fields.js';

export const mailPreferences = ['auto', 'always', 'never'];

export const preferencesSchema = record({
  language: choice(languages),
  mailPreference: choice(mailPreferences),
  muteReminders: flag(),
  muteAnnouncements: flag(),
  hidePhone: flag(),
  hideEmail: flag(),
});

export const deviceSchema = record({
  pushToken: text(500).required(REQUIRED),
  platform: choice(['ios', 'android', 'web']).required(REQUIRED),
});
