// A file goes to PostgreSQL in slices, so that the server never holds all of it.

/** The file that `stageUpload` has taken in this transaction. */
export const STAGED_BYTES = `(
  select string_agg(slice, '' order by position) from staged_slices where club_id = $club)`;

export async function stageUpload(db, slices) {
  await db.forClub(null).run(
    `create temporary table staged_slices (club_id uuid, position serial, slice bytea)
     on commit drop`,
  );
  for await (const slice of slices) {
    await db.run(
      'insert into staged_slices (club_id, slice) values ($club, $slice)',
      { slice },
    );
  }
}
