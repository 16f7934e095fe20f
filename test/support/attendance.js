export const onDay = date => ({
  title: `Meeting of ${date}`,
  startsAt: `${date}T12:30`,
  endsAt: `${date}T13:30`,
  deadlineAt: `${date}T00:00`,
});

export const sheetOf = meeting => `/events/${meeting.id}/attendance`;

/** Closes or corrects a sheet. `results` lists members under `present` and so on. */
export const mark = (club, meeting, results = {}) =>
  club.secretary.put(sheetOf(meeting), {
    records: Object.entries(results).flatMap(([result, members]) =>
      members.map(({ id }) => ({ memberId: id, result })),
    ),
  });

/** A closed meeting on a past date. Anyone not in `results` gets the prefill. */
export async function hold(club, date, results, facts) {
  const meeting = await club.addMeeting({ ...onDay(date), ...facts });
  await mark(club, meeting, results);
  return meeting;
}

export const aVisit = (date, more) => ({
  visitedClub: 'Hillside Club',
  date,
  ...more,
});

/** A make-up that the secretariat enters and approves. */
export const makeUp = (club, member, date) =>
  club.secretary.post(
    '/makeups',
    aVisit(date, { memberId: member.id, approve: true }),
  );

/** A make-up's visit entered a second time, as 1.0.0 allowed. */
export async function addDouble({ database }, club, makeup, more) {
  const { visitedClub, date, memberId } = makeup;
  const double = await club.secretary.post('/makeups', {
    ...aVisit(date, { visitedClub: 'Elsewhere', memberId, approve: true }),
    ...more,
  });
  await database.run(
    'update makeups set visited_club = $visitedClub where id = $id',
    { id: double.id, visitedClub },
  );
  return double;
}

export const rateOf = async member => (await member.get('/home')).rate;

/** The test clock's fiscal year. */
export const YEAR_REPORT = '/reports/attendance?from=2026-07-01&to=2027-06-30';

/** A member who missed 30 June and came at 07:30 on 1 July, while UTC is still in June. */
export async function turnTheYear({ clock }, club) {
  const aiko = await club.addMember('Aiko');
  clock.set('2027-07-01T08:45:00+09:00');
  await hold(club, '2027-06-30');
  await hold(
    club,
    '2027-07-01',
    { present: [aiko] },
    { startsAt: '2027-07-01T07:30' },
  );
  return aiko;
}
