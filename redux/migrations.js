import { createMigrate } from 'redux-persist';

const MEMBER = ['club.use', 'meetings.attend'];

// Enough to open the first screen. The server's first answer replaces them.
const verbsByRole = {
  member: MEMBER,
  secretariat: [
    ...MEMBER,
    'attendance.record',
    'club.manage',
    'committees.manage',
    'documents.manage',
    'events.manage',
    'makeups.review',
    'members.manage',
    'notices.manage',
    'polls.manage',
    'reports.read',
  ],
};

function withVerbs([code, { member, ...account }]) {
  if (!member) return [code, account];
  const can = verbsByRole[member.role];
  const rights = { can, canClubWide: can, chairOf: [] };
  return [code, { ...account, member: { ...rights, ...member } }];
}

export const SETTINGS_VERSION = 2;

export const migrateSettings = createMigrate({
  2: ({ clubs, preferences, ...settings }) => ({
    ...settings,
    // The device keeps the language that it was showing, as if that had been picked on it.
    preferences: {
      language: (clubs.accounts[clubs.currentCode]?.member ?? preferences)
        ?.language,
    },
    clubs: {
      ...clubs,
      accounts: Object.fromEntries(
        Object.entries(clubs.accounts).map(withVerbs),
      ),
    },
  }),
});

/**
 * Today's screens may not bear what an older server answered. But the server is upgraded
 * first, so the app that this one replaces has usually read from it already.
 */
export const dropOtherReleases = async (saved, release) =>
  // eslint-disable-next-line no-underscore-dangle -- The name is redux-persist's.
  !saved || saved._persist.version === release
    ? saved
    : { ...saved, reads: saved.reads.filter(read => read.release === release) };
