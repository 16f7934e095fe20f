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
    en: 'This address has had too many codes. Try again in an hour',
    ja: '確認コードの送信回数が上限に達しました。1時間ほどおいてお試しください',
  },
  useEarlierCode: {
    status: 429,
    en: 'No more codes can be sent for now. Enter one you have already asked for',
    ja: '送信回数が上限に達しました。すでにお送りした確認コードを入力してください',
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
