import RosterImport from '../../screens/RosterImport.jsx';

export default [
  {
    name: 'RosterImport',
    path: 'members/import',
    screen: RosterImport,
    title: 'roster.title',
    secretariat: true,
  },
];
