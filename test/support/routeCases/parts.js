export const bare = () => ({});

/** A request whose path holds these of a full club's ids or keys. */
export const on =
  (...names) =>
  club => ({ params: names.map(name => club[name]) });

export const YEAR = { from: '2026-07-01', to: '2027-06-30' };

export const REPLY = {
  tap: { run: 'a-run', number: 1 },
  answer: 'attend',
  comment: 'A little late',
  guests: 1,
  answers: [],
  was: {},
};

export const VISIT = {
  visitedClub: 'Hillside Club',
  date: '2027-04-02',
  meetingType: 'Lunch',
  note: 'On a trip',
};
