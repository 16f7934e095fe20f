const rolesIn = seats =>
  new Map(seats.map(({ memberId, role }) => [memberId, role]));

/**
 * A lineup's `seats` after an edit, and each member's `moves` from one role to
 * another. Someone deactivated is not listed, so this year they keep their seat.
 */
export function editedLineup(standing, { seats, keepsOthers }, { tense }) {
  const kept = standing.filter(
    ({ active }) => keepsOthers || (!active && tense === 'present'),
  );
  const before = rolesIn(standing);
  const after = rolesIn([...kept, ...seats]);
  return {
    seats: [...after]
      .filter(([, role]) => role)
      .map(([memberId, role]) => ({ memberId, role })),
    moves: [...new Set([...before.keys(), ...after.keys()])]
      .map(memberId => ({
        memberId,
        before: { role: before.get(memberId) ?? null },
        after: { role: after.get(memberId) ?? null },
      }))
      .filter(move => move.before.role !== move.after.role),
  };
}
