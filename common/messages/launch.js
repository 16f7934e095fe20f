import attendance from './attendanceOnHome.js';
import audience from './audience.js';
import { byLanguage } from './byLanguage.js';
import checkIn from './checkIn.js';
import crash from './crash.js';
import desk from './desk.js';
import duties from './duties.js';
import events from './events.js';
import fields from './fields.js';
import formats from './formats.js';
import forms from './forms.js';
import general from './general.js';
import home from './home.js';
import myPage from './myPage.js';
import notices from './notices.js';
import notifications from './notifications.js';
import office from './office.js';
import questions from './questions.js';
import signIn from './signIn.js';
import turnout from './turnout.js';
import work from './work.js';

/** What a browser's first script needs. A test fails if it names any other. */
export const launchMessages = byLanguage({
  attendance,
  audience,
  checkIn,
  crash,
  desk,
  duties,
  events,
  fields,
  formats,
  forms,
  general,
  home,
  myPage,
  notices,
  notifications,
  office,
  questions,
  signIn,
  turnout,
  work,
});
