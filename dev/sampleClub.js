import { optionalSteps } from '../common/schemas/movingIn.js';
import { issueToken } from '../server/actions/sessions.js';
import { fillSampleClub } from '../server/demo/sampleClub.js';
import { countAllAsInvited } from '../server/queries/withheldInvitations.js';
import { skipStep } from '../server/queries/firstSteps.js';
import { upsertMembers } from '../server/queries/members.js';
import { saveDevice } from '../server/queries/sessions.js';
import { insertClub } from '../server/queries/unscoped/clubs.js';
import { addSampleHistory } from './sampleHistory.js';

export const sampleClub = {
  code: 'minato',
  name: 'Minato Service Club',
  timezone: 'Asia/Tokyo',
  language: 'en',
  fiscalYearStartMonth: 7,
};

export const testLogins = {
  member: 'member@tsudoi.test',
  secretariat: 'secretary@tsudoi.test',
};

// The last two have no e-mail, as some members of any real club don't.
const withContacts = (member, i, all) => ({
  ...member,
  phone: `090-0000-${String(i + 1).padStart(4, '0')}`,
  email:
    Object.values(testLogins)[i] ??
    (i < all.length - 2 ? `member${i + 1}@tsudoi.test` : null),
});

/** Signs a member in on an imaginary phone, so that they get pushes. */
async function givePhone(db, { id: memberId }, now) {
  await issueToken(db, { memberId }, now);
  const { id: sessionId } = await db.one(
    'select id from sessions where club_id = $club and member_id = $memberId',
    { memberId },
  );
  await saveDevice(
    db,
    {
      sessionId,
      memberId,
      pushToken: `local-push:${memberId}`,
      platform: 'ios',
    },
    now,
  );
}

/** The demo's data in a club that can be signed in to. An earlier one is kept. */
export const seedSampleClub = (database, now) =>
  database.transaction(async transaction => {
    const club = await insertClub(transaction, sampleClub, now);
    if (!club) return;
    const db = transaction.forClub(club);
    const sample = await fillSampleClub(db, club.code, now);
    const { members } = sample;
    await upsertMembers(db, members.map(withContacts));
    await addSampleHistory(db, sample);
    await countAllAsInvited(db, now);
    for (const step of optionalSteps) await skipStep(db, step);
    for (const member of members.slice(0, 4)) await givePhone(db, member, now);
  });
