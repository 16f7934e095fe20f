export default [{ name: 'MyPage', path: 'me', title: 'myPage.title' }];
