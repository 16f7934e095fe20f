/**
 * The side bar's groups. Each entry adds to the route of its `name`, whose verb says who
 * sees it, and may have a shorter `label` than that route's title.
 */
export default {
  everyone: [
    { name: 'Home' },
    { name: 'Calendar' },
    { name: 'Notices' },
    { name: 'Members' },
    { name: 'Documents', icon: 'folder', label: 'home.documents' },
    { name: 'Polls', icon: 'options', label: 'home.polls' },
    {
      name: 'Makeups',
      icon: 'swap-horizontal',
      label: 'desk.makeups',
      unless: 'makeups.review',
    },
  ],
  work: [
    { name: 'Admin' },
    { name: 'Duties' },
    {
      name: 'MakeupApprovals',
      icon: 'swap-horizontal',
      label: 'admin.makeups',
    },
    { name: 'AttendanceBook', icon: 'grid' },
    { name: 'Report', icon: 'bar-chart', label: 'desk.reports' },
    { name: 'MonthReport', icon: 'document-text' },
    { name: 'History', icon: 'time' },
    { name: 'ClubSettings', icon: 'settings', label: 'admin.settings' },
  ],
  account: [{ name: 'MyPage', icon: 'person-circle' }],
};
