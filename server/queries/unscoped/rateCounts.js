/** Counts one more hit unless its window is full, and returns it: `{key, resetsAt}`. */
export const countHit = (database, allowance) =>
  database.maybe(
    `insert into rate_counts as old (key_hash, hits, resets_at)
     values ($keyHash, 1, $now::timestamptz + make_interval(mins => $minutes))
     on conflict (key_hash) do update set
       hits = case when old.resets_at > $now then old.hits + 1 else 1 end,
       resets_at = case when old.resets_at > $now and old.hits > 0
         then old.resets_at else excluded.resets_at end
     where old.hits < $most or old.resets_at <= $now
     returning encode(key_hash, 'hex') as key, resets_at as "resetsAt"`,
    allowance,
  );

/** Takes a hit back, unless its window has given way to another. */
export const uncountHit = (database, hit) =>
  database.run(
    `update rate_counts set hits = hits - 1
     where key_hash = decode($key, 'hex') and resets_at = $resetsAt`,
    hit,
  );

/** Opens a window that counts nothing, or makes it last this long from now. */
export const keepWindowOpen = (database, window) =>
  database.run(
    `insert into rate_counts (key_hash, hits, resets_at)
     values ($keyHash, 0, $now::timestamptz + make_interval(mins => $minutes))
     on conflict (key_hash) do update set resets_at = excluded.resets_at`,
    window,
  );

export const isWindowOpen = async (database, keyHash, now) =>
  (await database.run(
    'select from rate_counts where key_hash = $keyHash and resets_at > $now',
    { keyHash, now },
  )) > 0;
