/** Four Thursday lunches, of which the first invites at once. */
export const aSeries = facts => ({
  type: 'regular_meeting',
  title: 'Weekly lunch',
  place: 'Harbour Hotel',
  from: '2027-04-08',
  until: '2027-04-29',
  weekday: 4,
  everyWeeks: 1,
  startTime: '12:30',
  endTime: '13:30',
  deadlineHoursBefore: 24,
  ...facts,
});

export const addSeries = async (club, facts) =>
  (await club.secretary.post('/event-series', aSeries(facts))).events;

export const reread = (club, events) =>
  Promise.all(events.map(({ id }) => club.secretary.get(`/events/${id}`)));

export const kindsSentTo = async member =>
  (await member.get('/messages')).items.map(({ kind }) => kind);
