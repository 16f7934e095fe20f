export const PAGE_SIZE = 50;

/** A select's first row as one JSON value, to nest it in another statement. */
export const jsonRow = select =>
  `(select to_json(found) from (${select}) found)`;

/** A select's rows as one JSON array, in their order. */
export const jsonRows = select =>
  `(select coalesce(json_agg(found), '[]') from (${select}) found)`;

/** An object's JSON with one more field, whose value is JSON already. */
export const withJsonField = (json, name, value) =>
  `${json.slice(0, -1)},"${name}":${value}}`;

/**
 * Whether a select finds a row, looked up each time. A plain "exists" that only a key
 * ties to the club may be planned as one scan of every club's rows.
 */
export const existsByKey = select => `exists (${select} offset 0)`;

/** What it takes to name an event, and to lead to it. */
export const eventLabel = event =>
  `${event}.id, ${event}.title, ${event}.number, ${event}.starts_at as "startsAt"`;

/** Whether an event starts on one of the club's days `$from` to `$to`. */
export const inPeriod = event =>
  `${event}.starts_at >= $from::date and ${event}.starts_at < $to::date + 1`;

/** A list that comes whole. */
export const whole = items => ({ items, next: null });

/** One page of a list that grows, from a select of up to `PAGE_SIZE + 1` rows. */
export function paged(rows) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}
