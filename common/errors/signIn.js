export default {
  clubNotFound: {
    status: 404,
    en: 'Club code not found',
    ja: 'クラブコードが見つかりません',
  },
  unlistedRedirect: {
    status: 400,
    en: 'This sign-in link is not valid. Start again from the app',
    ja: 'このログイン用リンクは無効です。アプリからやり直してください',
  },
  notAContact: {
    status: 400,
    en: 'Enter the whole address, such as name@example.org',
    ja: 'メールアドレスを正しく入力してください（例: name@example.org）',
  },
  tooManyCodes: {
    status: 429,
    en: 'An address gets five codes an hour. Try again later',
    ja: '確認コードの送信は1時間に5回までです。時間をおいてお試しください',
  },
  wrongCode: {
    status: 400,
    en: 'That code is not right. Check it and try again',
    ja: '確認コードが違います。お確かめのうえ、もう一度入力してください',
  },
  codeEnded: {
    status: 400,
    en: 'That code can no longer be used. Ask for a new one',
    ja: 'この確認コードは使えなくなりました。新しいコードをお受け取りください',
  },
  signInFailed: {
    status: 400,
    en: 'Sign-in did not finish. Please try again',
    ja: 'ログインを完了できませんでした。もう一度お試しください',
  },
};
