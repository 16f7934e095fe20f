/** Addresses that an installed phone app must open, and those that it must leave alone. */
export const FOR_APP = [
  '/app/',
  '/app/events/1',
  '/app/notices/1',
  '/app/polls/1',
  '/app/makeups',
  '/app/check-in/1/token',
];

export const FOR_BROWSER = [
  '/',
  '/app/signed-in',
  '/auth/login',
  '/r/token',
  '/p/token',
  '/f/token',
  '/feeds/token.ics',
];
