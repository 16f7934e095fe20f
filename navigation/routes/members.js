import MemberEditor from '../../screens/MemberEditor.jsx';

export default [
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
];
