export default {
  en: {
    did: {
      add: '%{actor} put %{member} on leave from %{firstOn} to %{lastOn}.',
      delete:
        '%{actor} deleted the leave of %{member} from %{firstOn} to %{lastOn}.',
    },
  },
  ja: {
    did: {
      add: '%{actor}が%{member}の休会（%{firstOn}〜%{lastOn}）を登録しました。',
      delete:
        '%{actor}が%{member}の休会（%{firstOn}〜%{lastOn}）を削除しました。',
    },
  },
};
