/**
 * @typedef {object} Description What a report says, on screen, copied, printed or filed.
 * @property {string} title
 * @property {string} club
 * @property {string} period
 * @property {string} [fileName]
 * @property {string[]} notes What to know before trusting its figures.
 * @property {Section[]} sections
 *
 * @typedef {object} Section A table or, with no `headings`, lines of a label and a value.
 * @property {string} key
 * @property {string} title
 * @property {Cell[]} [headings]
 * @property {Cell[][]} rows
 * @property {Cell[][]} [totals]
 *
 * @typedef {string | number | null | {text: string, value: string | number | null}} Cell
 *   People read its `text`, and a spreadsheet holds its `value`.
 */

/** The decimals of the bulletin's rates and the district's average. All others have one. */
export const PUBLISHED_PLACES = 2;

export const textOf = cell => String(cell?.text ?? cell ?? '');

export const valueOf = cell => (cell?.text === undefined ? cell : cell.value);

export const isFigure = cell =>
  cell !== null && typeof valueOf(cell) !== 'string';

export const rateCell = ({ format }, rate, places) => ({
  text: format.rate(rate, places),
  value: rate,
});

export const hasRows = ({ rows }) => rows.length > 0;

/** A table's row apart from its table: its `texts`, and each of its `figures` with a heading. */
export const readRow = (headings, row) => ({
  texts: row.filter(cell => cell !== null && !isFigure(cell)).map(textOf),
  figures: row.flatMap((cell, i) =>
    isFigure(cell) ? { label: textOf(headings[i]), value: textOf(cell) } : [],
  ),
});

function sentencesOf({ t }, { headings, rows, totals = [] }) {
  const say = (key, values) => t(`attendance.report.text.${key}`, values);
  if (!headings)
    return rows.map(([label, value]) =>
      say('line', { label: textOf(label), value: textOf(value) }),
    );
  return [...rows, ...totals].map(row => {
    const { texts, figures } = readRow(headings, row);
    return [...texts, ...figures.map(figure => say('line', figure))].join(
      say('separator'),
    );
  });
}

/** For pasting into a mail or a page, where columns would not line up. */
export const asText = (words, { club, title, period, notes, sections }) =>
  [
    [club, words.t('attendance.report.text.title', { title, period })],
    notes,
    ...sections.map(section => [
      words.t('attendance.report.text.heading', section),
      ...sentencesOf(words, section),
    ]),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
