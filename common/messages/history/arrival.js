export default {
  en: {
    did: { undo: '%{actor} undid the arrival of %{member} at %{event}.' },
  },
  ja: {
    did: { undo: '%{actor}が%{event}の%{member}の受付を取り消しました。' },
  },
};
