import { bookMeanings } from '../../../common/schemas/book.js';
import { leavingOut } from '../tables/doubts.js';
import { MOST_MARKS } from './limits.js';
import { suggester } from './marks.js';

/**
 * @typedef {object} Day One meeting of the book, from however many of its tables.
 * @property {string} [date] It has none while that is in doubt.
 * @property {number} nth 1 for the first meeting on its date.
 * @property {number} line
 * @property {string} [sheet]
 * @property {boolean} dayOff
 * @property {{day, person, sheet, line, row, mark}[]} cells
 */

/** @returns {Day[]} In order of date. */
export function gatherDays(tables, people) {
  const personOf = new Map(
    people.flatMap(person => person.rows.map(row => [row, person])),
  );
  const days = new Map();
  for (const { columns, rows, sheet } of tables) {
    const listed = rows.filter(row => personOf.has(row));
    const counts = new Map();
    columns.forEach((column, i) => {
      const nth = (counts.get(column.date) ?? 0) + 1;
      counts.set(column.date, nth);
      const key = column.date ? `${column.date}:${nth}` : column;
      if (!days.has(key)) days.set(key, { ...column, nth, cells: [] });
      if (column.dayOff) return;
      const day = Object.assign(days.get(key), { dayOff: false });
      for (const row of listed)
        day.cells.push({
          day,
          person: personOf.get(row),
          sheet,
          line: Math.max(row.line, column.line),
          row,
          mark: row.marks[i],
        });
    });
  }
  return [...days.values()].sort((a, b) =>
    (a.date ?? '').localeCompare(b.date ?? ''),
  );
}

/**
 * Asks what each mark means. So that the other questions can be asked meanwhile,
 * `meaningOf` goes by the suggestion until then.
 */
export function askMeanings(days, today, ask) {
  const firsts = new Map();
  for (const { date, cells } of days) {
    const hasBlanks = !(date > today) && cells.some(({ mark }) => mark);
    for (const cell of cells)
      if ((cell.mark || hasBlanks) && !firsts.has(cell.mark))
        firsts.set(cell.mark, cell);
  }
  const oneTooMany = [...firsts.values()][MOST_MARKS];
  if (oneTooMany) {
    const { line, sheet: detail, mark: value } = oneTooMany;
    const code = 'book.problems.tooManyMarks';
    return {
      meaningOf: () => 'none',
      problems: [{ line, detail, code, value, max: MOST_MARKS }],
    };
  }

  const suggest = suggester([...firsts.keys()]);
  const meanings = new Map(
    [...firsts].map(([mark, { line, sheet }]) => [
      mark,
      ask({
        key: `mark:${mark}`,
        line,
        detail: sheet,
        code: `book.doubts.${mark ? 'mark' : 'blank'}`,
        value: mark,
        suggested: suggest(mark),
        choices: bookMeanings.map(value => ({
          value,
          code: `book.meanings.${value}`,
        })),
      }) ??
        suggest(mark) ??
        (mark ? 'present' : 'none'),
    ]),
  );
  return { meaningOf: mark => meanings.get(mark) ?? 'none', problems: [] };
}

export const doubtAbout = ({ date, nth, line, sheet }, name, choices) => ({
  key: `${name}:${date}:${nth}`,
  line,
  detail: sheet,
  code: `book.doubts.${name}`,
  date,
  nth,
  choices: [...choices, leavingOut],
});

/** Why a day gives no meeting, if it gives none. Leave is often written in ahead of time. */
export function whyLeftOut(day, { meaningOf, isAhead }, ask) {
  if (day.dayOff) return 'dayOff';
  const marks = new Set(day.cells.map(({ mark }) => mark));
  const blank = marks.delete('') ? meaningOf('') : 'none';
  const written = [...marks].map(meaningOf).filter(one => one !== 'none');
  const wasTaken = written.some(meaning => meaning !== 'excused');

  if (isAhead(day)) {
    if (wasTaken) ask(doubtAbout(day, 'ahead', []));
    return 'ahead';
  }
  if (wasTaken || (written.length > 0 && blank === 'none')) return undefined;
  if (written.length === 0 && blank !== 'present') return 'unmarked';
  const held = { value: 'held', code: 'book.choices.held' };
  return ask(doubtAbout(day, 'unmarked', [held])) === held.value
    ? undefined
    : 'unmarked';
}

/** What each member was on a day, by their id. A written mark outweighs a blank. */
export function marksOn(cells, { meaningOf, idOf }, ask) {
  const standing = new Map();
  function outweighs(cell, other) {
    if (!other?.mark) return true;
    if (!cell.mark || meaningOf(cell.mark) === meaningOf(other.mark))
      return false;
    const [first, second] = [other, cell].map(
      ({ sheet = '', row }) => `${sheet}:${row.line}:${row.name}`,
    );
    const answer = ask({
      key: `conflict:${first}:${second}`,
      line: cell.line,
      detail: cell.sheet,
      code: 'book.doubts.conflict',
      name: cell.person.name,
      date: cell.day.date,
      choices: Object.entries({ first: other, second: cell }).map(
        ([value, { mark }]) => ({
          value,
          code: `book.choices.${value}Mark`,
          forAll: `book.choices.${value}`,
          mark,
        }),
      ),
    });
    return answer === 'second';
  }
  for (const cell of cells) {
    const id = idOf(cell.person);
    if (outweighs(cell, standing.get(id))) standing.set(id, cell);
  }
  return new Map([...standing].map(([id, { mark }]) => [id, meaningOf(mark)]));
}
