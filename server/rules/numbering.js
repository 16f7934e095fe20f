// A numbered meeting has an `ordinal`, its place in the count. A cancelled one shares
// that with the meeting after it, so restoring it undoes what cancelling it did.
// Each function takes the meetings of one count in order of time, and returns those
// that it has counted afresh.

export const takesPlace = ({ status }) =>
  status === 'scheduled' || status === 'held';

const isNumbered = ({ ordinal }) => ordinal !== null;

const isManaged = ({ managed }) => managed;

// A closed meeting's number is in the minutes, and changes only when someone says so.
const isOpen = meeting => isManaged(meeting) && meeting.status !== 'held';

const byStart = (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt);

/** The meetings that count on from a number. A gap, or a new year's No. 1, ends them. */
function runFrom(number, meetings, mayChange) {
  const run = [];
  let next = number;
  for (const meeting of meetings.filter(isNumbered)) {
    const fits = meeting.ordinal === next && mayChange(meeting);
    if (fits) run.push(meeting);
    if (takesPlace(meeting)) {
      if (!fits) break;
      next += 1;
    }
  }
  return run;
}

function countFrom(number, meetings) {
  let next = number;
  return meetings.map(meeting => {
    const ordinal = next;
    if (takesPlace(meeting)) next += 1;
    return { ...meeting, ordinal };
  });
}

/** New meetings count from `number`, and those that did so make room. */
export const withAdded = (meetings, added, number) =>
  countFrom(
    number,
    [...added, ...runFrom(number, meetings, isOpen)].sort(byStart),
  );

/** The count closes up or makes room, as these meetings take a new `status`. */
export function withStatus(meetings, ids, status) {
  const isChosen = ({ id }) => ids.includes(id);
  const at = meetings.findIndex(one => isChosen(one) && isNumbered(one));
  if (at < 0) return [];
  const { ordinal } = meetings[at];
  return countFrom(
    ordinal,
    runFrom(ordinal, meetings.slice(at), isOpen).map(meeting =>
      isChosen(meeting) ? { ...meeting, status } : meeting,
    ),
  );
}

/** All the meetings in their new order. One that passes others swaps numbers with them. */
export function withMoves(meetings, moved) {
  const swaps = one => isNumbered(one) && takesPlace(one) && isOpen(one);
  const ordinals = meetings.filter(swaps).map(({ ordinal }) => ordinal);
  const starts = new Map(moved.map(({ id, startsAt }) => [id, startsAt]));
  return meetings
    .map(one => ({ ...one, startsAt: starts.get(one.id) ?? one.startsAt }))
    .sort(byStart)
    .map(one => (swaps(one) ? { ...one, ordinal: ordinals.shift() } : one));
}

/** Those that counted on from a meeting, or like it had no number, or have its new one. */
function followersOf(meeting, number, later) {
  const inTheWay = runFrom(number, later, isManaged);
  if (isNumbered(meeting)) {
    const run = runFrom(meeting.ordinal + 1, later, isManaged);
    return run.some(takesPlace) || inTheWay.length === 0 ? run : inTheWay;
  }
  const end = later.findIndex(isNumbered);
  const unnumbered = end < 0 ? later : later.slice(0, end);
  return [...unnumbered.filter(isManaged), ...inTheWay];
}

/**
 * Gives the first of `ids` a number, or takes theirs from all of them. With
 * `renumber`, the meetings that follow count on from there.
 */
export function withNumber(meetings, ids, { number, renumber }) {
  const at = meetings.findIndex(({ id }) => id === ids[0]);
  const own = meetings[at];
  if (own.ordinal === number) return [];
  const followers = renumber
    ? followersOf(own, number, meetings.slice(at + 1))
    : [];
  if (number) return countFrom(number, [own, ...followers]);

  const isChosen = ({ id }) => ids.includes(id);
  return [
    ...meetings.filter(isChosen).map(one => ({ ...one, ordinal: null })),
    ...countFrom(
      own.ordinal,
      followers.filter(one => !isChosen(one)),
    ),
  ];
}
