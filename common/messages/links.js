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
  },
};
