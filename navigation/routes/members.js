export default [
  { name: 'MemberDetail', path: 'members/:id', title: 'members.detail' },
  {
    name: 'ManageMembers',
    path: 'members/manage',
    title: 'members.manage',
    verb: 'members.manage',
  },
  {
    name: 'NewMember',
    path: 'members/new',
    screen: 'MemberEditor',
    title: 'members.new',
    verb: 'members.manage',
  },
  {
    name: 'EditMember',
    path: 'members/:id/edit',
    screen: 'MemberEditor',
    title: 'members.edit',
    verb: 'members.manage',
  },
  {
    name: 'RosterImport',
    path: 'members/import',
    title: 'roster.title',
    verb: 'members.manage',
  },
  { name: 'Committees', path: 'committees', title: 'committees.title' },
  {
    name: 'CommitteeDetail',
    path: 'committees/:id',
    title: 'committees.detail',
  },
  {
    name: 'NewCommittee',
    path: 'committees/new',
    screen: 'CommitteeEditor',
    title: 'committees.new',
    verb: 'committees.manage',
  },
  {
    name: 'EditCommittee',
    path: 'committees/:id/edit',
    screen: 'CommitteeEditor',
    title: 'committees.edit',
    verb: 'committees.manage',
  },
];
