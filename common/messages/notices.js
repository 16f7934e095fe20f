export default {
  en: {
    notice: 'Notice',
    latest: 'Latest notices',
    none: 'No notices yet',
    noneHint: 'What the secretariat sends to the club will appear here.',
    unread: 'Unread',
    corrected: 'Corrected',
    correctedAt: 'Corrected %{time}',
    from: 'From %{name}',
    attachments: 'Attachments',
    new: 'New notice',
    title: 'Title',
    body: 'Message',
    attach: 'Attach a file',
    attachHint: 'Up to %{max} files of %{size} each.',
    fileUnder: 'Also list in Documents, under',
    linkFiles: 'Open from the mail, with no sign-in',
    linkFilesHint:
      'Each member gets a link for %{days} days. Anyone they forward it to can open it too.',
    linksNeedMail:
      'Mail that has already gone gains no link. To send one, tick “Notify everyone again”.',
    send: 'Send now',
    to: 'To: %{name}',
    toAttenders: 'Send a notice to the attenders',
    audienceHint: {
      committee:
        'Only they and the secretariat can read it. Someone who joins later finds it in the app.',
      event:
        'Those who have answered Attend or, once attendance is closed, those who came. Someone who answers later finds it in the app. The secretariat can read it too.',
    },
    reaches: {
      zero: 'It reaches nobody at present.',
      one: 'It reaches 1 person.',
      other: 'It reaches %{count} people.',
    },
    toClub: {
      question: 'Send to every member?',
      confirm: 'Send to everyone',
      sent: 'Sent to every member',
    },
    toSome: {
      question: 'Send to these people only?',
      confirm: 'Send to them',
      sent: 'Sent',
    },
    bulletin: {
      send: 'Send bulletin',
      question: 'Send the bulletin to every member?',
      title: 'Club bulletin, %{date}',
      body: 'Dear members,\n\nHere is the latest bulletin of %{club}.',
      sentToday: 'A bulletin has already been sent today.',
    },
    correct: 'Correct notice',
    notifyAgain: 'Notify everyone again',
    notifyAgainHint: 'For a change that matters. It becomes unread again.',
    withdraw: 'Withdraw notice',
    withdrawal: {
      question: 'Withdraw this notice?',
      message:
        'It leaves the app. Mail and notifications that have already gone cannot be taken back.',
      keep: {
        one: 'Withdraw, and keep the file',
        other: 'Withdraw, and keep the files',
      },
      drop: {
        one: 'Withdraw, and delete the file',
        other: 'Withdraw, and delete the files',
      },
    },
    takeOff: {
      question: 'Take this file off the notice?',
      message: 'Nothing changes until you save the correction.',
      keep: 'Take it off, and keep it',
      drop: 'Take it off, and delete it',
    },
    listedUnder: '“%{title}” is in Documents, under %{category}.',
    keptFor: 'Who can open what you keep: %{name}',
    withdrawn: 'Withdrawn',
    readership: 'Who has read it',
    readBy: 'Read by %{read} of %{members}',
    seeUnread: 'See who has not',
    yetToRead: 'Not read yet',
    yetToReadHint:
      'These members have not opened it in the app. Some may have read the mail.',
    allRead: 'Everyone has read it',
  },
  ja: {
    notice: 'お知らせ',
    latest: '最新のお知らせ',
    none: 'お知らせはまだありません',
    noneHint: '事務局からのお知らせがここに表示されます。',
    unread: '未読',
    corrected: '訂正あり',
    correctedAt: '%{time} 訂正',
    from: '発信：%{name}',
    attachments: '添付ファイル',
    new: 'お知らせを作成',
    title: '件名',
    body: '本文',
    attach: 'ファイルを添付',
    attachHint: '%{max}件まで、1件あたり%{size}までです。',
    fileUnder: '「週報・資料」での分類',
    linkFiles: 'メールからログインなしで開く',
    linkFilesHint:
      '%{days}日間有効なリンクを各会員に送ります。メールを転送された方も開けます。',
    linksNeedMail:
      '送信済みのメールにリンクは追加されません。リンクを送るには「宛先の全員にもう一度通知する」を選んでください。',
    send: '今すぐ送信',
    to: '宛先：%{name}',
    toAttenders: '出席者にお知らせを送る',
    audienceHint: {
      committee:
        '委員会のメンバーと事務局だけが読めます。あとから加わった方もアプリで読めます。',
      event:
        '「出席」と回答した方（出席簿の確定後は、実際に出席した方）に届きます。あとから回答した方と事務局も、アプリで読めます。',
    },
    reaches: {
      zero: '現在、該当する方はいません。',
      one: '宛先は1名です。',
      other: '宛先は%{count}名です。',
    },
    toClub: {
      question: '全会員に送信しますか？',
      confirm: '全会員に送信',
      sent: '全会員に送信しました',
    },
    toSome: {
      question: 'この宛先だけに送信しますか？',
      confirm: 'この宛先に送信',
      sent: '送信しました',
    },
    bulletin: {
      send: '週報を送る',
      question: '週報を全会員に送りますか？',
      title: '週報（%{date}）',
      body: '会員各位\n\n%{club}の週報をお届けします。どうぞご覧ください。',
      sentToday: '本日はすでに週報を送信しています。',
    },
    correct: 'お知らせを訂正',
    notifyAgain: '宛先の全員にもう一度通知する',
    notifyAgainHint: '大切な訂正のときに選びます。全員が未読に戻ります。',
    withdraw: 'お知らせを取り下げる',
    withdrawal: {
      question: 'このお知らせを取り下げますか？',
      message:
        'お知らせがアプリから消えます。送信済みのメールや通知は取り消せません。',
      keep: {
        one: 'ファイルを残して取り下げる',
        other: 'ファイルを残して取り下げる',
      },
      drop: {
        one: 'ファイルも削除して取り下げる',
        other: 'ファイルも削除して取り下げる',
      },
    },
    takeOff: {
      question: 'このファイルをお知らせから外しますか？',
      message: '訂正を保存するまでは、何も変わりません。',
      keep: '外して「週報・資料」に残す',
      drop: '外して削除する',
    },
    listedUnder:
      '「%{title}」は、「週報・資料」の「%{category}」に掲載中です。',
    keptFor: '残した場合の公開範囲：%{name}',
    withdrawn: '取り下げました',
    readership: '既読の状況',
    readBy: '%{members}名中%{read}名が既読',
    seeUnread: '未読の会員を見る',
    yetToRead: '未読の会員',
    yetToReadHint:
      'アプリでまだ開いていない会員です。メールで読んだ方も含まれます。',
    allRead: '全員が既読です',
  },
};
