import { excerpt, isJapanese, isPlaceholder, mostly } from '../tables/cells.js';
import { countsRows } from '../tables/memberNumbers.js';
import { EXPORTED_FIELDS, isExport } from './exported.js';
import { areOffices, fieldOf, preferenceOf } from './headings.js';
import { isSomeoneElse, meaningsOf } from './vocabulary.js';

// A member may have these in any of several columns.
const REPEATING = [
  'familyName',
  'givenName',
  'familyKana',
  'givenKana',
  'email',
  'phone',
  'committees',
  'status',
];

export const isName = ({ field }) =>
  ['name', 'familyName', 'givenName'].includes(field);

const isEmpty = ({ values }) => values.length === 0;

/** The columns of one field, the best first. */
export const columnsFor = (columns, field) =>
  columns
    .filter(column => column.field === field)
    .sort(
      (a, b) => isEmpty(a) - isEmpty(b) || preferenceOf(b) - preferenceOf(a),
    );

/** "フリガナ" and "役職" straight after "会社名" are the company's. */
function isNeighbours({ field, index, meanings, values }, columns) {
  if (!columns[index - 1]?.meanings.some(isSomeoneElse)) return false;
  if (field === 'position') {
    return (
      columns[index - 1].meanings.includes('company') &&
      !meanings.includes('club') &&
      !areOffices(values)
    );
  }
  const leadsName = columns[index + 1] && isName(columns[index + 1]);
  const hasRival = columnsFor(columns, field).length > 1;
  return field === 'kana' && meanings.length === 1 && (hasRival || !leadsName);
}

/** A heading that comes twice is someone else's the second time. */
function isOutranked(column, columns) {
  const rivals = columnsFor(columns, column.field).filter(
    ({ heading }) =>
      !REPEATING.includes(column.field) || heading === column.heading,
  );
  const first = columns.find(
    ({ field, heading }) =>
      field === column.field && heading === column.heading,
  );
  return column !== first || rivals[0].heading !== column.heading;
}

/** Beside "Surname" or "姓" alone, "Name" or "名前" is the given name. */
function asGivenName(column, columns, body) {
  const halves = {
    name: ['familyName', 'givenName'],
    kana: ['familyKana', 'givenKana'],
  }[column.field];
  if (!halves) return column;
  const [family, given] = halves.map(half => columnsFor(columns, half)[0]);
  const isWhole = ({ cells }) =>
    (cells[column.index] ?? '').includes(cells[family.index]);
  return family &&
    !given &&
    family.values.length > 0 &&
    !mostly(
      body.filter(({ cells }) => cells[family.index]),
      isWhole,
    )
    ? { ...column, field: halves[1] }
    : column;
}

/** "氏名" merged over two columns of single words heads both halves of the name. */
function asHalfOfName(column, _, columns) {
  const [first] = columnsFor(columns, 'name');
  const pair = first ? columns.slice(first.index, first.index + 2) : [];
  const isMerged =
    pair.includes(column) &&
    pair[1]?.heading === '' &&
    pair[1].values.length * 2 > first.values.length &&
    pair.every(({ values }) =>
      mostly(values, value => /^\p{L}+$/u.test(value)),
    );
  if (!isMerged) return column;
  const isFamily = (column === first) === isJapanese(first.values[0]);
  return { ...column, field: isFamily ? 'familyName' : 'givenName' };
}

const ignoring = test => (column, _, columns) =>
  column.field !== 'ignored' && test(column, columns)
    ? { ...column, field: 'ignored' }
    : column;

function asRowCount(column) {
  const { field, meanings, values } = column;
  const numbersMembers = field === 'memberNumber';
  const mayCount =
    numbersMembers || meanings.every(one => ['number', 'id'].includes(one));
  return mayCount && countsRows(values, numbersMembers)
    ? { ...column, field: 'ignored', countsRows: true, numbersMembers }
    : column;
}

/** A table's columns, each with the `field` that it is recognised as. */
export function readColumns({ width, headings, body }) {
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    const title = excerpt(heading) || `#${index + 1}`;
    const meanings = meaningsOf(heading);
    const values = body
      .map(({ cells }) => cells[index])
      .filter(cell => cell && !isPlaceholder(cell));
    const field = fieldOf(meanings, values);
    return { index, heading, title, meanings, values, field };
  });
  if (isExport(headings, EXPORTED_FIELDS)) {
    return columns.map((column, i) => ({
      ...column,
      field: EXPORTED_FIELDS[i] ?? (column.heading ? 'clubField' : 'ignored'),
    }));
  }
  return columns
    .map(asRowCount)
    .map(ignoring(isNeighbours))
    .map(ignoring(isOutranked))
    .map(asHalfOfName)
    .map((column, _, all) => asGivenName(column, all, body));
}
