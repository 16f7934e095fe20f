export default [
  {
    name: 'MonthReport',
    path: 'report/month',
    title: 'attendance.monthReport.title',
    verb: 'reports.read',
  },
];
