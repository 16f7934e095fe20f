export default {
  en: {
    title: 'Notifications',
    channel: 'Meetings and notices',
    denied:
      'Notifications are off, so replies must be made here in the app. Turn them on to reply straight from a notification.',
    openSettings: 'Open settings',
    replyKept:
      'Not sent yet. Your reply is kept: open the app when you are connected, and it will be sent',
    replyOutdated:
      'Not saved: this notification is out of date. Open the app to reply',
    awaitReceipt: 'If no “Saved” follows your press, open the app.',
    pressAgain:
      'If you pressed a button earlier, it was not sent. Press it again here.',
    noneSent:
      'Replies have closed, and this phone sent none. If you have not replied in another way, tell the secretariat.',
    reminders: 'Reminders to reply',
    remindersHint: 'Before a deadline, if you have not replied',
    notices: 'New notices',
    noticesHint: 'You can always read them under Notices',
    alwaysSent: 'Invitations, changes and cancellations cannot be turned off.',
    byMail: 'By e-mail',
    mail: { auto: 'When needed', always: 'Always', never: 'Never' },
    mailHint: {
      auto: 'You get e-mail unless the club can notify your phone at once.',
      always: 'You get e-mail as well as notifications.',
      never:
        'Only sign-in codes are mailed. Open the app often, or you may miss a change.',
    },
    notInBrowser: 'Notifications appear in the phone app, not in a browser.',
  },
  ja: {
    title: '通知の設定',
    channel: '例会のご案内とお知らせ',
    denied:
      '通知がオフのため、出欠はこのアプリを開いてご回答ください。通知をオンにすると、通知からそのまま回答できます。',
    openSettings: '設定を開く',
    replyKept:
      'まだ送信できていません。回答は端末に保存しました。通信できる場所でアプリを開くと送信されます',
    replyOutdated:
      'この通知は古いため、回答を保存できませんでした。アプリを開いてご回答ください',
    awaitReceipt:
      '押した後に確認の通知が届かないときは、アプリを開いてください。',
    pressAgain:
      '前の通知でボタンを押された場合、送信できていません。こちらでもう一度押してください。',
    noneSent:
      '回答期限になりました。この端末からは回答が送信されていません。ほかの方法でも回答されていない場合は、事務局にご連絡ください。',
    reminders: '出欠の再案内',
    remindersHint: '未回答のとき、回答期限の前にお知らせします',
    notices: '新着のお知らせ',
    noticesHint: 'オフでも「お知らせ」で読めます',
    alwaysSent: '開催のご案内、変更、中止の連絡はオフにできません。',
    byMail: 'メールでの受け取り',
    mail: { auto: '必要なとき', always: '常に', never: '受け取らない' },
    mailHint: {
      auto: 'プッシュ通知を送れないときに、メールでお届けします。',
      always: '通知に加えて、メールでもお届けします。',
      never:
        'メールは確認コードのみお送りします。変更を見逃さないよう、こまめにアプリをご確認ください。',
    },
    notInBrowser:
      '通知はスマートフォンのアプリに届きます。ブラウザには表示されません。',
  },
};
