// The words of the club's own fields. They are part of `roster.js`.
export default {
  en: {
    title: 'The club’s own fields',
    hint: 'Only the secretariat sees these. Fill them in when you edit a member, or by importing a roster.',
    none: 'No fields yet',
    noneHint: 'Add what else you keep, such as a company, a birthday or a fax.',
    name: 'Name of the field',
    nameTaken: 'There is already a field of this name',
    add: 'Add a field',
    rename: 'Rename the field',
    filled: {
      one: 'Filled in for 1 person',
      other: 'Filled in for %{count} people',
    },
    remove: 'Delete %{name}',
    removeQuestion: 'Delete “%{name}”?',
    removeMessage: {
      zero: 'It is filled in for nobody.',
      one: 'What it holds for 1 person is deleted too. This cannot be undone.',
      other:
        'What it holds for %{count} people is deleted too. This cannot be undone.',
    },
  },
  ja: {
    title: 'クラブ独自の項目',
    hint: '事務局だけが見られる項目です。会員の編集画面か、名簿の取り込みで入力します。',
    none: '項目はまだありません',
    noneHint: '勤務先、生年月日、FAXなど、名簿に残したい項目を追加できます。',
    name: '項目名',
    nameTaken: '同じ名前の項目がすでにあります',
    add: '項目を追加',
    rename: '項目名を変更',
    filled: { one: '1名に入力済み', other: '%{count}名に入力済み' },
    remove: '%{name}を削除',
    removeQuestion: '「%{name}」を削除しますか？',
    removeMessage: {
      zero: '入力済みの会員はいません。',
      one: '1名分の入力内容も削除されます。元には戻せません。',
      other: '%{count}名分の入力内容も削除されます。元には戻せません。',
    },
  },
};
