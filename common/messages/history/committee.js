import committees from '../committees.js';

export default {
  en: {
    did: {
      add: '%{actor} added the committee %{name}.',
      change: '%{actor} changed the committee %{name}.',
      retire: '%{actor} retired the committee %{name} from %{retiredOn}.',
      restore: '%{actor} brought back the committee %{name}.',
      delete: '%{actor} deleted the committee %{name}.',
    },
    fields: { name: committees.en.name, sortOrder: committees.en.order },
  },
  ja: {
    did: {
      add: '%{actor}が委員会%{name}を追加しました。',
      change: '%{actor}が委員会%{name}を変更しました。',
      retire: '%{actor}が委員会%{name}を%{retiredOn}付で廃止しました。',
      restore: '%{actor}が委員会%{name}を復活させました。',
      delete: '%{actor}が委員会%{name}を削除しました。',
    },
    fields: { name: committees.ja.name, sortOrder: committees.ja.order },
  },
};
