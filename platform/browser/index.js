import DateInput from './DateInput.jsx';
import * as files from './files.js';
import * as hostedLogin from './hostedLogin.js';
import Root from './Root.jsx';
import * as secrets from './secrets.js';

export default {
  apiUrl: window.location.origin,
  Root,
  DateInput,
  files,
  hostedLogin,
  secrets,
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
};
