import event from './event.js';

export default {
  en: {
    did: {
      add: {
        one: '%{actor} created the series %{title}, with 1 meeting on %{firstOn}.',
        other:
          '%{actor} created the series %{title}, with %{count} meetings from %{firstOn} to %{lastOn}.',
      },
      change:
        '%{actor} changed %{count} meetings of %{title}, from %{firstOn} to %{lastOn}.',
      cancel:
        '%{actor} cancelled %{count} meetings of %{title}, from %{firstOn} to %{lastOn}.',
      restore:
        '%{actor} restored %{count} meetings of %{title}, from %{firstOn} to %{lastOn}.',
      delete:
        '%{actor} deleted %{count} meetings of %{title}, from %{firstOn} to %{lastOn}.',
    },
    fields: event.en.fields,
  },
  ja: {
    did: {
      add: {
        one: '%{actor}が%{firstOn}の%{title}1回分を一括作成しました。',
        other:
          '%{actor}が%{firstOn}から%{lastOn}までの%{title}%{count}回分を一括作成しました。',
      },
      change:
        '%{actor}が%{firstOn}から%{lastOn}までの%{title}%{count}回分を変更しました。',
      cancel:
        '%{actor}が%{firstOn}から%{lastOn}までの%{title}%{count}回分を中止しました。',
      restore:
        '%{actor}が%{firstOn}から%{lastOn}までの%{title}%{count}回分の中止を取り消しました。',
      delete:
        '%{actor}が%{firstOn}から%{lastOn}までの%{title}%{count}回分を削除しました。',
    },
    fields: event.ja.fields,
  },
};
