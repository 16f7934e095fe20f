export const blankVisit = (t, today) => ({
  visitedClub: '',
  date: today,
  meetingType: t('events.type.regular_meeting'),
  note: '',
});

/** A member's paper card, as the secretariat starts to enter it. */
export const blankCard = (t, date) => ({
  ...blankVisit(t, date),
  memberId: null,
  approve: true,
});

const CLUBS_OFFERED = 6;
const OWN_CLUBS_OFFERED = 3;

/** The names of the clubs that this member visited last, and then of those that anyone did. */
export function likelyClubs(clubs, memberId) {
  const own = clubs.filter(({ visitorIds }) => visitorIds.includes(memberId));
  return [...new Set([...own.slice(0, OWN_CLUBS_OFFERED), ...clubs])]
    .slice(0, CLUBS_OFFERED)
    .map(({ name }) => name);
}
