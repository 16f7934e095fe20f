import attendance from './attendance.js';
import book from './book.js';
import delivery from './delivery.js';
import documents from './documents.js';
import door from './door.js';
import events from './events.js';
import general from './general.js';
import links from './links.js';
import members from './members.js';
import polls from './polls.js';
import questions from './questions.js';
import removal from './removal.js';
import roster from './roster.js';
import signIn from './signIn.js';
import years from './years.js';

/** Every refusal by its code: the HTTP status, and its words in each language. */
export const catalogue = {
  ...attendance,
  ...book,
  ...delivery,
  ...documents,
  ...door,
  ...events,
  ...general,
  ...links,
  ...members,
  ...polls,
  ...questions,
  ...removal,
  ...roster,
  ...signIn,
  ...years,
};
