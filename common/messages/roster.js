import clubFields from './clubFields.js';
import cells from './rosterCells.js';
import doubts from './rosterDoubts.js';

export default {
  en: {
    title: 'Import roster',
    formats: 'Excel or CSV',
    start: 'Use the roster you already have',
    startHint:
      'An Excel (.xlsx) or CSV file, with a heading over each column. Only names are needed.',
    promises: {
      preview: 'You see every change before it is saved.',
      blanks: 'A blank cell erases nothing.',
      roles: 'Nobody is made secretariat, or deactivated without your say.',
    },
    choose: 'Choose a file',
    chooseAgain: 'Choose the file again',
    preview: 'Not saved yet',
    verdict: {
      problems: {
        one: '1 problem to fix first',
        other: '%{count} problems to fix first',
      },
      doubts: {
        one: '1 question to answer',
        other: '%{count} questions to answer',
      },
      ready: 'Ready to import',
      same: 'The roster already has all of this',
    },
    fixHint:
      'Leave those lines out, change how the file is read below, or correct it and choose it again.',
    newCommittees: 'New committees: %{names}',
    newFields: 'New fields, which only the secretariat sees: %{names}',
    seats: {
      label: 'The offices and committees in this file',
      add: 'Add them to this year’s',
      present: 'Replace this year’s (%{label})',
      next: 'Replace next year’s (%{label})',
      addHint: 'Nobody loses a seat.',
      replaceHint:
        'In that year, an office or seat that the file does not give ends.',
    },
    seat: '%{name} (%{role})',
    ending: 'Offices and seats that end',
    endingCount: {
      one: '1 office or seat ends.',
      other: '%{count} offices or seats end.',
    },
    missing: 'Members not in the file: %{number}',
    missingHint:
      'They stay members. If someone has left, deactivate them from their page.',
    keepColumns: 'Keep the other columns too',
    keepColumnsHint: 'They become fields that only the secretariat sees.',
    flags: {
      active: { false: 'Has left, and cannot sign in' },
      exemptFromAttendance: {
        true: 'Exempt from attendance',
        false: 'No longer exempt from attendance',
      },
      usuallyAbsent: { true: 'Usually absent' },
      hidePhone: { true: 'Phone hidden from members' },
      hideEmail: { true: 'E-mail hidden from members' },
    },
    people: 'Members in the file',
    outcomes: { created: 'New', updated: 'Changed', unchanged: 'Same' },
    joins: 'Joins committees: %{names}',
    fact: '%{field}: %{value}',
    change: '%{field}: %{before} → %{value}',
    notes: {
      joinsToday: 'No join date is given, so it becomes today',
      namesake:
        'There is already a member of this name. This adds a second person',
      joinMonth: 'The join date has no day, so it becomes the 1st',
      joinsOnLeaving: 'No join date is given, so only their last day counts',
      leftMonth:
        'The leaving date has no day, so they count through that month',
      leftUndated: 'No leaving date is given. To do will ask for it',
      leavesLater: 'The leaving date is still to come. Deactivate them then',
      secondAddress:
        'The cell has more than one e-mail address. Only the first is used',
      secondPhone:
        'The phone numbers are too long to keep together. Only the first is used',
      keepsAddress:
        'An import never changes the address that the secretariat signs in with. Do that when you edit them',
      staysSecretary: 'An import never deactivates the secretariat',
      noRights:
        'An import makes nobody secretariat, and gives no duty. Do that when you edit them',
      staysInactive: 'Deactivated, and stays so',
      lostZero: 'The phone number may have lost its first 0',
    },
    columns: 'Columns',
    column: 'Column %{number}',
    columnQuestion: 'What is in “%{heading}”?',
    import: 'Import',
    confirmTitle: 'Import this roster?',
    counts: '%{created} new, %{updated} changed, %{unchanged} the same.',
    confirmHint:
      'Every active member with an e-mail address will be able to sign in.',
    done: 'Roster imported',
    seeMembers: 'See the members',
    ...cells.en,
    ...doubts.en,
    clubFields: clubFields.en,
  },
  ja: {
    title: '名簿の取り込み',
    formats: 'Excel・CSV',
    start: 'お手元の名簿をそのまま使えます',
    startHint:
      '各列に見出しのあるExcel（.xlsx）またはCSVファイルを選んでください。必須は氏名だけです。',
    promises: {
      preview: '保存する前に、すべての変更を確認できます。',
      blanks: '空欄があっても、登録済みの内容は消えません。',
      roles: '事務局の権限は変えず、確認なしに退会にすることもありません。',
    },
    choose: 'ファイルを選ぶ',
    chooseAgain: 'ファイルを選び直す',
    preview: 'まだ保存していません',
    verdict: {
      problems: {
        one: '修正が必要な箇所が1件あります',
        other: '修正が必要な箇所が%{count}件あります',
      },
      doubts: {
        one: '確認事項が1件あります',
        other: '確認事項が%{count}件あります',
      },
      ready: 'この内容で取り込めます',
      same: 'すべて登録済みです',
    },
    fixHint:
      'その行を取り込まないか、下で読み取り方を変えるか、ファイルを直して選び直してください。',
    newCommittees: '新しく作る委員会：%{names}',
    newFields: '新しく作る項目（事務局のみ閲覧）：%{names}',
    seats: {
      label: 'このファイルの役職・委員会',
      add: '今年度に追加する',
      present: '今年度分を置き換える（%{label}）',
      next: '次年度分を置き換える（%{label}）',
      addHint: '委員会から外れる方はいません。',
      replaceHint: 'ファイルにない役職・所属は、その年度から外れます。',
    },
    seat: '%{name}（%{role}）',
    ending: '外れる役職・委員会',
    endingCount: {
      one: '役職・委員会が1件外れます。',
      other: '役職・委員会が%{count}件外れます。',
    },
    missing: 'ファイルにいない会員：%{number}名',
    missingHint:
      '在籍のままです。退会された方は、その方のページから退会にしてください。',
    keepColumns: 'そのほかの列も残す',
    keepColumnsHint: '事務局だけが見られる項目になります。',
    flags: {
      active: { false: '退会（ログインできません）' },
      exemptFromAttendance: { true: '出席免除', false: '出席免除を解除' },
      usuallyAbsent: { true: 'ふだんは欠席' },
      hidePhone: { true: '電話番号は非公開' },
      hideEmail: { true: 'メールアドレスは非公開' },
    },
    people: 'ファイル内の会員',
    outcomes: { created: '新規', updated: '変更', unchanged: '変更なし' },
    joins: '加わる委員会：%{names}',
    fact: '%{field}：%{value}',
    change: '%{field}：%{before} → %{value}',
    notes: {
      joinsToday: '入会日がないため、本日になります',
      namesake: '同名の会員がいます。別の方として追加します',
      joinMonth: '入会日が年月だけのため、1日とします',
      joinsOnLeaving: '入会日がないため、退会日だけを在籍とします',
      leftMonth: '退会日が年月だけのため、その月までの在籍とします',
      leftUndated: '退会日がありません。あとで「未処理」から入力できます',
      leavesLater:
        '退会日がまだ先のため、在籍とします。その日に退会にしてください',
      secondAddress: 'メールアドレスが複数あります。最初の1つだけを使います',
      secondPhone: '電話番号が長すぎるため、最初の1つだけを使います',
      keepsAddress:
        '事務局の方のログイン用アドレスは、取り込みでは変わりません。会員の編集画面で変更してください',
      staysSecretary: '事務局の方は、取り込みでは退会になりません',
      noRights:
        '事務局の権限や担当は取り込みません。会員の編集画面で設定してください',
      staysInactive: '退会済みのままです',
      lostZero: '電話番号の先頭の0が消えている可能性があります',
    },
    columns: '列の割り当て',
    column: '%{number}列目',
    columnQuestion: '「%{heading}」はどの項目ですか？',
    import: '取り込む',
    confirmTitle: 'この名簿を取り込みますか？',
    counts: '新規%{created}名、変更%{updated}名、変更なし%{unchanged}名。',
    confirmHint:
      '在籍中でメールアドレスのある方は、ログインできるようになります。',
    done: '名簿を取り込みました',
    seeMembers: '会員一覧を見る',
    ...cells.ja,
    ...doubts.ja,
    clubFields: clubFields.ja,
  },
};
