import CommitteeDetail from '../../screens/CommitteeDetail.jsx';
import CommitteeEditor from '../../screens/CommitteeEditor.jsx';
import Committees from '../../screens/Committees.jsx';
import ManageMembers from '../../screens/ManageMembers.jsx';
import MemberDetail from '../../screens/MemberDetail.jsx';
import MemberEditor from '../../screens/MemberEditor.jsx';

export default [
  {
    name: 'MemberDetail',
    path: 'members/:id',
    screen: MemberDetail,
    title: 'members.detail',
  },
  {
    name: 'ManageMembers',
    path: 'members/manage',
    screen: ManageMembers,
    title: 'members.manage',
    secretariat: true,
  },
  {
    name: 'NewMember',
    path: 'members/new',
    screen: MemberEditor,
    title: 'members.new',
    secretariat: true,
  },
  {
    name: 'EditMember',
    path: 'members/:id/edit',
    screen: MemberEditor,
    title: 'members.edit',
    secretariat: true,
  },
  {
    name: 'Committees',
    path: 'committees',
    screen: Committees,
    title: 'committees.title',
  },
  {
    name: 'CommitteeDetail',
    path: 'committees/:id',
    screen: CommitteeDetail,
    title: 'committees.detail',
  },
  {
    name: 'NewCommittee',
    path: 'committees/new',
    screen: CommitteeEditor,
    title: 'committees.new',
    secretariat: true,
  },
  {
    name: 'EditCommittee',
    path: 'committees/:id/edit',
    screen: CommitteeEditor,
    title: 'committees.edit',
    secretariat: true,
  },
];
