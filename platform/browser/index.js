import DateInput from './DateInput.jsx';
import * as files from './files.js';
import * as hostedLogin from './hostedLogin.js';
import * as notifications from './notifications.js';
import * as page from './page.js';
import Root from './Root.jsx';
import * as secrets from './secrets.js';

export default {
  apiUrl: window.location.origin,
  Root,
  DateInput,
  files,
  hostedLogin,
  notifications,
  page,
  secrets,
};
