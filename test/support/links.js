/** The token of a member's link to a poll or a notice's file, without waiting for its mail. */
export async function tokenFor(db, member, thing) {
  const { token } = await db.one(
    `select token from personal_links
     where club_id = $club and member_id = $memberId and $id in (poll_id, announcement_id)`,
    { memberId: member.id, id: thing.id },
  );
  return token;
}
