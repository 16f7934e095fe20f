export default [
  { name: 'Home', path: '', title: 'general.tabs.home', icon: 'home' },
  {
    name: 'Calendar',
    path: 'calendar',
    title: 'general.tabs.calendar',
    icon: 'calendar',
  },
  {
    name: 'Notices',
    path: 'notices',
    title: 'general.tabs.notices',
    icon: 'megaphone',
  },
  {
    name: 'Members',
    path: 'members',
    title: 'general.tabs.members',
    icon: 'people',
  },
  {
    name: 'Admin',
    path: 'admin',
    title: 'general.tabs.admin',
    icon: 'briefcase',
    verb: 'club.manage',
  },
  {
    name: 'Duties',
    path: 'duties',
    title: 'duties.title',
    icon: 'briefcase',
    verb: 'tallies.read',
    unless: 'club.manage',
  },
];
