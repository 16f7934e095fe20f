/** False if the key was used before. Waits for a use that is still under way. */
export const claimKey = async (db, key, now) =>
  (await db.run(
    `insert into idempotency_keys (club_id, member_id, key_hash, created_at)
     values ($club, $memberId, $keyHash, $now)
     on conflict do nothing`,
    { ...key, now },
  )) > 0;

export const saveKeyResult = (db, key, result) =>
  db.run(
    `update idempotency_keys set result = $result
     where club_id = $club and member_id = $memberId and key_hash = $keyHash`,
    { ...key, result: JSON.stringify(result) },
  );

export async function findKeyResult(db, key) {
  const { result } = await db.one(
    `select result from idempotency_keys
     where club_id = $club and member_id = $memberId and key_hash = $keyHash`,
    key,
  );
  return result ?? undefined;
}
