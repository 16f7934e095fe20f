export default {
  en: {
    did: {
      add: '%{actor} added the field %{name} to the roster.',
      rename: '%{actor} renamed the field %{nameBefore} to %{name}.',
      delete: '%{actor} deleted the field %{name} from the roster.',
      fill: {
        set: '%{actor} entered %{value} under %{name} for %{member}.',
        cleared: '%{actor} cleared %{valueBefore} under %{name} for %{member}.',
        changed:
          '%{actor} changed %{name} from %{valueBefore} to %{value} for %{member}.',
      },
    },
    fields: { filled: 'People for whom it was filled in' },
  },
  ja: {
    did: {
      add: '%{actor}が名簿に項目%{name}を追加しました。',
      rename:
        '%{actor}が名簿の項目名を%{nameBefore}から%{name}に変更しました。',
      delete: '%{actor}が名簿から項目%{name}を削除しました。',
      fill: {
        set: '%{actor}が%{member}の%{name}に%{value}と入力しました。',
        cleared: '%{actor}が%{member}の%{name}から%{valueBefore}を消しました。',
        changed:
          '%{actor}が%{member}の%{name}を%{valueBefore}から%{value}に変更しました。',
      },
    },
    fields: { filled: '入力済みだった人数' },
  },
};
