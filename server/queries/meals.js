/** An event's meals, given the SQL for its head count. Nothing else adds them up. */
export const mealsOf = (event, headCount) => `(
  select json_build_object('visitors', visitors, 'extra', extra,
    'total', ${headCount} + visitors + extra, 'ordered', ordered, 'orderedAt', ordered_at)
  from (
    select visitors, coalesce(noted.extra, 0) as extra, noted.ordered, noted.ordered_at
    from (select count(*) as visitors from visitors where event_id = ${event}.id) visiting
    left join meals noted on noted.event_id = ${event}.id
  ) parts)`;

const NOTHING_NOTED = { extra: 0, ordered: null };

export const findNotedMeals = async (db, eventId) =>
  (await db.maybe(
    'select extra, ordered from meals where club_id = $club and event_id = $eventId',
    { eventId },
  )) ?? NOTHING_NOTED;

export const upsertMeals = (db, eventId, { extra, ordered }, now) =>
  db.one(
    `insert into meals as old (club_id, event_id, extra, ordered, ordered_at)
     values ($club, $eventId, $extra, $ordered,
       case when $ordered::int is not null then $now::timestamptz end)
     on conflict (event_id) do update set extra = excluded.extra, ordered = excluded.ordered,
       ordered_at = case when old.ordered = excluded.ordered
         then old.ordered_at else excluded.ordered_at end
     where old.club_id = $club
     returning extra, ordered, ordered_at as "orderedAt"`,
    { eventId, extra, ordered, now },
  );
