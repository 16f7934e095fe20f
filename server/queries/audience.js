import { may } from '../rights.js';
import { existsByKey, jsonRow } from './fragments.js';
import { isOnLeave } from './leaves.js';

// The one answer to "who, on this date?". An `event`, `poll` or `member` is the alias
// of a row in the caller's statement, and an id or a date is any SQL for one.

export const TODAY = '$now::timestamptz::date';

export const dayOfEvent = event => `${event}.starts_at::date`;
const dayOfPoll = poll => `${poll}.closes_at::date`;

// PostgreSQL would guess that one period in nine has such dates, and look a whole club
// up one by one. Of "is not null" it guesses what is so: that nearly all pass.
const periodsBetween = (member, from, to) => `
  from memberships period
  where period.club_id = $club and period.member_id = ${member}.id
    and nullif(period.from_date <= ${to}
      and coalesce(period.to_date, 'infinity') >= greatest(${from}, period.from_date), false) is not null`;

/** Whether someone was with the club on any of these days, if only as staff. */
export const belongsBetween = (member, from, to) =>
  `exists (select ${periodsBetween(member, from, to)})`;

/** Whether someone was a member, honorary or not, on any of these days. */
export const isMemberBetween = (member, from, to) =>
  `exists (select ${periodsBetween(member, from, to)} and period.kind <> 'staff')`;

/** Someone's last kind within these days, or null if they were not with the club. */
export const kindBetween = (member, from, to) => `(
  select period.kind ${periodsBetween(member, from, to)}
  order by period.from_date desc limit 1)`;

export const latestKind = member => `(
  select period.kind from memberships period where period.member_id = ${member}.id
  order by period.from_date desc limit 1)`;

export const lineupOn = (committeeId, date) => `(
  select latest.id from lineups latest
  where latest.committee_id = ${committeeId} and latest.starts_on <= ${date}
  order by latest.starts_on desc limit 1)`;

/** The ids of the officers' lineup and of every committee's, as an array. */
export const lineupsOn = date => `array(
  select distinct on (committee_id) id from lineups
  where club_id = $club and starts_on <= ${date}
  order by committee_id, starts_on desc)`;

const isSeated = (committeeId, memberId, date) => `exists (
  select from seats seat
  where seat.lineup_id = ${lineupOn(committeeId, date)} and seat.member_id = ${memberId})`;

/** The ids of the committees that someone is chair or vice-chair of, as an array. */
export const chairedOn = (member, date) => `array(
  select led.committee_id from seats seat join lineups led on led.id = seat.lineup_id
  join committees run on run.id = led.committee_id and not run.retired @> ${date}
  where seat.member_id = ${member}.id and seat.role in ('chair', 'vice')
    and led.id = ${lineupOn('led.committee_id', date)}
  order by 1)`;

/** Whether something on this date is for someone: a committee's, or with null the club's. */
const inAudienceOf = (committeeId, member, date) => `(
  ${member}.club_id = $club and ${isMemberBetween(member, date, date)}
  and (${committeeId} is null or ${isSeated(committeeId, `${member}.id`, date)}))`;

export const inEventAudience = (event, member) =>
  inAudienceOf(`${event}.committee_id`, member, dayOfEvent(event));

export const inPollAudience = (poll, member) =>
  inAudienceOf(`${poll}.committee_id`, member, dayOfPoll(poll));

/** Whether an event would be for someone if it were held today, or once they have joined. */
export const joinsAudienceLater = (event, member) => `(
  ${member}.active and ${isMemberBetween(member, TODAY, `'infinity'`)}
  and (${event}.committee_id is null
    or ${isSeated(`${event}.committee_id`, `${member}.id`, TODAY)}))`;

// Someone deactivated still counts on their days, but gets no message or link.

export const hearsOfEvent = (event, member) =>
  `(${member}.active and ${inEventAudience(event, member)})`;

export const hearsOfPoll = (poll, member) =>
  `(${member}.active and ${inPollAudience(poll, member)})`;

