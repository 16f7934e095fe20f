import announcements from './announcements.js';
import appLinks from './appLinks.js';
import attendance from './attendance.js';
import book from './book.js';
import calendarFeed from './calendarFeed.js';
import checkIn from './checkIn.js';
import club from './club.js';
import committees from './committees.js';
import documents from './documents.js';
import door from './door.js';
import eventFiles from './eventFiles.js';
import events from './events.js';
import fileLinks from './fileLinks.js';
import handover from './handover.js';
import health from './health.js';
import history from './history.js';
import hostedSignIn from './hostedSignIn.js';
import invitations from './invitations.js';
import leaves from './leaves.js';
import makeups from './makeups.js';
import me from './me.js';
import meals from './meals.js';
import members from './members.js';
import memberships from './memberships.js';
import messages from './messages.js';
import movingIn from './movingIn.js';
import outcomes from './outcomes.js';
import planning from './planning.js';
import pollPage from './pollPage.js';
import polls from './polls.js';
import prints from './prints.js';
import removal from './removal.js';
import replies from './replies.js';
import replyPage from './replyPage.js';
import reports from './reports.js';
import seats from './seats.js';
import sessions from './sessions.js';
import spreadsheets from './spreadsheets.js';

/** The route table. `http/route.js` says what an entry may hold. */
export const routes = [
  // Express tries them in order, so the busiest come first.
  replies,
  me,
  events,
  // Before `members`, whose `/members/:id` would take `/members/export`.
  spreadsheets,
  announcements,
  appLinks,
  attendance,
  book,
  calendarFeed,
  checkIn,
  club,
  committees,
  documents,
  door,
  eventFiles,
  fileLinks,
  handover,
  health,
  history,
  hostedSignIn,
  invitations,
  leaves,
  makeups,
  meals,
  members,
  memberships,
  messages,
  movingIn,
  outcomes,
  planning,
  pollPage,
  polls,
  prints,
  removal,
  replyPage,
  reports,
  seats,
  sessions,
].flat();
