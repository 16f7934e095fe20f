import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { dateStyleOf } from '../../common/dateStyles.js';
// A notification may need any of them, with no screen open.
import '../../common/words.js';
import DateInput from './DateInput.jsx';
import { showFirstFault } from './faults.js';
import * as files from './files.js';
import * as hostedLogin from './hostedLogin.js';
import * as links from './links.js';
import * as notifications from './notifications.js';
import { print } from './print.js';
import * as secrets from './secrets.js';
import * as table from './table.jsx';
import { watchWakeUps } from './wakeUps.js';

const { apiUrl, hasFirebase } = Constants.expoConfig.extra;

// In Android's dark mode the status bar would be white on our white header.
Appearance.setColorScheme('light');

export default {
  apiUrl,
  languages: getLocales().map(({ languageTag }) => languageTag),
  dateStyle: dateStyleOf({ ...getLocales()[0], ...getCalendars()[0] }),
  Root: GestureHandlerRootView,
  DateInput,
  files,
  hostedLogin,
  links,
  notifications,
  print,
  secrets,
  showFirstFault,
  table,
  watchWakeUps,
  // eslint-disable-next-line global-require -- It throws on loading in a build without Firebase.
  crashReports: hasFirebase ? require('./crashReports.js') : undefined,
};
