import account from './account.js';
import attendance from './attendance.js';
import events from './events.js';
import history from './history.js';
import members from './members.js';
import notices from './notices.js';
import polls from './polls.js';
import reports from './reports.js';
import years from './years.js';

/**
 * Every screen above the tabs: its `name`, its `path`, the message key of its
 * `title`, the `verb` that it needs if any, and its `screen` if that has
 * another name. One that `fillsWindow` has no side bar. Plain data, so that tests
 * can walk it.
 */
export const stackRoutes = [
  account,
  attendance,
  events,
  history,
  members,
  notices,
  polls,
  reports,
  years,
].flat();
