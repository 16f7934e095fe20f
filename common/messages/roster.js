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
      roles: 'Nobody is deactivated or made secretariat.',
    },
    choose: 'Choose a file',
    chooseAgain: 'Choose the file again',
    preview: 'Not saved yet',
    verdict: {
      problems: {
        one: '1 problem to fix first',
        other: '%{count} problems to fix first',
      },
      ready: 'Ready to import',
      same: 'The roster already has all of this',
    },
    fixHint:
      'Change how the file is read below, or correct it and choose it again.',
    newCommittees: 'New committees: %{names}',
    people: 'Members in the file',
    outcomes: { created: 'New', updated: 'Changed', unchanged: 'Same' },
    joins: 'Joins committees: %{names}',
    fact: '%{field}: %{value}',
    change: '%{field}: %{before} → %{value}',
    notes: {
      joinsToday: 'No join date is given, so it becomes today',
      namesake:
        'A member of this name has another e-mail address. This adds a second person',
      staysInactive: 'Deactivated, and stays so',
      lostZero: 'The phone number may have lost its first 0',
    },
    columns: 'Columns',
    column: 'Column %{number}',
    columnQuestion: 'What is in “%{heading}”?',
    import: 'Import',
    confirmTitle: 'Import this roster?',
    counts: '%{created} new, %{updated} changed, %{unchanged} the same.',
    confirmHint: 'Everyone with an e-mail address will be able to sign in.',
    done: 'Roster imported',
    seeMembers: 'See the members',
    cellProblem: '%{field} “%{value}”: %{reason}',
    blankProblem: '%{field}: %{reason}',
    problems: {
      noNameColumn:
        'No name column was found. Choose which column has the names, or head it “Name”',
      nobody: 'There are no people under the headings',
      extraCells:
        'This line has more cells than there are headings. Put quotation marks around text with a comma, or add the missing heading',
      date: 'This is not a valid date. Write the year, month and day, such as 2019-07-01',
      dateOrder: 'Which date is %{value}? The others are read the same way',
      rounded:
        'The spreadsheet has rounded this number. Format the column as text and type it again',
      garbled: 'Some characters could not be read. Try another text encoding',
      eitherOfTwo:
        'More than one person is called %{name}, and this line could be either. Give each their own e-mail address, in the file and in the app',
      disagrees:
        'Line %{otherLine} says otherwise for %{name}. Make them agree or, if they are two people, give each an e-mail address',
      secretariatEmail:
        'This address belongs to %{name}, of the secretariat, and cannot be shared. If this is the same person, write the name the same way',
    },
    fields: {
      name: 'Name',
      familyName: 'Family name',
      givenName: 'Given name',
      middleName: 'Middle name',
      suffix: 'Suffix (Jr.)',
      kana: 'Kana',
      familyKana: 'Family kana',
      givenKana: 'Given kana',
      position: 'Position',
      committees: 'Committees',
      email: 'E-mail',
      phone: 'Phone',
      joinedOn: 'Joined on',
      ignored: 'Not imported',
    },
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
      roles: '退会や事務局の権限は変更しません。',
    },
    choose: 'ファイルを選ぶ',
    chooseAgain: 'ファイルを選び直す',
    preview: 'まだ保存していません',
    verdict: {
      problems: {
        one: '修正が必要な箇所が1件あります',
        other: '修正が必要な箇所が%{count}件あります',
      },
      ready: 'この内容で取り込めます',
      same: 'すべて登録済みです',
    },
    fixHint: '下で読み取り方を変えるか、ファイルを直して選び直してください。',
    newCommittees: '新しく作る委員会：%{names}',
    people: 'ファイル内の会員',
    outcomes: { created: '新規', updated: '変更', unchanged: '変更なし' },
    joins: '加わる委員会：%{names}',
    fact: '%{field}：%{value}',
    change: '%{field}：%{before} → %{value}',
    notes: {
      joinsToday: '入会日がないため、本日になります',
      namesake:
        'メールアドレスの違う同名の会員がいます。別の方として追加します',
      staysInactive: '退会済みのままです',
      lostZero: '電話番号の先頭の0が消えている可能性があります',
    },
    columns: '列の割り当て',
    column: '%{number}列目',
    columnQuestion: '「%{heading}」はどの項目ですか？',
    import: '取り込む',
    confirmTitle: 'この名簿を取り込みますか？',
    counts: '新規%{created}名、変更%{updated}名、変更なし%{unchanged}名。',
    confirmHint: 'メールアドレスのある方は、ログインできるようになります。',
    done: '名簿を取り込みました',
    seeMembers: '会員一覧を見る',
    cellProblem: '%{field}「%{value}」：%{reason}',
    blankProblem: '%{field}：%{reason}',
    problems: {
      noNameColumn:
        '氏名の列が見つかりません。氏名の列を選ぶか、見出しを「氏名」にしてください',
      nobody: '見出しの下に会員の行がありません',
      extraCells:
        '見出しよりセルの数が多い行です。カンマを含む文字は引用符（"）で囲むか、足りない見出しを加えてください',
      date: '正しい日付ではありません。2019/7/1のように年月日を入力してください',
      dateOrder: '%{value}はどの日付ですか？ほかの日付も同じ順序で読み取ります',
      rounded:
        '表計算ソフトが番号を丸めています。列の書式を文字列にして入力し直してください',
      garbled: '読み取れない文字があります。ほかの文字コードをお試しください',
      eitherOfTwo:
        '%{name}さんが複数いるため、どなたの行か判断できません。ファイルとアプリの両方で、それぞれのメールアドレスを入力してください',
      disagrees:
        '%{otherLine}行目の%{name}さんと内容が違います。同じ方なら内容をそろえ、別の方ならそれぞれのメールアドレスを入力してください',
      secretariatEmail:
        '事務局の%{name}さんのアドレスのため、共用できません。同じ方なら氏名の表記をそろえてください',
    },
    fields: {
      name: '氏名',
      familyName: '姓',
      givenName: '名',
      middleName: 'ミドルネーム',
      suffix: 'Jr.など',
      kana: 'ふりがな',
      familyKana: '姓のふりがな',
      givenKana: '名のふりがな',
      position: '役職',
      committees: '委員会',
      email: 'メールアドレス',
      phone: '電話番号',
      joinedOn: '入会日',
      ignored: '取り込まない',
    },
  },
};
