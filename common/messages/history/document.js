import documents from '../documents.js';

export default {
  en: {
    did: {
      add: '%{actor} added the document %{title}.',
      change: '%{actor} changed the document %{title}.',
      keep: '%{actor} kept %{title} in Documents when it left its notice.',
      delete: '%{actor} deleted the document %{title}.',
    },
    fields: {
      title: 'Title',
      category: { label: 'Category', values: documents.en.categories },
      fileName: 'File',
      audience: {
        label: 'Who can open it',
        values: {
          club: 'Whole club',
          committee: 'One committee',
          event: 'Those who can see its event',
          notice: 'Readers of its notice',
        },
      },
      committeeId: 'Committee',
      eventId: 'Event',
    },
  },
  ja: {
    did: {
      add: '%{actor}が資料%{title}を追加しました。',
      change: '%{actor}が資料%{title}を変更しました。',
      keep: '%{actor}がお知らせから外れた資料%{title}を「週報・資料」に残しました。',
      delete: '%{actor}が資料%{title}を削除しました。',
    },
    fields: {
      title: '資料名',
      category: { label: '分類', values: documents.ja.categories },
      fileName: 'ファイル',
      audience: {
        label: '公開範囲',
        values: {
          club: '全会員',
          committee: '委員会のみ',
          event: '予定を見られる会員',
          notice: 'お知らせを読める会員',
        },
      },
      committeeId: '委員会',
      eventId: '添付先の予定',
    },
  },
};
