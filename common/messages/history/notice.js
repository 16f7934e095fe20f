export default {
  en: {
    did: {
      send: '%{actor} sent the notice %{title}.',
      correct: '%{actor} corrected the notice %{title}.',
      sendAgain: '%{actor} sent the notice %{title} again.',
      delete: '%{actor} withdrew the notice %{title}.',
    },
    fields: {
      title: 'Title',
      body: 'Text',
      attachmentIds: 'Attachments',
      linkFiles: 'Files open from the mail',
      committeeId: 'To the members of',
      eventId: 'To the attenders of',
    },
  },
  ja: {
    did: {
      send: '%{actor}がお知らせ%{title}を送信しました。',
      correct: '%{actor}がお知らせ%{title}を訂正しました。',
      sendAgain: '%{actor}がお知らせ%{title}をもう一度通知しました。',
      delete: '%{actor}がお知らせ%{title}を取り下げました。',
    },
    fields: {
      title: '件名',
      body: '本文',
      attachmentIds: '添付ファイル',
      linkFiles: 'メールから直接開く',
      committeeId: '宛先の委員会',
      eventId: '宛先（予定の出席者）',
    },
  },
};
