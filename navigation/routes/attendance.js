import AttendanceSheet from '../../screens/AttendanceSheet.jsx';
import ClubSettings from '../../screens/ClubSettings.jsx';
import MakeupApprovals from '../../screens/MakeupApprovals.jsx';
import MakeupEntry from '../../screens/MakeupEntry.jsx';
import Makeups from '../../screens/Makeups.jsx';
import MemberAttendance from '../../screens/MemberAttendance.jsx';
import NewMakeup from '../../screens/NewMakeup.jsx';
import Report from '../../screens/Report.jsx';

export default [
  { name: 'Makeups', path: 'makeups', screen: Makeups, title: 'makeups.title' },
  {
    name: 'NewMakeup',
    path: 'makeups/new',
    screen: NewMakeup,
    title: 'makeups.new',
  },
  {
    name: 'MakeupApprovals',
    path: 'makeups/approvals',
    screen: MakeupApprovals,
    title: 'makeups.approvals',
    secretariat: true,
  },
  {
    name: 'MakeupEntry',
    path: 'makeups/enter',
    screen: MakeupEntry,
    title: 'makeups.enter',
    secretariat: true,
  },
  {
    name: 'Sheet',
    path: 'events/:id/attendance',
    screen: AttendanceSheet,
    title: 'attendance.sheet.title',
    secretariat: true,
  },
  {
    name: 'Report',
    path: 'report',
    screen: Report,
    title: 'attendance.report.title',
    secretariat: true,
  },
  {
    name: 'MemberAttendance',
    path: 'members/:id/attendance',
    screen: MemberAttendance,
    title: 'attendance.report.memberTitle',
    secretariat: true,
  },
  {
    name: 'ClubSettings',
    path: 'settings',
    screen: ClubSettings,
    title: 'club.title',
    secretariat: true,
  },
];
