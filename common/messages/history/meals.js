export default {
  en: {
    did: { edit: '%{actor} updated the meals for %{event}.' },
    fields: {
      extra: 'Number of extra meals',
      ordered: 'Number of meals ordered',
    },
  },
  ja: {
    did: { edit: '%{actor}が%{event}の食数を更新しました。' },
    fields: { extra: '追加の食事', ordered: '注文数' },
  },
};
