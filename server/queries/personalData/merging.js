import { dropWorse, move } from './steps.js';

// How two people's rows become one person's, where it takes more than moving them.

/** A value's place among `values`, which go from worst to best. */
const placeAmong = (values, value) =>
  `coalesce(array_position('{${values}}', ${value}), 0)`;

const KEPT_ADDRESS = '(select email from members where id = $memberId)';

/** A contact that either of them hid stays hidden. */
export const hiddenByEither = [
  () => `
    update members kept
    set hide_phone = kept.hide_phone or other.hide_phone,
      hide_email = kept.hide_email or other.hide_email
    from members other
    where kept.club_id = $club and kept.id = $memberId and other.id = $duplicateId`,
];

export const rankOfRecord = row =>
  placeAmong(['absent', 'excused', 'present'], `${row}.result`);

export const betterRecord = [
  dropWorse({ same: row => `${row}.event_id`, rank: rankOfRecord }),
  move(),
];

/** A book's mark stands for whichever make-up either of them has at that meeting. */
export const oneForEachMark = [
  () => `
    with doubled as (
      select mark.id, other.id as other_id from makeups mark join makeups other
        on coalesce(other.book_event_id, other.credited_event_id) = mark.book_event_id
      where mark.club_id = $club and mark.member_id in ($memberId, $duplicateId)
        and other.member_id in ($memberId, $duplicateId)
        and (other.book_event_id is null, other.status = 'approved', other.member_id = $memberId)
          > (false, mark.status = 'approved', mark.member_id = $memberId)
    ), dropped as (delete from makeups where id in (select id from doubled))
    update makeups set tied_event_id = credited_event_id
    where id in (select other_id from doubled) and book_event_id is null`,
];

export const laterReply = [
  dropWorse({
    same: row => `${row}.event_id`,
    rank: row => `${row}.answered_at`,
  }),
  move(),
];

/** Under either name, they came. */
export const anyArrival = [
  dropWorse({
    same: row => `${row}.event_id`,
    rank: row => `(${row}.arrived, ${row}.tapped_at)`,
  }),
  move(),
];

export const oneForEach = key => [
  dropWorse({ same: row => `${row}.${key}` }),
  move(),
];

/** A leave that lies within one of the other person's adds nothing. */
export const allLeave = [
  () => `
    delete from leaves short using leaves long
    where short.club_id = $club and short.member_id = $memberId and long.member_id = $duplicateId
      and long.from_date <= short.from_date and short.to_date <= long.to_date`,
  move({
    where: `not exists (
      select from leaves
      where member_id = $memberId and from_date <= r.from_date and r.to_date <= to_date)`,
  }),
];

/** A person has one place in a lineup: their higher seat, or both offices as one title. */
export const allSeats = [
  () => `
    update seats kept set role = kept.role || ' / ' || other.role
    from seats other join lineups l on l.id = other.lineup_id and l.committee_id is null
    where kept.club_id = $club and kept.member_id = $memberId and kept.lineup_id = l.id
      and other.member_id = $duplicateId
      and lower(other.role) <> all(string_to_array(lower(kept.role), ' / '))`,
  dropWorse({
    same: row => `${row}.lineup_id`,
    rank: row => placeAmong(['member', 'vice', 'chair'], `${row}.role`),
  }),
  move(),
];

/**
 * An invitation that reached the duplicate counts as sent to the kept address, unless
 * they still need its link, which ends. It then counts as sent to none.
 */
export const oneInvitation = [
  () => `
    update invitations i set email = case
      when exists (
          select from responses
          where event_id = i.event_id and member_id in ($memberId, $duplicateId)
          union all
          select from poll_answers
          where poll_id = i.poll_id and member_id in ($memberId, $duplicateId))
        and not exists (select from mail_failures where member_id = i.member_id and email = i.email)
        and not exists (
          select from messages g
          where g.member_id = i.member_id and g.due_at is not null
            and g.kind in ('invitation', 'poll')
            and coalesce(g.event_id, g.poll_id) = coalesce(i.event_id, i.poll_id))
      then ${KEPT_ADDRESS} end
    where i.club_id = $club and i.member_id = $duplicateId and i.email is not null`,
  dropWorse({
    same: row => `coalesce(${row}.event_id, ${row}.poll_id)`,
    rank: row => `
      ${placeAmong(['withdrawn', 'withheld', 'sent'], `${row}.state`)},
      ${row}.email is not distinct from ${KEPT_ADDRESS}`,
  }),
  move(),
];

/** What waits in the outbox for the duplicate alone. Invitations see to themselves. */
export const unsentNews = [
  move({
    where: `r.due_at is not null and r.kind not in ('invitation', 'poll', 'reminder')
      and not exists (
        select from messages
        where member_id = $memberId and kind = r.kind and created_at = r.created_at)`,
  }),
];

/** For an id within JSON. */
export const renumbered = [
  (table, column) => `
    update ${table}
    set ${column} = replace(${column}::text, $duplicateId, $memberId)::jsonb
    where club_id = $club and strpos(${column}::text, $duplicateId) > 0`,
];
