export default [
  {
    name: 'NextYear',
    path: 'years/next',
    screen: 'YearEditor',
    title: 'years.prepare',
    verb: 'committees.manage',
  },
  {
    name: 'ThisYear',
    path: 'years/this',
    screen: 'YearEditor',
    title: 'years.changeThis',
    verb: 'committees.manage',
  },
  {
    name: 'Handover',
    path: 'members/:id/handover',
    title: 'handover.title',
    verb: 'members.manage',
  },
];
