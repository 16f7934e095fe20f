import { LEAVE_OUT } from '../../../common/importProblems.js';
import { excerpt, oneLine } from '../tables/cells.js';
import { leavingOut } from '../tables/doubts.js';
import { withRole } from './committees.js';
import { COMMITTEES_ON_A_ROW } from './limits.js';

const CHAIRS_COMMITTEE = /委員長|committee/i;

const cellDoubt = (line, { index, problem }) => ({
  key: `cell:${line}:${index ?? problem.field}`,
  line,
  ...problem,
  choices: [{ value: 'blank', code: 'roster.choices.blank' }, leavingOut],
});

function readSeats({ line, texts }, { readValue, seatsIn, isExport }) {
  const { committees, position = '', seatRole } = texts;
  const isSeat = !isExport && CHAIRS_COMMITTEE.test(position);
  const seats = seatsIn(committees, line);
  if (seats.length > COMMITTEES_ON_A_ROW)
    return { problem: { code: 'fields.tooMany', max: COMMITTEES_ON_A_ROW } };
  return (
    seats
      .map(({ name }) => readValue('name', name))
      .find(({ problem }) => problem) ?? {
      value: withRole(seats, seatRole ?? (isSeat ? position : '')),
    }
  );
}

function readCells(row, readers) {
  const { committees, seatRole, ...texts } = row.texts;
  const { readValue, keptColumns } = readers;
  const read = (
    field,
    text,
    { problem, ...rest } = readValue(field, text),
  ) => ({
    field,
    ...rest,
    problem: problem && { ...problem, field, value: excerpt(text) },
  });
  return [
    ...Object.entries({ name: '', ...texts }).map(([field, text]) =>
      read(field, text),
    ),
    ...(committees
      ? [read('committees', committees, readSeats(row, readers))]
      : []),
    ...keptColumns
      .filter(({ index }) => row.cells[index])
      .map(({ index, keptAs }) => ({
        ...read('clubField', oneLine(row.cells[index])),
        index,
        keptAs,
      })),
  ];
}

function personOf(row, cells, status, { particularColumns }) {
  const sound = cells.filter(({ problem }) => !problem);
  const { committees: seats = [], ...facts } = Object.fromEntries(
    sound
      .filter(({ keptAs }) => !keptAs)
      .map(({ field, value }) => [field, value]),
  );
  // Whatever stands under "Left on", if it is no date, still says that they left.
  const leftUndated = row.texts.leftOn && !facts.leftOn;
  return {
    line: row.line,
    ...facts,
    ...status,
    ...(leftUndated && { active: false }),
    seats,
    kept: sound.flatMap(({ keptAs, value }) =>
      keptAs ? [[keptAs, value]] : [],
    ),
    particulars: particularColumns.map(({ index }) =>
      excerpt(row.cells[index] ?? ''),
    ),
    notes: sound.flatMap(({ note }) => note || []),
  };
}

/**
 * A row as a `person`, or the `problem` with its name. Any other cell that cannot be read is
 * a doubt, since the rest can be imported without it. Till then the row is neither.
 */
export function readPerson(row, status, { ask, ...readers }) {
  const cells = readCells(row, readers);
  const [{ problem }] = cells;
  if (problem) return { problem };

  const answers = cells
    .filter(cell => cell.problem)
    .map(cell => ask(cellDoubt(row.line, cell)));
  if (answers.includes(LEAVE_OUT)) return { isLeftOut: true };
  return answers.every(Boolean)
    ? { person: personOf(row, cells, status, readers) }
    : {};
}
