import committees from '../committees.js';

export default {
  en: {
    did: {
      add: '%{actor} added the committee %{name}.',
      change: '%{actor} changed the committee %{name}.',
      delete: '%{actor} deleted the committee %{name}.',
    },
    fields: { name: committees.en.name, sortOrder: committees.en.order },
  },
  ja: {
    did: {
      add: '%{actor}が委員会%{name}を追加しました。',
      change: '%{actor}が委員会%{name}を変更しました。',
      delete: '%{actor}が委員会%{name}を削除しました。',
    },
    fields: { name: committees.ja.name, sortOrder: committees.ja.order },
  },
};
