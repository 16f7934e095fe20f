import { isDeepStrictEqual } from 'node:util';

const EXCERPT_LENGTH = 260;
const CONTEXT = 30;

const fromStart = (text, n) => text.charCodeAt(n);
const fromEnd = (text, n) => text.charCodeAt(text.length - 1 - n);

function sharedLength(text, other, codeAt) {
  let n = 0;
  while (other && codeAt(text, n) === codeAt(other, n)) n += 1;
  return n;
}

/** Of a long text, only the part that differs from the `other` is kept. */
function excerpt(text, other) {
  if (typeof text !== 'string') return text;
  if (Math.max(text.length, other?.length ?? 0) <= EXCERPT_LENGTH) return text;
  const from = sharedLength(text, other, fromStart);
  const to = Math.max(from, text.length - sharedLength(text, other, fromEnd));
  const start = Math.max(0, from - CONTEXT);
  const end = Math.min(to + CONTEXT, start + EXCERPT_LENGTH);
  // PostgreSQL refuses half of a character.
  const part = text.slice(start, end).replace(/\p{Surrogate}/gu, '');
  return `${start > 0 ? '…' : ''}${part}${end < text.length ? '…' : ''}`;
}

/** An entry as it is stored, or no entry if its `before` and `after` agree. */
function condensed({ before, after, ...entry }) {
  const fields = Object.keys(after ?? before ?? {}).filter(
    field =>
      !isDeepStrictEqual(before?.[field] ?? null, after?.[field] ?? null),
  );
  if (before && after && fields.length === 0) return [];

  const kept = (side, other) =>
    side &&
    Object.fromEntries(
      fields.map(field => [
        field,
        excerpt(side[field] ?? null, other?.[field]),
      ]),
    );
  return { ...entry, before: kept(before, after), after: kept(after, before) };
}

/**
 * Records what the handle's actor did. An entry is `{action, memberId?, eventId?,
 * about?, before?, after?}`. Given both, it keeps those of `after`'s fields that
 * changed, and is left out if none did. Its event's name and start are noted too.
 * An act's first entry takes the act's id, and the others are its parts.
 */
export const writeHistory = (db, entries) =>
  db.run(
    `insert into history
       (id, part_of, club_id, at, actor_id, action, member_id, event_id, about, before, after)
     select case when heads then $actId::uuid else gen_random_uuid() end,
       case when not heads then $actId::uuid end,
       $club, $now, $actorId, action, "memberId", "eventId",
       coalesce(about, '{}') || coalesce((
         select jsonb_build_object('event', jsonb_strip_nulls(
           jsonb_build_object('title', e.title, 'number', e.number, 'startsAt', e.starts_at)))
         from events e where e.club_id = $club and e.id = "eventId"), '{}'),
       before, after
     from json_to_recordset($entries) as given (n int, action text, "memberId" uuid,
       "eventId" uuid, about jsonb, before jsonb, after jsonb),
       lateral (select n = 0 and not exists (select from history where id = $actId) as heads) act
     order by n`,
    {
      ...db.actor,
      actorId: db.actor.member?.id,
      entries: JSON.stringify(
        entries.flatMap(condensed).map((entry, n) => ({ ...entry, n })),
      ),
    },
  );
