// Every rate comes from here. Counts are `{present, absent, excused, madeUp}`,
// where `absent` includes `madeUp`.

/** A percentage to one decimal, rounded half up on integers, or null of nothing. */
export const percent = (part, whole) =>
  whole === 0 ? null : Math.floor((part * 2000 + whole) / (whole * 2)) / 10;

const sum = (items, key) => items.reduce((total, item) => total + item[key], 0);

export const addCounts = counts => ({
  present: sum(counts, 'present'),
  absent: sum(counts, 'absent'),
  excused: sum(counts, 'excused'),
  madeUp: sum(counts, 'madeUp'),
});

const rateOf = ({ present, absent, madeUp }) =>
  percent(present + madeUp, present + absent);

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

function meetingsIn(groups) {
  const { present, absent, excused } = addCounts(groups);
  return present + absent + excused;
}

function memberRates({ groups, ...member }, club) {
  const counts = addCounts(groups);
  return {
    ...member,
    ...counts,
    ...clubShare(groups, club),
    timesExempt: meetingsIn(groups.filter(group => group.exempt)),
    timesHonorary: meetingsIn(groups.filter(group => group.honorary)),
    rate: rateOf(counts),
    // Not read off the rate, where one absence in 2,000 rounds to 100.
    perfect:
      counts.present + counts.absent > 0 && counts.absent === counts.madeUp,
  };
}

function meetingRates({ groups, ...meeting }, club) {
  const share = clubShare(groups, club);
  return {
    ...meeting,
    ...addCounts(groups),
    ...share,
    rateOnTheDay: percent(share.attended, share.counted),
    rate: percent(share.credited, share.counted),
  };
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

export function reportRates({ members, meetings }, club) {
  const rated = meetings.map(meeting => meetingRates(meeting, club));
  return {
    ...clubRates(rated),
    members: members.map(member => memberRates(member, club)),
    meetings: rated,
  };
}
