/** Where each of the first steps is taken. */
export const stepScreens = {
  settings: 'ClubSettings',
  members: 'RosterImport',
  book: 'BookImport',
  meetings: 'NewSeries',
  welcome: 'Welcome',
};
