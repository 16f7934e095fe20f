export default {
  en: {
    tagline: 'Your club’s meetings, attendance and notices',
    clubCode: 'Club code',
    clubCodeHint:
      'Your secretariat gives you this. To look around first, enter “demo”.',
    clubCodeIs: 'Club code: %{code}',
    clubCodeFormat: 'A club code is 4–20 letters and digits',
    clubCodeTaken: 'That club code is taken',
    unknownTimezone: 'Use a time zone’s name, such as Asia/Tokyo',
    continue: 'Continue',
    title: 'Sign in',
    how: 'There is no password. On the next page, enter your address and we send you a code.',
    noAccount: 'Accounts are issued by your club’s secretariat.',
    otherClub: 'Use another club code',
    ended: {
      addressChanged:
        'Your address on the roster was changed, so you were signed out. Sign in with the new one.',
      closed:
        'You were signed out because the secretariat has closed this account. If that is a mistake, ask them.',
      expired:
        'You were signed out after 90 days without use. Please sign in again.',
      merged:
        'You were signed out because your two entries on the roster were made one. Please sign in again.',
      roleChanged:
        'You were signed out because your role in the club has changed. Please sign in again.',
      signedOut: 'You signed out, here or in another window.',
      unknown: 'Your sign-in has ended. Please sign in again.',
    },
    email: 'E-mail address',
    emailOrPhone: 'E-mail address or phone number',
    contactHint: 'Use the one your club has for you.',
    sendCode: 'Send me a code',
    enterCode: 'Enter your code',
    codeSent:
      'If the club has this address, an 8-digit code is on its way. It is good for 10 minutes.',
    changeContact: 'Correct the address',
    code: '8-digit code',
    noCode:
      'Nothing came? Look in your junk mail, or ask the secretariat which address they have.',
    newCode: 'Get a new code',
    who: 'Who are you?',
    whoHint: 'These members share that address.',
    other: {
      title: 'Signed in as %{name}',
      sentTo: 'That mail was sent to %{name}.',
      sentToAnother: 'That mail was for someone else.',
      warning:
        'Any answer you give here is saved as %{name}’s. To answer for yourself, sign in under your own name, which signs them out here.',
      change: 'Sign in as someone else',
      keep: 'Continue as %{name}',
    },
    mailSubject: '%{club}: your sign-in code',
    mailText:
      'Your code for signing in to %{club} on Tsudoi:\n\n%{code}\n\nIt is good for %{minutes} minutes. If you did not ask for it, ignore this mail.',
    smsText:
      '%{code} is your Tsudoi code for %{club}. It is good for %{minutes} minutes.',
  },
  ja: {
    tagline: '例会の出欠とお知らせを、\nこれひとつで',
    clubCode: 'クラブコード',
    clubCodeHint:
      '事務局から案内されたコードです。「demo」と入力すると見本をご覧いただけます。',
    clubCodeIs: 'クラブコード：%{code}',
    clubCodeFormat: 'クラブコードは4〜20文字の英数字です',
    clubCodeTaken: 'このクラブコードは使われています',
    unknownTimezone: 'Asia/Tokyo のようなタイムゾーン名を指定してください',
    continue: '次へ',
    title: 'ログイン',
    how: 'パスワードは要りません。次の画面でメールアドレスを入力すると、確認コードが届きます。',
    noAccount: 'アカウントはクラブの事務局が発行します。',
    otherClub: '別のクラブコードを入力',
    ended: {
      addressChanged:
        '名簿の連絡先が変更されたため、ログアウトしました。新しい連絡先でログインしてください。',
      closed:
        '事務局がこのアカウントの利用を終了したため、ログアウトしました。お心当たりがない場合は、事務局へお問い合わせください。',
      expired:
        '90日間ご利用がなかったため、ログアウトしました。もう一度ログインしてください。',
      merged:
        '名簿で重複していた登録が一つにまとめられたため、ログアウトしました。もう一度ログインしてください。',
      roleChanged:
        'クラブでの権限が変わったため、ログアウトしました。もう一度ログインしてください。',
      signedOut: 'この画面または別の画面で、ログアウトしました。',
      unknown: 'ログインが無効になりました。もう一度ログインしてください。',
    },
    email: 'メールアドレス',
    emailOrPhone: 'メールアドレスまたは電話番号',
    contactHint: 'クラブに届け出ているものを入力してください。',
    sendCode: '確認コードを受け取る',
    enterCode: '確認コードの入力',
    codeSent:
      'この宛先がご登録のものであれば、8桁の確認コードをお送りしました。有効期間は10分です。',
    changeContact: '宛先を修正する',
    code: '確認コード（8桁）',
    noCode:
      '届かないときは迷惑メールをご確認いただくか、登録の宛先を事務局にお尋ねください。',
    newCode: '新しいコードを受け取る',
    who: 'お名前を選んでください',
    whoHint: 'この宛先は次の会員が共用しています。',
    other: {
      title: '%{name}さんでログイン中です',
      sentTo: '%{name}さん宛てのメールです。',
      sentToAnother: '別の方宛てのメールです。',
      warning:
        'このまま進むと、%{name}さんの回答として保存されます。ご自身の回答をするには、ログインし直してください（%{name}さんはログアウトされます）。',
      change: 'ログインし直す',
      keep: '%{name}さんのまま続ける',
    },
    mailSubject: '【%{club}】ログイン用の確認コード',
    mailText:
      '%{club}（Tsudoi）にログインするための確認コードです。\n\n%{code}\n\n有効期間は%{minutes}分です。お心当たりがない場合は、このメールを破棄してください。',
    smsText:
      '%{club}（Tsudoi）の確認コードは %{code} です。有効期間は%{minutes}分です。',
  },
};
