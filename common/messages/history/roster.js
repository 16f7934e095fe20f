export default {
  en: {
    did: { import: '%{actor} imported a roster.' },
    fields: { added: 'People added', changed: 'People updated' },
  },
  ja: {
    did: { import: '%{actor}が名簿を取り込みました。' },
    fields: { added: '追加した人数', changed: '更新した人数' },
  },
};
