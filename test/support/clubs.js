import { provisionClub } from '../../server/actions/clubs.js';
import { issueToken } from '../../server/actions/sessions.js';
import { callerFor } from './caller.js';

/** A regular meeting eight days after the test clock's start. */
export const aMeeting = (facts = {}) => ({
  type: 'regular_meeting',
  title: 'April lunch',
  place: 'Harbour Hotel',
  startsAt: '2027-04-13T12:30',
  endsAt: '2027-04-13T13:30',
  deadlineAt: '2027-04-12T12:00',
  ...facts,
});

/** A new club. Its `secretary` and members are signed-in callers, with `id` and `name`. */
export async function addClub(
  { url, database, clock },
  { code = 'sakura', ...facts } = {},
) {
  const { club, secretary: first } = await provisionClub(
    database,
    {
      code,
      name: 'Sakura Club',
      timezone: 'Asia/Tokyo',
      language: 'en',
      fiscalYearStartMonth: 7,
      adminName: 'Setsuko Jimu',
      adminEmail: `secretary@${code}.example.org`,
      ...facts,
    },
    clock.now(),
  );

  async function signIn(member) {
    const token = await issueToken(
      database.forClub(club),
      { memberId: member.id },
      clock.now(),
    );
    return { ...member, ...callerFor(url, token) };
  }
  const secretary = await signIn(first);

  return {
    ...club,
    secretary,
    signIn,
    async addMember(name, more) {
      const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.org`;
      return signIn(
        await secretary.post('/members', {
          name,
          email,
          joinedOn: '2015-07-01',
          ...more,
        }),
      );
    },
    addMeeting: more => secretary.post('/events', aMeeting(more)),
  };
}
