import { limits } from '../../../common/limits.js';
import { check } from '../../../common/schemas/check.js';
import { fieldValue } from '../../../common/schemas/clubFields.js';
import { memberSchema } from '../../../common/schemas/members.js';
import { nameOfFiscalYear, shiftDate } from '../../../common/time.js';
import { asWhole, isGarbled } from '../tables/cells.js';
import { readLeaves, readPeriods } from './exported.js';

// Each reader makes `{value, note?}` of a cell's text, or else `{problem}`.

const ROUNDED = /^[\d.,]+e\+?\d+$/i;
const COUNT = /^(\d\d?) ?([ヶケかカヵ]?年[間目]?|years?|yrs?)?$/i;
const YEAR =
  /^(\d{4}|[tshr大昭平令]\D?(?:\d\d?|元))(?:[-–/~〜]\d\d(?:\d\d)?)?(?:年度?)?(?:から|より|[~〜])?$/i;

const problem = name => ({ problem: { code: `roster.problems.${name}` } });

function heldTo(schema, text) {
  const { value, problems } = check(schema, text);
  return problems ? { problem: problems.request } : { value };
}

const asField = (field, text) => heldTo(memberSchema.fields[field], text);

const unlessRounded = field => text =>
  ROUNDED.test(text) ? problem('rounded') : asField(field, text);

/** The first of a list, without any "Name <…>" or "mailto:" around it. */
function readAddress(cell) {
  const [first = cell, ...others] = cell
    .split(/:::|mailto:|[\n,;、<>()]|(?<=\.\w{2,20})[ /]+(?=\S)/i)
    .filter(part => part.includes('@'));
  const hasMore = others.some(other => other.trim() !== first.trim());
  return { ...asField('email', first), note: hasMore && 'secondAddress' };
}

function readPhone(cell) {
  const numbers = cell
    .replace(/(?<=\d)[‐‑–—―ー−](?=\d)/g, '-')
    .split(/ ?(?::::|\n) ?/);
  const all = unlessRounded('phone')(numbers.join(' / '));
  return all.problem && numbers.length > 1
    ? { ...asField('phone', numbers[0]), note: 'secondPhone' }
    : all;
}

const lastDayOf = month =>
  shiftDate(`${shiftDate(`${month}-28`, 4).slice(0, 7)}-01`, -1);

/** The fiscal year that a cell names, or that so many years before the file's own is. */
function readPerfectSince(text, { readDate, year, startMonth }) {
  const [, count] = COUNT.exec(text) ?? [];
  if (count) return { value: Number(count) > 0 ? year - count : undefined };
  const [, named] = YEAR.exec(text) ?? [];
  const { month, date = month && `${month}-01` } = readDate(
    named ? `${named}/${startMonth}/1` : text,
  );
  return date
    ? asField('perfectSince', nameOfFiscalYear(date, startMonth))
    : problem('perfectSince');
}

/** Gives the function that reads a field's text. */
export function valueReader(context) {
  const dated = (dayIn, note) => text => {
    const { date, month } = context.readDate(text);
    if (month) return { value: dayIn(month), note };
    return date ? { value: date } : problem('date');
  };
  const readers = {
    email: readAddress,
    phone: readPhone,
    memberNumber: text => unlessRounded('memberNumber')(asWhole(text)),
    joinedOn: dated(month => `${month}-01`, 'joinMonth'),
    leftOn: dated(
      month =>
        context.today.startsWith(month) ? context.today : lastDayOf(month),
      'leftMonth',
    ),
    perfectSince: text => readPerfectSince(asWhole(text), context),
    periods(text) {
      const value = readPeriods(text, limits.membershipPeriods);
      return value ? { value } : problem('periods');
    },
    leaves(text) {
      const value = readLeaves(text);
      return value ? { value } : problem('periods');
    },
    clubField: text => heldTo(fieldValue, text),
  };

  return (field, text) => {
    if (isGarbled(text.toWellFormed())) return problem('garbled');
    return readers[field]?.(text) ?? asField(field, text);
  };
}
