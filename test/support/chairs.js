import { aMeeting } from './clubs.js';
import { addCommittee } from './committees.js';

/** Lets chairs manage. Chie chairs Youth, with Aiko and Ben; only Ben is on Nominations. */
export async function addChair(club) {
  const chair = await club.addMember('Chie');
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  await club.secretary.patch('/club', { chairsManage: true });
  const youth = await club.secretary.post('/committees', {
    name: 'Youth',
    members: [
      { memberId: chair.id, role: 'chair' },
      { memberId: aiko.id },
      { memberId: ben.id },
    ],
  });
  const nominations = await addCommittee(club, 'Nominations', [ben]);
  return { chair, aiko, ben, youth, nominations };
}

export const forCommittee = ({ id }, facts) => ({
  type: 'committee',
  committeeId: id,
  ...facts,
});

export const aGathering = (committee, facts) =>
  aMeeting(forCommittee(committee, { title: 'Planning', ...facts }));
