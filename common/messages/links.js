export default {
  en: {
    whatNext: {
      unknownLink:
        'Try the link in the club’s newest mail. Links end when your e-mail address changes.',
      noLongerAddressed:
        'The list of those it is for has changed. You need not do anything.',
      eventDeleted: 'You need not reply.',
      pollWithdrawn: 'You need not answer it.',
      noticeWithdrawn: 'If a newer mail has come, please read that one.',
      fileWithdrawn:
        'If a corrected mail has come, use the link in that one. Any new file is also in Tsudoi, under Notices.',
      fileNeedsSignIn: 'Sign in, and you will find it under Notices.',
      linkExpired: 'The file is still in Tsudoi, under Notices.',
    },
    askOffice: 'The secretariat will be glad to help.',
    openApp: 'Open Tsudoi',
    held: 'This meeting has been held, so replies are closed',
    heldHelp:
      'If your attendance needs correcting, please tell the secretariat.',
    poll: {
      kind: 'Date poll',
      about: 'About this poll',
      hint: 'Which dates suit you? Mark each one, then press Send.',
      changeHint:
        'We have your answers. To change one, mark it and press Send.',
      yourMarks: 'Your answers',
      overtaken:
        'Some were changed after you opened that page, and stay as they were changed. Please check them.',
      tooLate: 'Nothing was changed: this poll is over',
      closed:
        'No date has been fixed yet. If your plans have changed, please tell the secretariat.',
      fixed: 'This poll is over. For any question, please ask the secretariat.',
    },
  },
  ja: {
    whatNext: {
      unknownLink:
        'クラブから届いた最新のメールのリンクをお試しください。メールアドレスを変更すると、以前のリンクは使えなくなります。',
      noLongerAddressed: 'ご回答やお手続きの必要はございません。',
      eventDeleted: 'ご回答の必要はございません。',
      pollWithdrawn: 'ご回答の必要はございません。',
      noticeWithdrawn: '新しいメールが届いている場合は、そちらをご覧ください。',
      fileWithdrawn:
        '訂正のメールが届いている場合は、そちらのリンクをお使いください。新しいファイルは、Tsudoiの「お知らせ」でもご覧いただけます。',
      fileNeedsSignIn: 'ログインのうえ、「お知らせ」からご覧ください。',
      linkExpired:
        'ファイルは、引き続きTsudoiの「お知らせ」でご覧いただけます。',
    },
    askOffice: 'ご不明な点は、事務局までお問い合わせください。',
    openApp: 'Tsudoiを開く',
    held: '開催済みのため、回答の受付は終了しました',
    heldHelp: '出欠の記録に訂正がある場合は、事務局までご連絡ください。',
    poll: {
      kind: '日程調整',
      about: 'ご案内',
      hint: '候補日ごとにご都合を選び、「送信する」を押してください。',
      changeHint:
        'ご回答は承っております。変更する場合は、選び直して「送信する」を押してください。',
      yourMarks: '現在のご回答',
      overtaken:
        '画面を開いたあとに変更されたご回答は、そのまま残しています。内容をご確認ください。',
      tooLate: '受付が終了しているため、ご回答は変更されませんでした',
      closed:
        '日程はまだ決まっていません。ご都合が変わった場合は、事務局までご連絡ください。',
      fixed:
        '日程調整は終了しました。ご不明な点は、事務局までお問い合わせください。',
    },
  },
};
