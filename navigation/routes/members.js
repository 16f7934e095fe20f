export default [
  { name: 'MemberDetail', path: 'members/:id', title: 'members.detail' },
  {
    name: 'ManageMembers',
    path: 'members/manage',
    title: 'members.manage',
    secretariat: true,
  },
  {
    name: 'NewMember',
    path: 'members/new',
    screen: 'MemberEditor',
    title: 'members.new',
    secretariat: true,
  },
  {
    name: 'EditMember',
    path: 'members/:id/edit',
    screen: 'MemberEditor',
    title: 'members.edit',
    secretariat: true,
  },
  {
    name: 'RosterImport',
    path: 'members/import',
    title: 'roster.title',
    secretariat: true,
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
    secretariat: true,
  },
  {
    name: 'EditCommittee',
    path: 'committees/:id/edit',
    screen: 'CommitteeEditor',
    title: 'committees.edit',
    secretariat: true,
  },
];
