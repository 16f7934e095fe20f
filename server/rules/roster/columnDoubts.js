import { columnKey } from '../../../common/importProblems.js';
import { nameKeyer } from '../../../common/names.js';
import { rosterFields } from '../../../common/schemas/spreadsheets.js';
import { excerpt, mostly } from '../tables/cells.js';
import { isName } from './columns.js';
import { likelyFieldOf } from './headings.js';
import { isSomeoneElse } from './vocabulary.js';

const OFFERED_COLUMNS = 12;

const hasField = (columns, wanted) =>
  columns.some(({ field, values }) => field === wanted && values.length > 0);

function repeatsNames(body, columns) {
  const keyOf = nameKeyer();
  const own = columns.filter(isName);
  const names = body
    .map(({ cells }) => own.map(({ index }) => cells[index] ?? '').join(' '))
    .filter(name => name.trim())
    .map(keyOf);
  return new Set(names).size < names.length;
}

/** What an unread column may be. One that counts rows matters only if it parts namesakes. */
function guessAt(column, columns, hasNamesakes) {
  const { field, meanings, values, countsRows, numbersMembers } = column;
  if (field !== 'ignored' || meanings.some(isSomeoneElse)) return undefined;
  const guess = countsRows
    ? numbersMembers && hasNamesakes() && 'memberNumber'
    : likelyFieldOf(meanings, values);
  return guess && !hasField(columns, guess) && guess;
}

const fieldDoubt = ({ index, title, values, field }, line, guess) => ({
  key: columnKey(index),
  line,
  code: 'roster.doubts.column',
  heading: title,
  example: excerpt(values[0]),
  choices: [...new Set([guess, 'clubField', 'ignored', field])].map(value => ({
    value,
    code: `roster.fields.${value}`,
  })),
  suggested: guess,
});

/** The name, or the half of it, that no column is known to hold. */
function missingName(columns) {
  const [name, family, given] = ['name', 'familyName', 'givenName'].map(
    wanted => columns.some(({ field }) => field === wanted),
  );
  if (name || (family && given)) return undefined;
  if (family || given) return family ? 'givenName' : 'familyName';
  return 'name';
}

function withNameColumn(columns, line, ask) {
  const field = missingName(columns);
  const isWhole = field === 'name';
  const mayHoldIt = column =>
    mostly(column.values, value => /^[^\d@]+$/.test(value)) &&
    (isWhole ||
      (column.field === 'ignored' &&
        !column.isChosen &&
        !column.meanings.some(isSomeoneElse)));
  const offered = field ? columns.filter(mayHoldIt) : [];
  if (offered.length === 0) return columns;

  const answer = ask({
    key: columnKey(field),
    line,
    code: isWhole ? 'roster.problems.noNameColumn' : `roster.doubts.${field}`,
    choices: [
      ...offered.slice(0, OFFERED_COLUMNS).map(({ index, title, values }) => ({
        value: String(index),
        code: 'roster.choices.column',
        heading: title,
        example: excerpt(values[0]),
      })),
      ...(isWhole ? [] : [{ value: 'none', code: 'roster.choices.noColumn' }]),
    ],
  });
  return columns.map(column =>
    String(column.index) === answer ? { ...column, field } : column,
  );
}

/** Recognised columns, after what was said of any. It asks about those that are doubtful. */
export function settleColumns({ line, body }, recognised, { answers, ask }) {
  const chosen = recognised.map(column => {
    const field = answers[columnKey(column.index)];
    return rosterFields.includes(field)
      ? { ...column, field, isChosen: true }
      : column;
  });
  const named = withNameColumn(chosen, line, ask);
  let repeats;
  function hasNamesakes() {
    repeats ??= repeatsNames(body, named);
    return repeats;
  }

  named.forEach((column, i) => {
    const guess = guessAt(recognised[i], named.toSpliced(i, 1), hasNamesakes);
    if (guess) ask(fieldDoubt(column, line, guess));
  });
  return named;
}
