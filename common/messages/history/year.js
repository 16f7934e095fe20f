export default {
  en: {
    did: {
      prepare: '%{actor} prepared the officers and committees of %{year}.',
      change: '%{actor} saved the officers and committees of %{year}.',
    },
  },
  ja: {
    did: {
      prepare: '%{actor}が%{year}の役員・委員会を準備しました。',
      change: '%{actor}が%{year}の役員・委員会を保存しました。',
    },
  },
};
