export default {
  en: {
    title: 'Leave of absence',
    hint: 'During leave a member gets no reminders, and is excused on attendance sheets that are not yet closed.',
    add: 'Add leave',
    addAnyway: 'Add it anyway',
    entered: 'Already entered: %{period}',
    onLeave: 'On leave',
    remove: 'Delete the leave of %{period}',
    removeQuestion: 'Delete this leave?',
    removeMessage: '%{period}. Meetings already closed stay as they are.',
  },
  ja: {
    title: '休会',
    hint: '休会中は再案内を送らず、未確定の出席簿では公欠になります。',
    add: '休会を登録',
    addAnyway: '重ねて登録する',
    entered: '登録済み：%{period}',
    onLeave: '休会中',
    remove: '%{period}の休会を削除',
    removeQuestion: 'この休会を削除しますか？',
    removeMessage: '%{period}。確定済みの出欠は変わりません。',
  },
};
