import { jsonRows } from './fragments.js';
import { inviteWho, pairsOf } from './invitations.js';
import { EVENTS, POLLS } from './invitationSubjects.js';

// Invitations that are recorded and not sent, so that loading people mails nobody.

const awaitsWord = ({ isInviting, inAudience, hasReplied }) => `(
  i.club_id = $club and i.state = 'withheld'
  and ${isInviting} and ${inAudience} and not ${hasReplied})`;

const fromWaiting = ({ table, row, key, ...subject }) => `
  from invitations i join ${table} ${row} on ${row}.club_id = $club and ${row}.id = i.${key}
  join members m on m.id = i.member_id where ${awaitsWord(subject)}`;

const WAITING = `
  select e.id as "eventId", null::uuid as "pollId", e.title, e.number, e.starts_at as "startsAt",
    m.id as member_id, m.name, m.sort_key
  ${fromWaiting(EVENTS)}
  union all
  select null, p.id, p.title, null, null, m.id, m.name, m.sort_key
  ${fromWaiting(POLLS)}`;

/** The open events and polls with invitations that wait for the secretariat, and for whom. */
export const WITHHELD_INVITATIONS = jsonRows(`
  select "eventId", "pollId", title, number, "startsAt",
    json_agg(json_build_object('memberId', member_id, 'name', name) order by sort_key) as members
  from (${WAITING}) waiting
  group by "eventId", "pollId", title, number, "startsAt" order by "startsAt", title`);

export const inviteWithheld = inviteWho(awaitsWord);

function recordChosen(subject, condition) {
  const { row, key, startsAt, inAudience } = subject;
  return `
    insert into invitations (club_id, ${key}, member_id, state, email, title, starts_at)
    select $club, ${row}.id, m.id, $state, m.email, ${row}.title, ${startsAt}
    from ${pairsOf(subject)}
    where ${condition} and i.state is null and ${inAudience} and m.id in (table chosen)
    for key share of ${row} on conflict do nothing`;
}

// Closed ones too, or a later deadline would set off the mailing after all.
const recordUnsent = selectMembers => `
  with chosen as (${selectMembers}), to_events as (
    ${recordChosen(EVENTS, 'e.invited_at is not null and e.ends_at > $now')}
  ) ${recordChosen(POLLS, 'p.fixed_candidate_id is null')}`;

/**
 * Keeps back, from these members and any who already wait for one, the invitations
 * that the rest of the audience has had.
 */
export const withholdInvitations = (db, memberIds, now) =>
  db.run(
    recordUnsent(
      `select unnest($memberIds::uuid[]) union select member_id from (${WAITING}) waiting`,
    ),
    { memberIds, state: 'withheld', now },
  );

/** For invented data, whose invitations are said to have gone. */
export const countAllAsInvited = (db, now) =>
  db.run(recordUnsent('select id from members where club_id = $club'), {
    state: 'sent',
    now,
  });
