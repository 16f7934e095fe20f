export default {
  en: {
    title: 'Door',
    open: 'Open the door',
    today: 'Today’s door',
    heading: {
      scheduled: 'Tap each member who arrives',
      held: 'This meeting is closed',
      cancelled: 'This event was cancelled',
    },
    // These two follow the number who have arrived.
    arrivedAndToCome: ' arrived, %{toCome} to come',
    arrivedInAll: ' arrived',
    taps: {
      saved: 'All taps saved',
      saving: { one: 'Saving 1 tap…', other: 'Saving %{count} taps…' },
      stalled: {
        one: '1 tap waits to be sent',
        other: '%{count} taps wait to be sent',
      },
      refused: { one: '1 tap not saved', other: '%{count} taps not saved' },
      cutOff: 'Offline — you can still tap',
    },
    show: 'Names to show',
    all: 'All %{all}',
    notHere: 'Not here yet %{toCome}',
    updateNames: 'Update this list',
    everyoneHere: 'Nobody else is expected',
    state: {
      expected: 'Expected',
      assumed: 'Assumed to attend',
      absent: 'Said absent',
      noReply: 'No reply',
    },
    notSent: 'Not sent yet',
    undoQuestion: 'Undo the arrival of %{name}?',
    arrivedBy: {
      door: 'Marked as arrived at %{time}.',
      self: 'Checked in on their own phone at %{time}.',
    },
    undo: 'Undo arrival',
    toSheet: { scheduled: 'Close meeting', held: 'See attendance' },
    toVisitors: 'Visitors (%{visitors})',
    toNames: 'Members',
    refused: {
      title: {
        one: '1 tap at the door was not saved',
        other: '%{count} taps at the door were not saved',
      },
      tell: '%{reason}. Show this list to the secretariat, who can correct the attendance.',
      correct: '%{reason}. Correct the sheet from this list, then clear it.',
      mend: '%{reason}. Once that is put right, send the taps again from the door. Otherwise, clear this list.',
      arrived: '%{name}: arrived at %{time}',
      undone: '%{name}: arrival undone at %{time}',
      toSheet: 'Correct the sheet',
      enter: 'Enter these below',
      resend: 'Send again',
      dismiss: 'Clear this list',
      dismissQuestion: 'Clear the taps that were not saved?',
      dismissMessage: 'They are recorded nowhere else.',
    },
    stillWaiting: {
      one: '1 tap at the door waits on this device. It is sent when you are connected, while Tsudoi is open.',
      other:
        '%{count} taps at the door wait on this device. They are sent when you are connected, while Tsudoi is open.',
    },
    lostBySigningOut: {
      one: '1 tap at the door is not saved yet. Signing out loses it.',
      other:
        '%{count} taps at the door are not saved yet. Signing out loses them.',
    },
    lostWithSignIn: {
      one: 'You were signed out before 1 tap at the door was saved. Please tell the secretariat, who can check the attendance.',
      other:
        'You were signed out before %{count} taps at the door were saved. Please tell the secretariat, who can check the attendance.',
    },
    deviceFull:
      'This device has no room to keep taps. Leave Tsudoi open until all are saved',
  },
  ja: {
    title: '受付',
    open: '受付を開く',
    today: '本日の受付',
    heading: {
      scheduled: '来場した会員の名前を押してください',
      held: '出欠は確定済みです',
      cancelled: 'この予定は中止になりました',
    },
    arrivedAndToCome: '名来場・あと%{toCome}名',
    arrivedInAll: '名来場',
    taps: {
      saved: 'すべて保存済み',
      saving: { one: '1件を保存中…', other: '%{count}件を保存中…' },
      stalled: { one: '1件が送信待ちです', other: '%{count}件が送信待ちです' },
      refused: { one: '1件が未保存です', other: '%{count}件が未保存です' },
      cutOff: 'オフライン（受付はできます）',
    },
    show: '表示する会員',
    all: '全員 %{all}',
    notHere: '未着 %{toCome}',
    updateNames: '一覧を更新',
    everyoneHere: '未着の出席予定者はいません',
    state: {
      expected: '出席予定',
      assumed: '出席見込み',
      absent: '欠席の連絡',
      noReply: '未回答',
    },
    notSent: '未送信',
    undoQuestion: '%{name}さんの受付を取り消しますか？',
    arrivedBy: {
      door: '%{time}に受付済みです。',
      self: '%{time}にご本人のスマートフォンで受付済みです。',
    },
    undo: '受付を取り消す',
    toSheet: { scheduled: '出欠の確定へ', held: '出席簿を見る' },
    toVisitors: 'ビジター %{visitors}名',
    toNames: '会員の受付',
    refused: {
      title: {
        one: '受付の入力1件を保存できませんでした',
        other: '受付の入力%{count}件を保存できませんでした',
      },
      tell: '%{reason}。この一覧を事務局に見せて、出欠の訂正を依頼してください。',
      correct:
        '%{reason}。この一覧をもとに出席簿を訂正してから、一覧を消してください。',
      mend: '%{reason}。解消したら受付画面から再送してください。不要な場合は一覧を消してください。',
      arrived: '%{name}：%{time} 来場',
      undone: '%{name}：%{time} 受付の取り消し',
      toSheet: '出席簿を訂正',
      enter: '出席簿に反映',
      resend: '再送する',
      dismiss: '一覧を消す',
      dismissQuestion: '保存できなかった入力を消しますか？',
      dismissMessage: 'この内容は、ほかのどこにも記録されていません。',
    },
    stillWaiting: {
      one: '受付の入力1件がこの端末で送信待ちです。Tsudoiを開いていれば、接続が戻りしだい送信します。',
      other:
        '受付の入力%{count}件がこの端末で送信待ちです。Tsudoiを開いていれば、接続が戻りしだい送信します。',
    },
    lostBySigningOut: {
      one: '受付の入力1件がまだ保存されていません。ログアウトすると失われます。',
      other:
        '受付の入力%{count}件がまだ保存されていません。ログアウトすると失われます。',
    },
    lostWithSignIn: {
      one: 'ログインが切れたため、受付の入力1件を保存できませんでした。事務局に伝えて、出欠を確認してもらってください。',
      other:
        'ログインが切れたため、受付の入力%{count}件を保存できませんでした。事務局に伝えて、出欠を確認してもらってください。',
    },
    deviceFull:
      '端末の空き容量が足りません。すべて保存されるまでTsudoiを閉じないでください',
  },
};
