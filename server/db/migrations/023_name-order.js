import { sortKeyOf } from '../../../common/names.js';

/** Stored keys put voiced kana after all unvoiced ones. The erased stay last. */
export async function up({ db }) {
  const members = await db.select(
    'select id, name, kana from members where not erased',
  );
  await db.query(
    `update members m set sort_key = given.key
     from unnest($1::uuid[], $2::text[]) as given (id, key) where m.id = given.id`,
    [members.map(({ id }) => id), members.map(sortKeyOf)],
  );
}
