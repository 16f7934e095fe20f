import { isDeepStrictEqual } from 'node:util';

const pick = (values, fields) =>
  Object.fromEntries(fields.map(field => [field, values[field] ?? null]));

function narrowed(entry) {
  const { before, after } = entry;
  if (!before || !after) return entry;
  const changed = Object.keys(after).filter(
    field => !isDeepStrictEqual(before[field] ?? null, after[field] ?? null),
  );
  return changed.length > 0
    ? { ...entry, before: pick(before, changed), after: pick(after, changed) }
    : [];
}

/**
 * Records what the handle's actor did. An entry is `{action, memberId?, eventId?,
 * about?, before?, after?}`. Given both, it keeps those of `after`'s fields that
 * changed, and is left out if none did.
 */
export const writeHistory = (db, entries) =>
  db.run(
    `insert into history (club_id, at, actor_id, action, member_id, event_id, about, before, after)
     select $club, $now, $actorId, action, "memberId", "eventId", about, before, after
     from json_to_recordset($entries) as given (action text, "memberId" uuid,
       "eventId" uuid, about jsonb, before jsonb, after jsonb)`,
    {
      now: db.actor.now,
      actorId: db.actor.member?.id,
      entries: JSON.stringify(entries.flatMap(narrowed)),
    },
  );
