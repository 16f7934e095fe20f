export default {
  en: {
    did: {
      add: '%{actor} added the visitor %{name} to %{event}.',
      edit: '%{actor} edited the visitor %{visitor} at %{event}.',
      delete: '%{actor} removed the visitor %{name} from %{event}.',
    },
    fields: { name: 'Name', club: 'Club', paid: 'Paid' },
  },
  ja: {
    did: {
      add: '%{actor}が%{event}にビジター%{name}を追加しました。',
      edit: '%{actor}が%{event}のビジター%{visitor}を変更しました。',
      delete: '%{actor}が%{event}のビジター%{name}を削除しました。',
    },
    fields: { name: '氏名', club: '所属クラブ', paid: '支払い済み' },
  },
};
