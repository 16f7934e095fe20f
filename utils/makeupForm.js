export const blankVisit = (t, today) => ({
  visitedClub: '',
  date: today,
  meetingType: t('events.type.regular_meeting'),
  note: '',
});
