export default {
  en: {
    title: 'My page',
    clubs: 'Your clubs',
    open: 'Open now',
    addClub: 'Add another club',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of %{club}?',
    signOutMessage:
      'Its notifications stop, and what is saved on this device is removed. The club keeps your replies and records.',
    demo: 'This is a sample club. Nothing you do here is saved.',
    leaveDemo: 'Leave the demo',
  },
  ja: {
    title: 'マイページ',
    clubs: '所属クラブ',
    open: '表示中',
    addClub: '別のクラブを追加',
    signOut: 'ログアウト',
    signOutQuestion: '%{club}からログアウトしますか？',
    signOutMessage:
      'この端末への通知が止まり、端末に保存した内容は消去されます。出欠の回答や出席記録はクラブに残ります。',
    demo: '見本のクラブです。操作した内容は保存されません。',
    leaveDemo: 'デモを終了',
  },
};
