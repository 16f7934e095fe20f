import Admin from '../../screens/Admin.jsx';
import Calendar from '../../screens/Calendar.jsx';
import Home from '../../screens/Home.jsx';
import Members from '../../screens/Members.jsx';
import Notices from '../../screens/Notices.jsx';

export default [
  {
    name: 'Home',
    path: '',
    screen: Home,
    title: 'general.tabs.home',
    icon: 'home',
  },
  {
    name: 'Calendar',
    path: 'calendar',
    screen: Calendar,
    title: 'general.tabs.calendar',
    icon: 'calendar',
  },
  {
    name: 'Notices',
    path: 'notices',
    screen: Notices,
    title: 'general.tabs.notices',
    icon: 'megaphone',
  },
  {
    name: 'Members',
    path: 'members',
    screen: Members,
    title: 'general.tabs.members',
    icon: 'people',
  },
  {
    name: 'Admin',
    path: 'admin',
    screen: Admin,
    title: 'general.tabs.admin',
    icon: 'briefcase',
    secretariat: true,
  },
];
