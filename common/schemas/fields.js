import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { array, mixed, object } from 'yup';
import { bytesIn } from '../bytes.js';
import { foldTyped, phoneDigits } from '../folding.js';
import { limits } from '../limits.js';
import { wallClockOf } from '../time.js';

// Yup's own string and number cast nearly anything, and speak only English.
// These take one type each, and report `{code: a message key, ...values}`.

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;
const DATE = /^(19|2[01])\d\d-\d\d-\d\d$/;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_TIME =
  /^(19[89]|2[01]\d)\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-5]):\d\d)?$/;

// One character may take many bytes (an emoji family takes 25), but not endless.
const BYTES_PER_CHARACTER = 48;

const problem = (name, values) => ({ code: `fields.${name}`, ...values });

export const REQUIRED = problem('required');

export const isId = value => typeof value === 'string' && UUID.test(value);

/** A Yup test that leaves missing values to `required`. */
export const rule = (message, test) => ({
  name: message.code,
  message,
  test,
  skipAbsent: true,
});

const typed = (isRightType, message = problem('wrongType')) =>
  mixed(isRightType).typeError(message).nonNullable(REQUIRED);

/** Tidied text. Blank means "none", which is null. */
const string = (tidy = value => value.trim()) =>
  typed(value => typeof value === 'string')
    .transform(value =>
      typeof value === 'string' ? tidy(value) || null : value,
    )
    .nullable();

/**
 * Text that is `stored` above the limit of size may stay as large as it is. So an edit is
 * held to that limit only by `settleEdit`, which knows what is stored.
 */
function fitsInSize(value, max, { path, from, options: { context = {} } }) {
  const bytes = bytesIn(value);
  if (bytes > max * BYTES_PER_CHARACTER) return false;
  return (
    bytes <= limits.textBytes ||
    Boolean(from?.at(-1).schema.fields.was) ||
    bytes <= bytesIn(context.stored?.[path] ?? '')
  );
}

export const text = (max = limits.name) =>
  string()
    .test(
      rule(problem('unreadable'), value => !/[\0\ud800-\udfff]/u.test(value)),
    )
    .test(
      rule(problem('tooLong', { max }), (value, test) => {
        if (value.length <= max) return true;
        if (countGraphemes(value) > max) return false;
        return (
          fitsInSize(value, max, test) ||
          test.createError({ message: problem('tooLarge') })
        );
      }),
    );

export const longText = () => text(limits.longText);

/** Text where case, spaces and width don't matter, such as a code. */
export const folded = (pattern, message) =>
  string(foldTyped).test(rule(message, value => pattern.test(value)));

export const email = () =>
  string(foldTyped).test(
    rule(problem('email'), value => value.length <= 254 && EMAIL.test(value)),
  );

export const phone = () =>
  text(50).test(rule(problem('phone'), value => phoneDigits(value) !== ''));

export const id = () => folded(UUID, problem('wrongType'));

export const choice = choices =>
  mixed()
    .nonNullable(REQUIRED)
    .test(
      rule(problem('choice', { choices: choices.join(', ') }), value =>
        choices.includes(value),
      ),
    );

export const flag = () => typed(value => typeof value === 'boolean');

const WRITTEN_FLAGS = new Map([
  ['true', true],
  ['false', false],
]);

/** A flag in a form or an address, which hold only text. */
export const writtenFlag = () =>
  flag().transform(value => WRITTEN_FLAGS.get(value) ?? value);

function fromJson(value) {
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

const isTextByKey = value =>
  Object.getPrototypeOf(value) === Object.prototype &&
  Object.values(value).every(one => typeof one === 'string');

/** A JSON object of texts, in a form. */
export const writtenTexts = () => typed(isTextByKey).transform(fromJson);

/** Digits as text count too, since forms and addresses hold nothing else. */
export function wholeNumber(min, max) {
  const message = problem('wholeNumber', { min, max });
  return typed(Number.isInteger, message)
    .transform(value =>
      typeof value === 'string' && /^-?\d+$/.test(foldTyped(value))
        ? Number(foldTyped(value))
        : value,
    )
    .test(rule(message, value => value >= min && value <= max));
}

export const isDate = value =>
  typeof value === 'string' && DATE.test(value) && isValid(parseISO(value));

export const isDateTime = value =>
  typeof value === 'string' &&
  DATE_TIME.test(value) &&
  isValid(parseISO(value));

export const date = () => string().test(rule(problem('date'), isDate));

export const time = () => folded(TIME, problem('time'));

/** The server passes `toClubTime`, so every time it sees has the club's offset. */
export const dateTime = () =>
  string()
    .meta({ comparedBy: wallClockOf })
    .transform((value, _, __, { context }) =>
      context?.toClubTime && isDateTime(value)
        ? context.toClubTime(value)
        : value,
    )
    .test(rule(problem('dateTime'), isDateTime));

export const list = (item, { min = 0, max, uniqueBy = value => value }) =>
  array(item)
    .meta({ uniqueBy })
    // Enough is kept to be refused, without checking each of a million items.
    .transform(items =>
      Array.isArray(items) && items.length > max
        ? items.slice(0, max + 1)
        : items,
    )
    .typeError(problem('wrongType'))
    .nonNullable(REQUIRED)
    .min(min, problem('tooFew', { min }))
    .max(max, problem('tooMany', { max }))
    .test(
      rule(
        problem('repeated'),
        items =>
          new Set(items.map(value => value && uniqueBy(value))).size ===
          items.length,
      ),
    );

/** An object of these fields. Any other key is dropped unread. */
export const record = fields =>
  object(fields)
    .transform((value, _, schema) =>
      value && schema.isType(value)
        ? Object.fromEntries(
            Object.entries(value).filter(([key]) =>
              Object.hasOwn(schema.fields, key),
            ),
          )
        : value,
    )
    .typeError(problem('wrongType'))
    .nonNullable(REQUIRED);
