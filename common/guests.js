/** A reply that was sent again finds the guests gone, and so says nothing of them. */
export const withClearedGuests = (saved, shown) =>
  saved.answer === 'absent' && shown?.guests
    ? { guestsCleared: shown.guests, ...saved }
    : saved;
