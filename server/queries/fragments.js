export const PAGE_SIZE = 50;

/** A select's first row as one JSON value, to nest it in another statement. */
export const jsonRow = select =>
  `(select to_json(found) from (${select}) found)`;

/** A select's rows as one JSON array, in their order. */
export const jsonRows = select =>
  `(select coalesce(array_to_json(array_agg(found)), '[]') from (${select}) found)`;

/** Whether something for a committee, or with null for all, is for a member. */
export const isFor = (committeeId, memberId) => `(
  ${committeeId} is null or exists (
    select from committee_memberships seat
    where seat.club_id = $club and seat.committee_id = ${committeeId}
      and seat.member_id = ${memberId}))`;

/** Whether `$viewerId` may see it: it is for them, or they are `$secretariat`. */
export const isVisible = committeeId =>
  `($secretariat or ${isFor(committeeId, '$viewerId')})`;

/** Whether `events e` starts on one of the club's days `$from` to `$to`. */
export const IN_PERIOD =
  'e.starts_at >= $from::date and e.starts_at < $to::date + 1';

/** The parameters that say who is asking. */
export const viewer = member => ({
  viewerId: member.id,
  secretariat: member.role === 'secretariat',
});

/** A list that comes whole. */
export const whole = items => ({ items, next: null });

/** One page of a list that grows, from a select of up to `PAGE_SIZE + 1` rows. */
export function paged(rows) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}
