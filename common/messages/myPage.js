export default {
  en: {
    title: 'My page',
    contacts: 'Your contact details',
    hidePhone: 'Hide my phone number from other members',
    hideEmail: 'Hide my e-mail address from other members',
    contactsHint:
      'The secretariat still sees them, and the club’s mail still reaches you.',
    noReplyAddress:
      'Members now have no address to answer the club’s mail to. Enter the office’s e-mail address in Settings.',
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
    contacts: '連絡先の公開',
    hidePhone: '電話番号をほかの会員に表示しない',
    hideEmail: 'メールアドレスをほかの会員に表示しない',
    contactsHint:
      '事務局には表示されます。クラブからのメールもこれまでどおり届きます。',
    noReplyAddress:
      'クラブのメールに返信先がない状態です。設定で事務局のメールアドレスを登録してください。',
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
