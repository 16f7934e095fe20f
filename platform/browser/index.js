import { dateStyleOf } from '../../common/dateStyles.js';
import DateInput from './DateInput.jsx';
import { showFirstFault } from './faults.js';
import * as files from './files.js';
import * as hostedLogin from './hostedLogin.js';
import * as links from './links.js';
import * as notifications from './notifications.js';
import * as opening from './opening.js';
import * as page from './page.js';
import { print } from './print.js';
import * as restoreKeys from './restoreKeys.js';
import Root from './Root.jsx';
import * as secrets from './secrets.js';
import * as table from './table.jsx';

export default {
  apiUrl: window.location.origin,
  languages: navigator.languages,
  // A browser does not tell its clock setting, and Intl is slow to start.
  dateStyle: dateStyleOf({
    regionCode: /-([a-z]{2})\b/i.exec(navigator.language)?.[1].toUpperCase(),
  }),
  // Under any other, a covered screen loses its layout. `navigation/Scene.jsx` hides it instead.
  presentation: 'transparentModal',
  // Until they have been measured, which would otherwise delay the first screen.
  safeArea: { insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  Root,
  DateInput,
  files,
  hostedLogin,
  links,
  notifications,
  opening,
  page,
  print,
  restoreKeys,
  secrets,
  showFirstFault,
  table,
};
