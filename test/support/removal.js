export const mergeOf = (kept, duplicate, step = '') => [
  `/members/${kept.id}/merge${step}`,
  { duplicateId: duplicate.id },
];

export const merge = (club, ...pair) =>
  club.secretary.post(...mergeOf(...pair));

export const previewMerge = (club, ...pair) => merge(club, ...pair, '/preview');

export async function leaveAndErase({ secretary }, { id }) {
  await secretary.patch(`/members/${id}`, { active: false });
  await secretary.post(`/members/${id}/erase`);
}

export const reply = (member, { id }, answer, more) =>
  member.put(`/events/${id}/response`, { answer, ...more });

export const outcomeOf = ({ status, body }) => [status, body.code];
