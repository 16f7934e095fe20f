export default {
  en: {
    did: {
      send: '%{actor} marked the report for %{month} as sent.',
      unsend: '%{actor} marked the report for %{month} as not sent.',
    },
  },
  ja: {
    did: {
      send: '%{actor}が%{month}の月次報告を提出済みにしました。',
      unsend: '%{actor}が%{month}の月次報告を未提出に戻しました。',
    },
  },
};
