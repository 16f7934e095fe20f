import { Refusal } from '../../common/Refusal.js';
import { isDate, isDateTime } from '../../common/schemas/fields.js';
import { NO_CURSOR } from '../../common/schemas/page.js';
import { PAGE_SIZE, paged } from './fragments.js';

// A cursor is a row's id, then the values that it was sorted by. So it still marks
// a place in the list once that row is deleted, hidden or moved.

const isOfType = {
  boolean: value => ['true', 'false'].includes(value),
  date: isDate,
  timestamptz: isDateTime,
};

const cursorOf = ({ id, place }) =>
  `${id}.${Buffer.from(place.join()).toString('base64url')}`;

function readPlace(written, types) {
  const place = Buffer.from(written, 'base64url').toString().split(',');
  if (!types.every((type, i) => isOfType[type](place[i])))
    throw Refusal.ofFields({ after: NO_CURSOR });
  return place;
}

/**
 * The page of a list that comes `after` a cursor, or after the row with that id.
 * - `select(fields)` selects from all the rows that the caller may see, as `row`;
 * - `filter` narrows them;
 * - `order` has the type of each value that they descend by, before their id.
 */
export async function readPage(db, list, { after, ...values }) {
  const { select, fields, row, filter = 'true', order } = list;
  const [keys, types] = [Object.keys(order), Object.values(order)];
  const placeField = `json_build_array(${keys}) as place`;

  const [id, written] = after?.split('.') ?? [];
  const placeOfRow = async () =>
    (
      await db.one(`${select(placeField)} and ${row}.id = $id`, {
        ...values,
        id,
      })
    ).place;
  const start =
    id && (written ? readPlace(written, types) : await placeOfRow());
  const isBeyond = `(${keys}, ${row}.id) < (${types.map((type, i) => `$key${i}::${type}`)}, $id)`;

  const rows = await db.many(
    `${select(`${fields}, ${placeField}`)} and ${filter} ${id ? `and ${isBeyond}` : ''}
     order by ${keys.map(key => `${key} desc`)}, ${row}.id desc limit ${PAGE_SIZE + 1}`,
    {
      ...values,
      ...Object.fromEntries(types.map((_, i) => [`key${i}`, start?.[i]])),
      id,
    },
  );
  const { items, next } = paged(rows);
  return {
    items: items.map(({ place, ...item }) => item),
    next: next && cursorOf(items.at(-1)),
  };
}
