import { readFileSync } from 'node:fs';
import { readBook } from '../../server/rules/book/reading.js';
import { planBook } from '../../server/rules/book/plan.js';
import { newMember } from '../../server/rules/members.js';
import { bookPreview } from '../../server/views/bookPreview.js';
import { rosterForm } from './rosters.js';

export const sampleBook = language =>
  readFileSync(
    new URL(`../fixtures/book-${language}.csv`, import.meta.url),
    'utf8',
  );

export const MARKS = {
  P: 'present',
  A: 'absent',
  E: 'excused',
  M: 'madeUp',
  '': 'none',
};

/** The body of `POST /attendance/import`, for the test clock's year unless it says otherwise. */
export const bookForm = (
  content,
  { marks = MARKS, answers = {}, ...fields } = {},
) =>
  rosterForm(content, {
    year: 2026,
    marks: JSON.stringify(marks),
    answers: JSON.stringify(answers),
    ...fields,
  });

export const previewBook = ({ secretary }, content, fields) =>
  secretary.post('/attendance/import', bookForm(content, fields));

export const importBook = (club, content, fields) =>
  previewBook(club, content, { ...fields, commit: true });

/** Answers a preview's open doubts, in their order, with these values. */
export const answering = ({ problems }, ...values) =>
  Object.fromEntries(problems.map(({ key }, i) => [key, values[i]]));

export const sheetOf = (text, name) => ({
  name,
  merges: [],
  rows: text.split('\n').map(line => line.split(',').map(cell => cell.trim())),
});

export const turned = ({ rows, ...sheet }) => ({
  ...sheet,
  rows: Array.from(
    { length: Math.max(...rows.map(row => row.length)) },
    (_, i) => rows.map(row => row[i] ?? ''),
  ),
});

const TODAY = '2027-04-05';
const CLUB = { fiscalYearStartMonth: 7, makeupWindowDays: 14 };

/** A book's `plan` and `preview` with no server, for a club of these names, numbered from 11. */
export function planSheets(sheets, names, { answers = {}, ...options } = {}) {
  const book = readBook(sheets, {
    language: 'en',
    startMonth: 7,
    today: TODAY,
    answers,
    ...options,
  });
  const known = {
    roster: names.map((name, i) =>
      newMember(
        { id: name, name, memberNumber: `00${11 + i}`, joinedOn: '1990-01-01' },
        TODAY,
      ),
    ),
    events: [],
    makeups: [],
    nameOf: ({ name }) => name,
    erasedNames: [],
    club: CLUB,
    today: TODAY,
  };
  const plan = planBook(book, known, answers);
  return { plan, preview: bookPreview(book, { plan }, CLUB) };
}
