import account from './account.js';
import attendance from './attendance.js';
import events from './events.js';
import members from './members.js';
import notices from './notices.js';
import polls from './polls.js';
import roster from './roster.js';

/**
 * Every screen above the tabs: its `name`, `path`, `screen`, the message key of
 * its `title`, and whether it is only for the `secretariat`.
 */
export const stackRoutes = [
  account,
  attendance,
  events,
  members,
  notices,
  polls,
  roster,
].flat();
