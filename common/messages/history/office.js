export default {
  en: {
    did: { change: '%{actor} changed the office of %{member} for %{year}.' },
    fields: { role: 'Office' },
  },
  ja: {
    did: { change: '%{actor}が%{member}の%{year}の役職を変更しました。' },
    fields: { role: '役職' },
  },
};
