export default {
  en: {
    title: 'My page',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of %{club}?',
  },
  ja: {
    title: 'マイページ',
    signOut: 'ログアウト',
    signOutQuestion: '%{club}からログアウトしますか？',
  },
};
