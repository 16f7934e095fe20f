export default [
  {
    name: 'Makeups',
    path: 'makeups',
    title: 'makeups.title',
    verb: 'meetings.attend',
  },
  {
    name: 'NewMakeup',
    path: 'makeups/new',
    title: 'makeups.new',
    verb: 'meetings.attend',
  },
  {
    name: 'MakeupApprovals',
    path: 'makeups/approvals',
    title: 'makeups.approvals',
    verb: 'makeups.review',
  },
  {
    name: 'MakeupEntry',
    path: 'makeups/enter',
    title: 'makeups.enter',
    verb: 'makeups.review',
  },
  {
    name: 'Door',
    path: 'events/:id/door',
    title: 'attendance.door.title',
    verb: 'door.keep',
    fillsWindow: true,
  },
  { name: 'CheckIn', path: 'check-in/:id/:token', title: 'checkIn.title' },
  {
    name: 'Sheet',
    path: 'events/:id/attendance',
    screen: 'AttendanceSheet',
    title: 'attendance.sheet.title',
    verb: 'attendance.record',
  },
  {
    name: 'Report',
    path: 'report',
    title: 'attendance.report.title',
    verb: 'reports.read',
  },
  {
    name: 'MemberAttendance',
    path: 'members/:id/attendance',
    title: 'attendance.report.memberTitle',
    verb: 'reports.read',
  },
  {
    name: 'ClubSettings',
    path: 'settings',
    title: 'club.title',
    verb: 'club.manage',
  },
];
