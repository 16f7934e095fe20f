import { PUBLISHED_PLACES } from '../../common/reports/description.js';
import { groupBy } from './groups.js';

// Every rate comes from here. Counts are `{present, absent, excused, madeUp}`,
// where `absent` includes `madeUp`.

/** A percentage, rounded half up on integers, or null of nothing. */
export function percent(part, whole, places = 1) {
  if (!whole) return null;
  const [above, below, scale] = [part, whole, 10 ** places].map(BigInt);
  return Number((above * scale * 200n + below) / (below * 2n)) / 10 ** places;
}

const sum = (items, key) => items.reduce((total, item) => total + item[key], 0);

export const addCounts = counts => ({
  present: sum(counts, 'present'),
  absent: sum(counts, 'absent'),
  excused: sum(counts, 'excused'),
  madeUp: sum(counts, 'madeUp'),
});

const rateOf = ({ present, absent, madeUp }) =>
  percent(present + madeUp, present + absent);

// Not read off the rate, where one absence in 2,000 rounds to 100.
export const isPerfect = ({ present, absent, madeUp }) =>
  present + absent > 0 && absent === madeUp;

/** One member's rate, in all and by month. Exemption makes no difference to it. */
export const ownRates = months => ({
  rate: rateOf(addCounts(months)),
  months: months.map(month => ({ ...month, rate: rateOf(month) })),
});

/** What goes into the club's rate, of counts in `groups` by `exempt` and `honorary`. */
function clubShare(groups, { exemptCountWhenPresent }) {
  const rated = groups.filter(group => !group.honorary);
  const obliged = addCounts(rated.filter(group => !group.exempt));
  const exempt = addCounts(rated.filter(group => group.exempt));
  const attended =
    obliged.present + (exemptCountWhenPresent ? exempt.present : 0);
  return {
    attended,
    credited: attended + obliged.madeUp,
    counted: attended + obliged.absent,
  };
}

function recordsIn(groups) {
  const { present, absent, excused } = addCounts(groups);
  return present + absent + excused;
}

function memberRates({ groups, ...member }, club) {
  const counts = addCounts(groups);
  return {
    ...member,
    ...counts,
    ...clubShare(groups, club),
    timesExempt: recordsIn(groups.filter(group => group.exempt)),
    timesHonorary: recordsIn(groups.filter(group => group.honorary)),
    rate: rateOf(counts),
    perfect: isPerfect(counts),
  };
}

function meetingRates({ groups, ...meeting }, club, places) {
  const share = clubShare(groups, club);
  return {
    ...meeting,
    ...addCounts(groups),
    ...share,
    rateOnTheDay: percent(share.attended, share.counted, places),
    rate: percent(share.credited, share.counted, places),
  };
}

export const bulletinRates = (meeting, club) => ({
  ...meetingRates(meeting, club, PUBLISHED_PLACES),
  members: recordsIn(meeting.groups.filter(group => !group.honorary)),
});

/** The mean of meetings' rates after make-ups. They are added as fractions, so none is rounded. */
export function averageRate(meetings) {
  const rated = meetings.filter(({ counted }) => counted > 0);
  const whole = rated.reduce((all, { counted }) => all * BigInt(counted), 1n);
  const part = rated.reduce(
    (all, { credited, counted }) =>
      all + (whole * BigInt(credited)) / BigInt(counted),
    0n,
  );
  return percent(part, whole * BigInt(rated.length), PUBLISHED_PLACES);
}

/** The club's figures over these rows of a report, whether members or meetings. */
export function clubRates(rows) {
  const [attended, credited, counted] = ['attended', 'credited', 'counted'].map(
    key => sum(rows, key),
  );
  return {
    attended,
    credited,
    counted,
    clubRate: percent(credited, counted),
    clubRateOnTheDay: percent(attended, counted),
  };
}

const overMeetings = meetings => ({
  ...clubRates(meetings),
  meetingsHeld: meetings.length,
});

export function reportRates({ members, meetings }, club) {
  const rated = meetings.map(meeting => meetingRates(meeting, club));
  const months = groupBy(rated, ({ startsAt }) => startsAt.slice(0, 7));
  return {
    ...overMeetings(rated),
    months: [...months].map(([month, held]) => ({
      month,
      ...overMeetings(held),
    })),
    members: members.map(member => memberRates(member, club)),
    meetings: rated,
  };
}
