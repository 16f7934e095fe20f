import { foldTyped } from '../../../common/folding.js';
import { LEAVE_OUT } from '../../../common/importProblems.js';
import { excerpt, isPlaceholder } from '../tables/cells.js';
import { leavingOut } from '../tables/doubts.js';
import { exportedStatuses } from './exported.js';
import { isNo, isYes, namesKind, saysGone, statusIn } from './statusWords.js';
import { isSomeoneElse } from './vocabulary.js';

/** What a status can mean, as facts of a member. */
export const STATUSES = {
  member: { kind: 'member' },
  honorary: { kind: 'honorary' },
  staff: { kind: 'staff' },
  exempt: { exemptFromAttendance: true },
  left: { active: false },
  nothing: {},
};

const CHOICES = [
  ...Object.keys(STATUSES).map(value => ({
    value,
    code: `roster.statuses.${value}`,
  })),
  leavingOut,
];

/** A mere yes or no takes its meaning from the heading, such as "Active" or "退会". */
function statusOfMark(value, { meanings }) {
  if (isYes(value))
    return ['left', 'honorary'].find(one => meanings.includes(one));
  const denies = !value || isNo(value);
  return denies && meanings.includes('active') ? 'left' : undefined;
}

const statusDoubt = (column, value, line) => ({
  key: `status:${column.index}:${foldTyped(value)}`,
  line,
  code: `roster.doubts.${value ? 'status' : 'blankStatus'}`,
  heading: column.title,
  value,
  choices: CHOICES,
  suggested:
    column.field === 'exempt'
      ? 'exempt'
      : (statusIn(value) ?? statusOfMark(value, column) ?? 'nothing'),
});

const isMark = value => isYes(value) || isNo(value);

/** Under "Active", among ticks, a blank says something. */
const blankSpeaks = ({ field, meanings, values }) =>
  field === 'status' &&
  meanings.includes('active') &&
  values.length > 0 &&
  values.every(isMark);

/** "退会" may also stand among the remarks, or in place of an office. */
const mayTellOfLeaving = ({ field, meanings, isChosen }) =>
  (['clubField', 'position'].includes(field) ||
    (field === 'ignored' && !isChosen)) &&
  !meanings.some(isSomeoneElse);

/**
 * Gives the facts of a row's status, or `isLeftOut`. Each value is asked about once, and
 * taken as suggested until it is answered. Only the words of Tsudoi's own export are not.
 */
export function statusReader({ isExport }, columns, ask) {
  function factsOf(column, value, line) {
    const doubt = statusDoubt(column, excerpt(value), line);
    const answer = ask(doubt) ?? doubt.suggested;
    return answer === LEAVE_OUT ? { isLeftOut: true } : STATUSES[answer];
  }

  /** "事務局" in place of an office is none, if it is taken for the person's kind. */
  function factsBeside(column, cell, line) {
    if (saysGone(cell)) return factsOf(column, cell, line);
    if (column.field !== 'position' || !namesKind(cell)) return null;
    const facts = factsOf(column, cell, line);
    return facts.kind === statusIn(cell)
      ? { ...facts, position: undefined }
      : facts;
  }

  function readerOf(column) {
    if (column.field === 'exempt')
      return (cell, line) =>
        isMark(cell)
          ? { exemptFromAttendance: isYes(cell) }
          : cell && !isPlaceholder(cell) && factsOf(column, cell, line);
    if (column.field !== 'status')
      return (
        !isExport &&
        mayTellOfLeaving(column) &&
        ((cell, line) => factsBeside(column, cell, line))
      );

    const asksOfBlank = blankSpeaks(column);
    return (cell, line) =>
      (isExport ? cell.split(/ ?; ?/) : [cell])
        .map(value => (isPlaceholder(value) ? '' : value))
        .filter(value => value || asksOfBlank)
        .map(
          value =>
            (isExport && exportedStatuses.get(value)) ||
            factsOf(column, value, line),
        );
  }

  const readers = columns
    .map(column => [column.index, readerOf(column)])
    .filter(([, read]) => read);
  return ({ line, cells }) =>
    readers
      .flatMap(([index, read]) => read(cells[index] ?? '', line) || [])
      .reduce((all, facts) => ({ ...all, ...facts }), {});
}
