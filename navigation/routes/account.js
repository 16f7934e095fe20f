import MyPage from '../../screens/MyPage.jsx';

export default [
  { name: 'MyPage', path: 'me', screen: MyPage, title: 'myPage.title' },
];
