import { ids } from './upgrade.js';

const names = new Map(Object.entries(ids).map(([name, id]) => [id, name]));

const withNames = line =>
  line.replace(/\w{8}(-\w{4}){3}-\w{12}/g, id => names.get(id) ?? id);

const isObject = value => value?.constructor === Object;

/** Items are paired by what they are of, so that one more or less is one difference. */
const keyOf = (item, index) =>
  isObject(item)
    ? (item.id ?? item.memberId ?? item.eventId ?? item.uid ?? index)
    : item;

function* compare(was, is, at) {
  if (isObject(was) && isObject(is)) {
    for (const field of Object.keys(was))
      yield* compare(was[field], is[field], `${at}.${field}`);
  } else if (Array.isArray(was) && Array.isArray(is)) {
    const [before, after] = [was.map(keyOf), is.map(keyOf)];
    for (const [i, key] of before.entries()) {
      if (after.includes(key))
        yield* compare(was[i], is[after.indexOf(key)], `${at}[${key}]`);
      else yield `${at}[${key}] is gone`;
    }
    for (const key of after)
      if (!before.includes(key)) yield `${at}[${key}] is new`;
    yield* compare(
      before.filter(key => after.includes(key)).join(),
      after.filter(key => before.includes(key)).join(),
      `${at} in order`,
    );
  } else if (was !== is) {
    yield `${at} was ${JSON.stringify(was)}, is ${JSON.stringify(is)}`;
  }
}

/**
 * How an answer departs from the release's, as lines such as
 * `clerk /events/held body.tally.guests was 0, is 2`. A new field is no difference.
 */
export const differences = (label, was, is) =>
  Object.keys(was)
    .flatMap(part => [...compare(was[part], is[part], `${label} ${part}`)])
    .map(withNames);
