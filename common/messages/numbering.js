export default {
  en: {
    number: 'Meeting number',
    numberHint: 'It is shown with the name, such as “No. 2411”.',
    first: 'First meeting’s number',
    firstHint:
      'The others follow in order, and an unticked date takes no number.',
    follows:
      'The last before it is No. %{number}, on %{day}. Clear this for no number.',
    renumber: 'Renumber the following meetings too',
    renumberHint: 'No message is sent about a change of number.',
    givesUp: 'It gives up its number, and the meetings after it close the gap.',
    renumbered: {
      one: '1 meeting is renumbered, with no message about it.',
      other: '%{count} meetings are renumbered, with no message about it.',
    },
    label: 'Number',
    value: { one: 'No. 1', other: 'No. %{count}' },
  },
  ja: {
    number: '回数',
    numberHint: '名称の前に「第2411回」のように表示されます。',
    first: '初回の回数',
    firstHint:
      '第2411回なら「2411」と入力します。以降は開催日の順に付け、チェックを外した日は数えません。',
    follows:
      '直前は%{day}の第%{number}回です。回数を付けない場合は空欄にしてください。',
    renumber: '以降の回数も振り直す',
    renumberHint: '回数の変更は、会員には通知しません。',
    givesUp: 'この回は回数に数えず、以降の回数を繰り上げます。',
    renumbered: {
      one: '1回分の回数を振り直します。回数の変更は通知しません。',
      other: '%{count}回分の回数を振り直します。回数の変更は通知しません。',
    },
    label: '回数',
    value: { one: '第1回', other: '第%{count}回' },
  },
};
