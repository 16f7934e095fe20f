import admin from './admin.js';
import attendance from './attendance.js';
import audience from './audience.js';
import book from './book.js';
import { byLanguage } from './byLanguage.js';
import calendar from './calendar.js';
import checkIn from './checkIn.js';
import club from './club.js';
import committees from './committees.js';
import counting from './counting.js';
import crash from './crash.js';
import delivery from './delivery.js';
import desk from './desk.js';
import documents from './documents.js';
import duties from './duties.js';
import events from './events.js';
import fields from './fields.js';
import following from './following.js';
import formats from './formats.js';
import forms from './forms.js';
import general from './general.js';
import handover from './handover.js';
import history from './history/index.js';
import home from './home.js';
import imports from './imports.js';
import leaves from './leaves.js';
import links from './links.js';
import makeups from './makeups.js';
import meals from './meals.js';
import members from './members.js';
import membership from './membership.js';
import merging from './merging.js';
import myPage from './myPage.js';
import notices from './notices.js';
import notifications from './notifications.js';
import numbering from './numbering.js';
import office from './office.js';
import paper from './paper.js';
import polls from './polls.js';
import questions from './questions.js';
import removal from './removal.js';
import roster from './roster.js';
import series from './series.js';
import signIn from './signIn.js';
import spreadsheets from './spreadsheets.js';
import tally from './tally.js';
import turnout from './turnout.js';
import undoing from './undoing.js';
import welcome from './welcome.js';
import work from './work.js';
import years from './years.js';

// Each topic keeps its English and Japanese side by side.
const topics = {
  admin,
  attendance,
  audience,
  book,
  calendar,
  checkIn,
  club,
  committees,
  counting,
  crash,
  delivery,
  desk,
  documents,
  duties,
  events,
  fields,
  following,
  formats,
  forms,
  general,
  handover,
  history,
  home,
  imports,
  leaves,
  links,
  makeups,
  meals,
  members,
  membership,
  merging,
  myPage,
  notices,
  notifications,
  numbering,
  office,
  paper,
  polls,
  questions,
  removal,
  roster,
  series,
  signIn,
  spreadsheets,
  tally,
  turnout,
  undoing,
  welcome,
  work,
  years,
};

export const messages = byLanguage(topics);
