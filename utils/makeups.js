/** Where a make-up was made: another club, or an event of the member's own. */
export const placeOfMakeup = (format, { visitedClub, sourceEvent }) =>
  sourceEvent ? format.eventName(sourceEvent) : visitedClub;
