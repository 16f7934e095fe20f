import book from '../book.js';

export default {
  en: {
    did: {
      import:
        '%{actor} imported the attendance book from %{firstOn} to %{lastOn}.',
    },
    fields: book.en.changes,
  },
  ja: {
    did: {
      import: '%{actor}が%{firstOn}から%{lastOn}までの出席簿を取り込みました。',
    },
    fields: book.ja.changes,
  },
};
