import book from './book.js';
import closing from './closing.js';
import committees from './committees.js';
import door from './door.js';
import edits from './edits.js';
import events from './events.js';
import mail from './mail.js';
import meals from './meals.js';
import members from './members.js';
import membership from './membership.js';
import notices from './notices.js';
import numbering from './numbering.js';
import polls from './polls.js';
import questions from './questions.js';
import removal from './removal.js';
import replies from './replies.js';
import reports from './reports.js';
import time from './time.js';
import waysBack from './waysBack.js';
import welcome from './welcome.js';
import years from './years.js';

/** Everything that can happen in a month, by name. `../commands.js` has their shape. */
export default {
  ...time,
  ...events,
  ...edits,
  ...waysBack,
  ...replies,
  ...meals,
  ...questions,
  ...numbering,
  ...door,
  ...closing,
  ...polls,
  ...notices,
  ...members,
  ...membership,
  ...committees,
  ...years,
  ...book,
  ...removal,
  ...reports,
  ...welcome,
  ...mail,
};
