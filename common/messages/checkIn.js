export default {
  en: {
    title: 'Check in',
    panel: {
      title: 'Check yourself in',
      about:
        'Members can check in on their own phones, from a code on this screen.',
      show: 'Show the code',
      hide: 'Hide the code',
      picture: 'Check-in code',
      point: 'Point your phone’s camera here',
      cutOff:
        'The code needs a connection. Until it is back, tap members’ names.',
    },
    signedInAs: 'This phone is signed in as',
    confirm: 'Check in',
    notYou: 'This is not me',
    changeQuestion: 'Sign %{name} out?',
    changeMessage:
      'You can then sign in as yourself. Or simply give your name at the door.',
    signInFirst:
      'To check in, sign in first. If the code runs out meanwhile, scan it again. Or simply give your name at the door.',
    state: {
      done: { title: 'You are checked in', hint: 'Saved at %{time}. Welcome!' },
      arrived: {
        title: 'You are already checked in',
        hint: 'Your arrival was saved at %{time}. There is nothing more to do.',
      },
      expired: {
        title: 'This code has expired',
        hint: 'A code lasts two minutes. Point your camera at the door’s screen again, or give your name there.',
      },
      held: {
        title: 'This meeting has been closed',
        hint: 'Check-in is over. If your attendance is not recorded as it should be, tell the secretariat.',
      },
      cancelled: {
        title: 'This event was cancelled',
        hint: 'There is no need to check in.',
      },
      notListed: {
        title: 'You are not on this event’s list',
        hint: 'Only those it is for can check in. Please give your name at the door.',
      },
      unknown: {
        title: 'This code does not work',
        hint: 'Point your camera at the door’s screen again, or give your name there.',
      },
    },
    toEvent: 'See the event',
  },
  ja: {
    title: 'セルフ受付',
    panel: {
      title: 'セルフ受付',
      about:
        'この画面のQRコードを読み取ると、会員がご自分のスマートフォンで受付できます。',
      show: 'QRコードを表示',
      hide: 'QRコードを隠す',
      picture: '受付用のQRコード',
      point: 'スマートフォンのカメラを向けてください',
      cutOff:
        'QRコードの表示には接続が必要です。戻るまでは、会員の名前を押して受付してください。',
    },
    signedInAs: 'この端末でログイン中の方',
    confirm: '受付する',
    notYou: '本人ではありません',
    changeQuestion: '%{name}さんをログアウトしますか？',
    changeMessage:
      'そのあと、ご自分のアカウントでログインできます。受付でお名前をお伝えいただいても構いません。',
    signInFirst:
      '受付するには、先にログインしてください。途中で有効期限が切れたら、QRコードをもう一度読み取ってください。受付でお名前をお伝えいただいても構いません。',
    state: {
      done: {
        title: '受付が完了しました',
        hint: '%{time}に受け付けました。ようこそお越しくださいました。',
      },
      arrived: {
        title: 'すでに受付済みです',
        hint: '%{time}に受け付けています。これ以上の操作は必要ありません。',
      },
      expired: {
        title: 'QRコードの有効期限が切れました',
        hint: '有効期限は2分です。受付の画面をもう一度読み取るか、受付でお名前をお伝えください。',
      },
      held: {
        title: '出欠はすでに確定しています',
        hint: '受付は終了しました。出欠の記録が違っている場合は、事務局にお知らせください。',
      },
      cancelled: {
        title: 'この予定は中止になりました',
        hint: '受付の必要はありません。',
      },
      notListed: {
        title: 'この予定の対象者ではありません',
        hint: 'セルフ受付は対象の方だけが使えます。受付でお名前をお伝えください。',
      },
      unknown: {
        title: 'このQRコードは使えません',
        hint: '受付の画面をもう一度読み取るか、受付でお名前をお伝えください。',
      },
    },
    toEvent: '予定を見る',
  },
};
