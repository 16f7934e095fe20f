export default {
  en: {
    title: 'Merge, delete or erase',
    final: 'This cannot be undone.',
    counted: '%{label}: %{number}',
    seat: '%{committee} (%{role})',
    seats: 'Seats and offices: %{seats}',
    holdings: {
      records: 'Attendance records',
      replies: 'Replies',
      comments: 'Comments on replies',
      makeups: 'Make-ups',
      makeupDetails: 'Clubs and notes on approved make-ups',
      unapprovedMakeups: 'Make-ups that were not approved',
      leaves: 'Periods of leave',
      polls: 'Polls answered',
      events: 'Events created',
      notices: 'Notices sent',
      reviews: 'Make-ups reviewed',
    },
    delete: {
      label: 'Delete this person',
      hint: 'For someone who was added by mistake',
      question: 'Delete %{name}?',
      refused: '%{name} cannot be deleted',
      goes: 'They leave the roster and every list, and can no longer sign in.',
      authored: 'What they did for the club stays, under the club’s name.',
      history:
        'History keeps their name, but not their contacts. To remove the name too, erase them instead.',
      action: 'Delete for good',
      done: 'Deleted',
    },
    erase: {
      label: 'Erase personal details',
      hint: 'For a former member who asks to be forgotten',
      question: 'Erase %{name}?',
      refused: '%{name} cannot be erased',
      goes: 'Their name, contacts and words are removed everywhere, history included.',
      stays:
        'The club’s past rates stay as they are. Sheets, tallies and reports show an “Erased member”.',
      roster:
        'They leave the roster and cannot be made active again. If they return, add them as someone new.',
      shared:
        'The same address or number is also listed for %{names}, and stays there.',
      mentioned:
        'Their name stays in these. Edit them first, as they cannot be listed afterwards:',
      mention: {
        one: '%{kind}: %{title} (%{date})',
        other: '%{kind}: %{title} (%{count} of them, from %{date})',
      },
      writing: {
        notice: 'Notice',
        event: 'Event',
        poll: 'Poll',
        document: 'Document',
      },
      untouched:
        'What others wrote is searched only for the full name, and not inside files. Backups and files already downloaded are not changed.',
      action: 'Erase for good',
      done: 'Erased',
    },
  },
  ja: {
    title: '統合・削除・消去',
    final: 'この操作は元に戻せません。',
    counted: '%{label}：%{number}件',
    seat: '%{committee}（%{role}）',
    seats: '役職・委員会：%{seats}',
    holdings: {
      records: '出席簿の記録',
      replies: '出欠の回答',
      comments: '回答のコメント',
      makeups: 'メークアップ',
      makeupDetails: '承認済みメークアップの訪問先とメモ',
      unapprovedMakeups: '承認されていないメークアップ',
      leaves: '休会',
      polls: '日程調整の回答',
      events: '作成した予定',
      notices: '送信したお知らせ',
      reviews: '審査したメークアップ',
    },
    delete: {
      label: 'この登録を削除',
      hint: '誤って登録した場合に',
      question: '%{name}さんを削除しますか？',
      refused: '%{name}さんは削除できません',
      goes: '名簿とすべての一覧からなくなり、ログインもできなくなります。',
      authored: 'この方が行ったクラブの事務は、クラブ名義で残ります。',
      history:
        '変更履歴には氏名だけが残り、連絡先は残りません。氏名も消す場合は、削除ではなく個人情報の消去を行ってください。',
      action: '完全に削除する',
      done: '削除しました',
    },
    erase: {
      label: '個人情報を消去',
      hint: '退会した方から求められた場合に',
      question: '%{name}さんの個人情報を消去しますか？',
      refused: '%{name}さんの個人情報は消去できません',
      goes: '氏名、連絡先、ご本人が書いた内容を、変更履歴も含めてすべて消去します。',
      stays:
        'クラブの過去の出席率は変わりません。出席簿や集計には「消去済みの会員」と表示されます。',
      roster:
        '名簿からなくなり、在籍には戻せません。再入会の際は、新しく登録してください。',
      shared:
        '同じ連絡先が「%{names}」にも登録されています。そちらは残ります。',
      mentioned:
        '次の箇所にはお名前が残ります。消去後は一覧にできませんので、先に修正してください。',
      mention: {
        one: '%{kind}：%{title}（%{date}）',
        other: '%{kind}：%{title}（%{date}から%{count}件）',
      },
      writing: {
        notice: 'お知らせ',
        event: '予定',
        poll: '日程調整',
        document: '資料',
      },
      untouched:
        'ほかの方が書いた文章はフルネームだけを検索し、ファイルの中身は調べません。バックアップやダウンロード済みのファイルは変わりません。',
      action: '完全に消去する',
      done: '消去しました',
    },
  },
};
