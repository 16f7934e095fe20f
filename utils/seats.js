// A lineup's `seats` are `{memberId, role}`, with one seat at most for each person.

export const holdersOf = (seats, role) =>
  seats.filter(seat => seat.role === role).map(({ memberId }) => memberId);

/** Gives a role, perhaps under a new name, to these people and nobody else. */
export const withHolders = (seats, oldRole, { role, memberIds }) => [
  ...seats.filter(
    seat => seat.role !== oldRole && !memberIds.includes(seat.memberId),
  ),
  ...memberIds.map(memberId => ({ memberId, role })),
];

/** The role here, if any, of each person who has another in `others`. */
export function seatsApart(seats, others) {
  const [here, there] = [seats, others].map(
    list => new Map(list.map(({ memberId, role }) => [memberId, role])),
  );
  return [...new Set([...here.keys(), ...there.keys()])]
    .filter(memberId => here.get(memberId) !== there.get(memberId))
    .map(memberId => ({ memberId, role: here.get(memberId) }));
}

export const seatsOf = (committees, id) =>
  committees.find(committee => committee.id === id)?.members;

/** The listed committees, each with its seats in a form's `edited` ones. */
export const asEdited = (listed, edited) =>
  listed.map(committee => ({
    ...committee,
    members: seatsOf(edited, committee.id) ?? committee.members,
  }));

/** For each person's id, the names of their office and their committees. */
export function postsByMember(officers, committees) {
  const posts = new Map(
    officers.map(({ memberId, role }) => [memberId, [role]]),
  );
  committees.forEach(({ name, members }) =>
    members.forEach(({ memberId }) =>
      posts.set(memberId, [...(posts.get(memberId) ?? []), name]),
    ),
  );
  return posts;
}

const NAMED = 5;

export function describeRetirement(
  { t, format },
  { retiredOn, dropsPreparedSeats, events, polls },
) {
  const coming = [
    ...polls.map(({ title }) => title),
    ...events.map(
      event => `${format.dayTime(event.startsAt)}  ${format.eventName(event)}`,
    ),
  ];
  const lines = [
    t(`committees.will.${coming.length > 0 ? 'keepComing' : 'leaveNothing'}`),
    ...coming.slice(0, NAMED),
  ];
  if (coming.length > NAMED)
    lines.push(t('series.andMore', { count: coming.length - NAMED }));
  return [
    t('committees.will.retire', { date: format.date(retiredOn) }),
    dropsPreparedSeats && t('committees.will.dropSeats'),
    lines.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
