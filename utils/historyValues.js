import { isDate, isDateTime } from '../common/schemas/fields.js';

// A value is worded by a `reading`: the `words`, what the entry has `named`, and
// whether it stands `alone`, where it needs no quotes.

const findIn = ({ named }, wanted) => named.find(({ id }) => id === wanted);

export function personIn(reading, id) {
  const { t } = reading.words;
  const person = findIn(reading, id);
  if (!person) return t('history.deletedPerson');
  return person.erased ? person.name : t('history.person', person);
}

function describeItem(reading, { name, values, count }, value) {
  const { t, format } = reading.words;
  const quoted = text => (reading.alone ? text : t('history.quoted', { text }));

  if (/memberIds?$/i.test(name)) return personIn(reading, value);
  if (/Ids?$/.test(name)) {
    const found = findIn(reading, value);
    return found ? quoted(found.name) : t('history.deletedThing');
  }
  if (name.endsWith('At') && isDateTime(value))
    return format.fullDayTime(value);
  if (name.endsWith('On') && isDate(value)) return format.date(value);
  if (name === 'year') return t('history.year', { year: value });
  if (name === 'month') return format.month(`${value}-01`);
  if (values?.[value]) return quoted(values[value]);
  if (count)
    return count[value === 1 ? 'one' : 'other'].replace('%{count}', value);
  if (typeof value === 'boolean') return quoted(t(`history.flag.${value}`));
  return typeof value === 'number'
    ? value
    : quoted(String(value).replace(/\s+/g, ' '));
}

/** A value in words. Its `field` is its `name`, and what its noun's file says of it. */
export function describeValue(reading, field, value) {
  const { t } = reading.words;
  const items = [value ?? []].flat();
  if (items.length === 0) return field.none ?? t('history.none');
  return items
    .map(item => describeItem(reading, field, item))
    .join(t('history.separator'));
}
