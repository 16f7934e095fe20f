import Constants from 'expo-constants';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import DateInput from './DateInput.jsx';
import * as files from './files.js';
import * as hostedLogin from './hostedLogin.js';
import * as secrets from './secrets.js';

export default {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  Root: GestureHandlerRootView,
  DateInput,
  files,
  hostedLogin,
  secrets,
};
