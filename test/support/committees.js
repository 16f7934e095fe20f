export const seatsFor = members =>
  members.map(({ id }) => ({ memberId: id, role: 'member' }));

export const addCommittee = (club, name, members = []) =>
  club.secretary.post('/committees', { name, members: seatsFor(members) });
