import documents from '../documents.js';

export default {
  en: {
    did: {
      add: '%{actor} added the document %{title}.',
      delete: '%{actor} deleted the document %{title}.',
    },
    fields: {
      title: 'Title',
      category: { label: 'Category', values: documents.en.categories },
      fileName: 'File',
    },
  },
  ja: {
    did: {
      add: '%{actor}が資料%{title}を追加しました。',
      delete: '%{actor}が資料%{title}を削除しました。',
    },
    fields: {
      title: '資料名',
      category: { label: '分類', values: documents.ja.categories },
      fileName: 'ファイル',
    },
  },
};
