/** Counts one more hit, and returns how many its window now holds. */
export async function countHit(database, { keyHash, minutes, now }) {
  const { hits } = await database.one(
    `insert into rate_counts as old (key_hash, hits, resets_at)
     values ($keyHash, 1, $now::timestamptz + make_interval(mins => $minutes))
     on conflict (key_hash) do update set
       hits = case when old.resets_at > $now then old.hits + 1 else 1 end,
       resets_at = case when old.resets_at > $now then old.resets_at else excluded.resets_at end
     returning hits`,
    { keyHash, minutes, now },
  );
  return hits;
}
