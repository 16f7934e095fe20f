import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { replyToOf } from '../office.js';

const ON_HOLD = 'exists (select from mail_hold)';
const DUE = `due_at <= $now and not (held and ${ON_HOLD})`;

const firstClubDue = condition =>
  `(select club_id from messages where ${DUE} and ${condition} order by club_id limit 1)`;

/**
 * A lease is `{club, ids, lastIds, paused, wary}`, and no other server gets its
 * messages before `$until`. While `paused`, their mail must wait. After trouble it is
 * `wary`: they go one at a time, and a success is recorded.
 */
const lease = (ids, paused) => `leased as (
    update messages set due_at = $until where id = any(array(${ids})) and due_at <= $now
    returning id, club_id, held, turned_away)
  select ${jsonRow(`select ${clubFields('c')}, ${replyToOf('c')} as "replyTo"`)} as club,
    array_agg(leased.id) as ids, ${paused} as paused,
    array(select id from leased where turned_away) as "lastIds",
    bool_or(leased.held) or exists (select from mail_refusals) as wary
  from leased join clubs c on c.id = leased.club_id
  group by c.id`;

/**
 * Up to `most` due messages of one club, or null. Clubs take turns: it is the next
 * after `lastClubId`, or else the first.
 */
export const leaseMessages = (database, { lastClubId, most, until }, now) =>
  database.maybe(
    `with ${lease(
      `select id from messages
       where ${DUE}
         and club_id = coalesce(${firstClubDue('club_id > $lastClubId')}, ${firstClubDue('true')})
       order by due_at limit $most for no key update skip locked`,
      ON_HOLD,
    )}`,
    { lastClubId, most, until, now },
  );

/**
 * One held message, if it is time for a probe and none is under way. Mailings take
 * turns at it, in case one is disliked, and a new one need only wait for `restedAt`
 * to pass the last try. A hold with nothing left to send ends here.
 */
export const leaseProbe = (database, { restedAt, until }, now) =>
  database.maybe(
    `with needless as (
       delete from mail_hold
       where not exists (select from messages where held and due_at is not null)
     ), ${lease(
       `select id from mail_hold, messages
        where held and due_at <= $now
          and (probe_at <= $now or created_at > tried_at and tried_at <= $restedAt)
          and not exists (select from messages where held and due_at > $now)
        order by created_at > tried_at desc, max(due_at) over (partition by club_id, created_at),
          due_at, id
        limit 1`,
       'false',
     )}`,
    { restedAt, until, now },
  );