/** Whether someone hears what is for the whole club, as staff do too. */
export const hearsFromClub = member =>
  `(${member}.club_id = $club and ${member}.active)`;

/**
 * Whether someone may be coming to an event or, once it is held, was there. Where the silent
 * are expected it spares none of them, or a notice's readers would tell a chair who is on leave.
 */
export const attends = (event, member) => `case when ${event}.status = 'held'
  then (select result = 'present' from attendance_records
        where event_id = ${event}.id and member_id = ${member}.id)
  else coalesce(
      (select answer = 'attend' from responses
       where event_id = ${event}.id and member_id = ${member}.id),
      ${event}.expect_silent)
    and ${inEventAudience(event, member)} end is true`;

/** A notice follows its committee or its event's attenders, as they are today. */
export const hearsOfNotice = (notice, member) => `(
  ${hearsFromClub(member)} and case ${notice}.audience
    when 'club' then true
    when 'committee' then ${isSeated(`${notice}.committee_id`, `${member}.id`, TODAY)}
    else coalesce(
      (select ${attends('attended', member)} from events attended
       where attended.id = ${notice}.event_id),
      (select true from announcement_attenders
       where announcement_id = ${notice}.id and member_id = ${member}.id),
      false) end)`;

/** The committee that a notice or a document belongs to, by itself or by its event. */
export const committeeOf = thing =>
  `coalesce(${thing}.committee_id, (select committee_id from events where id = ${thing}.event_id))`;

/** The fields that name a notice's or a document's committee or event. */
export const audienceNames = thing => `
  (select name from committees where id = ${thing}.committee_id) as "committeeName",
  ${jsonRow(`select title, number, starts_at as "startsAt" from events where id = ${thing}.event_id`)} as event`;

export const hasReplied = (event, member) =>
  existsByKey(`
    select from responses given
    where given.event_id = ${event}.id and given.member_id = ${member}.id`);

/** Why the member is spared this event's reminders, or null if they are not. */
export const whySpared = (event, member) => `case
  when ${member}.exempt_from_attendance then 'exempt'
  when ${isOnLeave(`${member}.id`, dayOfEvent(event))} then 'onLeave'
  when ${member}.mute_reminders then 'muted' end`;

export const needsReminding = (event, member) => `(
  ${hearsOfEvent(event, member)} and ${whySpared(event, member)} is null
  and not ${hasReplied(event, member)})`;

/** The parameters that the fragments about the viewer need, besides `$now`. */
export const viewer = member => ({
  viewerId: member.id,
  seesAllCommittees: may(member, 'committees.seeAll'),
});

/** Whether a test such as `inEventAudience` holds for the viewer, whose row need not be read. */
export const viewerIs = (inAudience, thing) => `(
  select ${inAudience(thing, 'viewer')}
  from (select $viewerId::uuid as id, $club::uuid as club_id, true as active) viewer)`;

/** A committee's things are seen by those on it today, and by those they are to be for. */
export const sees = (committeeId, memberId, date) => `(
  ${committeeId} is null or ${isSeated(committeeId, memberId, TODAY)}
  or ${date} > ${TODAY} and ${isSeated(committeeId, memberId, date)})`;

export const viewerSees = (committeeId, date = TODAY) =>
  `($seesAllCommittees or ${sees(committeeId, '$viewerId', date)})`;

export const viewerSeesEvent = event =>
  viewerSees(`${event}.committee_id`, dayOfEvent(event));

export const viewerSeesPoll = poll =>
  viewerSees(`${poll}.committee_id`, dayOfPoll(poll));

export const viewerHearsOfNotice = notice =>
  `(${notice}.audience = 'club' or ${viewerIs(hearsOfNotice, notice)})`;

export const viewerSeesNotice = (notice, hears = viewerHearsOfNotice(notice)) =>
  `($seesAllCommittees or ${notice}.sent_by = $viewerId or ${hears})`;
