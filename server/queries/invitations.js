import { EVENTS, POLLS } from './invitationSubjects.js';
import { tellRecipients } from './messages.js';
import { DUE_EVENT_IDS } from './reminders.js';

// Invitations follow the audience by comparison, so nothing here knows why
// someone entered or left it.

/**
 * Each subject with each of the club's people `m`, and their invitation `i` if any.
 * Without "offset 0" to have it looked up by key, the join may read every club's invitations.
 */
export const pairsOf = ({ table, row, key }) => `
  ${table} ${row} join members m on m.club_id = $club and ${row}.club_id = $club
  left join lateral (
    select * from invitations where ${key} = ${row}.id and member_id = m.id offset 0) i on true`;

export const lacksInvitation = ({ isInviting, inAudience }) => `(
  ${isInviting} and ${inAudience} and case i.state
    when 'sent' then i.email is distinct from m.email
    when 'withheld' then false
    else true end)`;

// A reply counts with no invitation: it may come from the calendar, well ahead of one.
const wasDropped = ({ inAudience, hasReplied }) => `(
  not ${inAudience} and case i.state
    when 'sent' then true
    when 'withdrawn' then false
    else ${hasReplied} end)`;

/** Writes `found` rows of id, member_id, email, title and starts_at as invitations. */
const record = ({ key }, state) => `
  insert into invitations (club_id, ${key}, member_id, state, email, title, starts_at)
  select $club, id, member_id, '${state}', email, title, starts_at from found
  on conflict (${key}, member_id) where ${key} is not null do update set
    state = excluded.state, email = excluded.email,
    title = excluded.title, starts_at = excluded.starts_at`;

/** Makes a query that invites the pairs that meet a condition, and returns how many. */
export const inviteWho = condition => (db, subject, ids, now) => {
  const { row, key, kind, startsAt } = subject;
  return db.run(
    `with found as (
       select ${row}.id, m.id as member_id, m.email, ${row}.title, ${startsAt} as starts_at,
         i.state = 'sent' and m.email is null as only_lost_address
       from ${pairsOf(subject)} where ${row}.id = any($ids) and ${condition(subject)}
     ), recorded as (${record(subject, 'sent')}), recipients as (
       select id as ${key}, member_id from found where only_lost_address is not true
     ) ${tellRecipients(kind, [key])}`,
    { ids, now },
  );
};

/** Invites whoever in these subjects' audiences holds no invitation at their present address. */
export const inviteLacking = inviteWho(lacksInvitation);

/** Tells whoever has left these subjects' audiences, unless they have left the club. */
export function withdrawFromDropped(db, subject, ids, now) {
  const { row, key, number, startsAt } = subject;
  return db.run(
    `with found as (
       select ${row}.id, m.id as member_id, m.email, m.active, ${number} as number,
         coalesce(i.title, ${row}.title) as title, coalesce(i.starts_at, ${startsAt}) as starts_at
       from ${pairsOf(subject)} where ${row}.id = any($ids) and ${wasDropped(subject)}
     ), recorded as (${record(subject, 'withdrawn')}), recipients as (
       select id as ${key}, member_id,
         jsonb_build_array(
           jsonb_build_object('title', title, 'number', number, 'startsAt', starts_at)) as earlier
       from found where active
     ) ${tellRecipients('withdrawal', [key, 'earlier'])}`,
    { ids, now },
  );
}

const selectOutOfStep = subject => `
  select distinct ${subject.row}.id from ${pairsOf(subject)}
  where ${subject.isAwaited} and (${lacksInvitation(subject)} or ${wasDropped(subject)})`;

/**
 * The `eventIds` and `pollIds` that have something to send. If there are none, the
 * club's checks are done until its next day, since an audience can depend on the date.
 * It is one statement, so that it ends only the checks whose changes it saw.
 */
export const checkAudiences = (db, now) =>
  db.one(
    `with event_ids as (
       select id from events where club_id = $club and id = any(${DUE_EVENT_IDS})
       union ${selectOutOfStep(EVENTS)}
     ), poll_ids as (${selectOutOfStep(POLLS)}), settled as (
       select where not exists (table event_ids union all table poll_ids)
     ), done as (
       delete from audience_checks using settled where club_id = $club
     ), next as (
       insert into audience_checks (club_id, due_at)
       select $club, $now::timestamptz::date + 1 from settled
     )
     select array(table event_ids) as "eventIds", array(table poll_ids) as "pollIds"`,
    { now },
  );

/** Holds a subject until the transaction ends. It is null if an edit or another server does. */
export const tryLock = (db, { table, row, isAwaited }, id, now) =>
  db.maybe(
    `select ${isAwaited} as awaited from ${table} ${row}
     where club_id = $club and id = $id for no key update skip locked`,
    { id, now },
  );
