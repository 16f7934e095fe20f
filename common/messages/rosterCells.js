// What a roster's columns hold, and what can be wrong in them. They are part of `roster.js`.
export default {
  en: {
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
      perfectSince:
        'Write the year that it began, such as 2012, or the number of years so far',
      periods:
        'These periods cannot be read. They must be in order, and written as in an exported roster',
      garbled: 'Some characters could not be read. Try another text encoding',
      eitherOfTwo: '%{name} could be more than one person. Who is meant?',
      disagrees:
        'Line %{otherLine} says otherwise for %{name}. If they are one person, that line stands',
      secretariatEmail:
        'This address belongs to %{name}, of the secretariat, and cannot be shared',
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
      seatRole: 'Role on the committee',
      email: 'E-mail',
      phone: 'Phone',
      joinedOn: 'Joined on',
      status: 'Status',
      leftOn: 'Left on',
      exempt: 'Exemption',
      memberNumber: 'Member number',
      perfectSince: 'Perfect attendance since',
      periods: 'Membership history',
      leaves: 'Periods of leave',
      kind: 'Kind',
      clubField: 'The club’s own field',
      ignored: 'Not imported',
    },
  },
  ja: {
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
      perfectSince:
        '2012のように開始年度を入力するか、これまでの年数を入力してください',
      periods:
        '期間を読み取れません。ダウンロードした名簿と同じ書き方で、古い順に入力してください',
      garbled: '読み取れない文字があります。ほかの文字コードをお試しください',
      eitherOfTwo: '%{name}さんに当てはまる方が複数います。どなたですか？',
      disagrees:
        '%{otherLine}行目の%{name}さんと内容が違います。同じ方なら、先の行の内容を使います',
      secretariatEmail:
        '事務局の%{name}さんのアドレスのため、ほかの方とは共用できません',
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
      seatRole: '委員会での役割',
      email: 'メールアドレス',
      phone: '電話番号',
      joinedOn: '入会日',
      status: '区分',
      leftOn: '退会日',
      exempt: '出席免除',
      memberNumber: '会員番号',
      perfectSince: '皆出席の開始年度',
      periods: '在籍履歴',
      leaves: '休会期間',
      kind: '区分',
      clubField: 'クラブ独自の項目',
      ignored: '取り込まない',
    },
  },
};
