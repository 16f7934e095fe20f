import arrival from './arrival.js';
import book from './book.js';
import club from './club.js';
import committee from './committee.js';
import document from './document.js';
import event from './event.js';
import field from './field.js';
import frame from './frame.js';
import leave from './leave.js';
import makeup from './makeup.js';
import meals from './meals.js';
import member from './member.js';
import notice from './notice.js';
import office from './office.js';
import period from './period.js';
import poll from './poll.js';
import reply from './reply.js';
import report from './report.js';
import roster from './roster.js';
import seat from './seat.js';
import secretariat from './secretariat.js';
import series from './series.js';
import sheet from './sheet.js';
import visitor from './visitor.js';
import welcome from './welcome.js';
import year from './year.js';

// The action `noun.verb` is told by `did[verb]` in the noun's file. Its blanks are
// `actor`, `member`, `event`, and any key of the entry's `about`, `after` or `before`.
// `nameBefore` is a field's old value.
// A field that the sentence leaves out gets a line of its own, from `fields`: a
// label, or `{label, values?, count?, none?}` to word its codes, numbers and null.
// Names that end in At, On, Id or Ids are shown as times, dates and names.
const nouns = {
  arrival,
  book,
  club,
  committee,
  document,
  event,
  field,
  leave,
  makeup,
  meals,
  member,
  notice,
  office,
  period,
  poll,
  reply,
  report,
  roster,
  seat,
  secretariat,
  series,
  sheet,
  visitor,
  welcome,
  year,
};

const inLanguage = language => ({
  ...frame[language],
  of: Object.fromEntries(
    Object.entries(nouns).map(([noun, words]) => [noun, words[language]]),
  ),
});

export default { en: inLanguage('en'), ja: inLanguage('ja') };
