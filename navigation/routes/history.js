export default [
  { name: 'History', path: 'history', title: 'history.title' },
  { name: 'HistoryParts', path: 'history/:partOf', title: 'history.ofEntry' },
  {
    name: 'MemberHistory',
    path: 'members/:memberId/history',
    title: 'history.ofMember',
  },
  {
    name: 'EventHistory',
    path: 'events/:eventId/history',
    title: 'history.ofEvent',
  },
].map(route => ({ ...route, screen: 'History', verb: 'history.read' }));
