export default [
  { name: 'Makeups', path: 'makeups', title: 'makeups.title' },
  { name: 'NewMakeup', path: 'makeups/new', title: 'makeups.new' },
  {
    name: 'MakeupApprovals',
    path: 'makeups/approvals',
    title: 'makeups.approvals',
    secretariat: true,
  },
  {
    name: 'MakeupEntry',
    path: 'makeups/enter',
    title: 'makeups.enter',
    secretariat: true,
  },
  {
    name: 'Sheet',
    path: 'events/:id/attendance',
    screen: 'AttendanceSheet',
    title: 'attendance.sheet.title',
    secretariat: true,
  },
  {
    name: 'Report',
    path: 'report',
    title: 'attendance.report.title',
    secretariat: true,
  },
  {
    name: 'MemberAttendance',
    path: 'members/:id/attendance',
    title: 'attendance.report.memberTitle',
    secretariat: true,
  },
  {
    name: 'ClubSettings',
    path: 'settings',
    title: 'club.title',
    secretariat: true,
  },
];
