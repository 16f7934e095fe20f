import { onDay } from './attendance.js';

export const NEW_YEAR = '2027-07-01T00:01:00+09:00';

export const seat = ({ id }, role = 'member') => ({ memberId: id, role });

/** In 2026, Aiko is President and chairs Youth, where Ben sits too. Chie has no seat. */
export async function addYouth(club) {
  const aiko = await club.addMember('Aiko', { position: 'President' });
  const ben = await club.addMember('Ben');
  const chie = await club.addMember('Chie');
  const { id } = await club.secretary.post('/committees', {
    name: 'Youth',
    members: [seat(aiko, 'chair'), seat(ben)],
  });
  return {
    aiko,
    ben,
    chie,
    id,
    path: `/committees/${id}`,
    meetOn: date =>
      club.addMeeting({ ...onDay(date), type: 'committee', committeeId: id }),
    /** In 2027 Ben is President, and Chie chairs Youth in place of Aiko. */
    prepare: () =>
      club.secretary.patch('/seats', {
        year: 2027,
        officers: { members: [seat(ben, 'President')] },
        committees: [{ id, members: [seat(chie, 'chair'), seat(ben)] }],
      }),
  };
}

export const IN_2026 = {
  Officers: 'Aiko President',
  Youth: 'Aiko chair, Ben member',
};
export const IN_2027 = {
  Officers: 'Ben President',
  Youth: 'Chie chair, Ben member',
};

/** The officers and each committee by name, as someone reads them in a year, or in this one. */
export async function seatsIn(reader, year) {
  const query = year ? `?year=${year}` : '';
  const lineups = [
    { name: 'Officers', ...(await reader.get(`/officers${query}`)) },
    ...(await reader.get(`/committees${query}`)).items,
  ];
  return Object.fromEntries(
    lineups.map(({ name, members }) => [
      name,
      members.map(one => `${one.name} ${one.role}`).join(', '),
    ]),
  );
}

/** Everyone in an event's tally. */
export async function countedAt({ secretary }, { id }) {
  const { attending, absent, noReply } = (await secretary.get(`/events/${id}`))
    .tally;
  return [...attending, ...absent, ...noReply]
    .map(({ name }) => name)
    .sort()
    .join(', ');
}
