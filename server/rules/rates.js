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

const memberRates = member => ({
  ...member,
  rate: rateOf(member),
  // Not read off the rate, where one absence in 2,000 rounds to 100.
  perfect:
    member.present + member.absent > 0 && member.absent === member.madeUp,
});

/** `groups` are a meeting's counts, apart for its exempt and its honorary members. */
function meetingRates({ groups, ...meeting }, { exemptCountWhenPresent }) {
  const rated = groups.filter(group => !group.honorary);
  const obliged = addCounts(rated.filter(group => !group.exempt));
  const exempt = addCounts(rated.filter(group => group.exempt));
  const attended =
    obliged.present + (exemptCountWhenPresent ? exempt.present : 0);
  const credited = attended + obliged.madeUp;
  const counted = attended + obliged.absent;
  return {
    ...meeting,
    ...addCounts(groups),
    attended,
    credited,
    counted,
    rateOnTheDay: percent(attended, counted),
    rate: percent(credited, counted),
  };
}

export function reportRates({ members, meetings }, club) {
  const rated = meetings.map(meeting => meetingRates(meeting, club));
  const counted = sum(rated, 'counted');
  return {
    clubRate: percent(sum(rated, 'credited'), counted),
    clubRateOnTheDay: percent(sum(rated, 'attended'), counted),
    members: members.map(memberRates),
    meetings: rated,
  };
}
