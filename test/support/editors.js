import { addCommittee } from './committees.js';
import { addNotice } from './documents.js';
import { aPoll } from './polls.js';

const at = (screens, paths, add) => async club => {
  const { id } = await add(club);
  return { screen: `${screens}/${id}/edit`, path: `${paths}/${id}` };
};

/**
 * Everything that has an editor. `add` makes one, and gives its `screen` and `path`.
 * One person edits the text field `name`, with its `label`; another saves `other`.
 */
export const editors = [
  {
    thing: 'member',
    add: at('members', '/members', club =>
      club.addMember('Aiko', { role: 'secretariat' }),
    ),
    name: 'position',
    label: 'Position',
    other: { role: 'member' },
  },
  {
    thing: 'committee',
    add: at('committees', '/committees', club => addCommittee(club, 'Youth')),
    name: 'name',
    label: 'Name',
    other: { sortOrder: 7 },
  },
  {
    thing: 'club',
    add: () => ({ screen: 'settings', path: '/club' }),
    name: 'name',
    label: 'Club name',
    other: { makeupWindowDays: null },
  },
  {
    thing: 'notice',
    add: at('notices', '/announcements', addNotice),
    name: 'title',
    label: 'Title',
    other: { body: 'Please pay by 20 April.' },
  },
  {
    thing: 'meeting',
    add: at('events', '/events', club => club.addMeeting()),
    name: 'title',
    label: 'Title',
    other: { startsAt: '2027-04-13T13:00:00+09:00', place: 'Annex' },
  },
  {
    thing: 'poll',
    add: at('polls', '/polls', club => club.secretary.post('/polls', aPoll())),
    name: 'title',
    label: 'Title',
    other: { closesAt: '2027-04-14T17:00:00+09:00' },
  },
];
