// What the attendance book's import asks, and finds wrong.
export default {
  en: {
    doubts: {
      year: 'Which year is %{value} in? Later dates follow from it. For years further back, choose the earliest',
      writtenYears:
        '%{date} comes after December of the same year. Excel may have filled in the years. Are they right?',
      notADate:
        '“%{value}” has marks, but is not a valid date. Correct the file, or leave those marks out',
      noDate: 'Some marks have no date. Correct the file, or leave them out',
      noName: 'Some marks have no name. Correct the file, or leave them out',
      undatedSheet:
        'This sheet has marks, but no dates that can be read. Correct the file, or leave it out',
      mark: 'What does “%{value}” mean?',
      blank: 'What does a blank mean?',
      whichMember: 'Which member is %{name}?',
      stranger:
        '%{name} is not on the roster. Who is this? A current member must be added there first',
      conflict:
        'The book has %{name} twice, with different marks from %{date} on. Which stand?',
      beforeJoining: '%{name} is in the book before their join date, %{date}',
      afterLeaving: '%{name} has marks after leaving the club, from %{date} on',
      staff:
        '%{name} has marks from %{date} on, but is office staff. If they were a member, correct that on their page first',
      ahead:
        'The meeting of %{date} is still to come, but has marks. Check the year, or leave it out',
      unmarked:
        'Nobody is marked present or absent on %{date}. Was there a meeting?',
      cancelled:
        'The meeting of %{date} was cancelled, but the book has marks for it',
      secondMeeting:
        'The book has %{date} more than once. Was there another meeting that day?',
      whichMeeting: 'Which meeting are the marks of %{date} for?',
      whichLaterMeeting:
        'The book has %{date} more than once. Which meeting is no. %{nth}?',
    },
    choices: {
      inYear: '%{year}',
      sameYear: 'The year offered',
      mdy: 'Month %{month}, day %{day}',
      dmy: 'Day %{day}, month %{month}',
      ignoreYears: 'No, go by the months and days',
      keepYears: 'Yes, keep them',
      member: 'The same person as %{name}',
      offeredMember: 'The member offered',
      former: 'Add as a former member',
      firstMark: 'The first, with “%{mark}”',
      first: 'The first',
      secondMark: 'The second, with “%{mark}”',
      second: 'The second',
      joinsOn: 'A member from %{date}, their first mark',
      joins: 'Members from their first mark',
      joinsWithBookOn: 'A member from %{date}, where their line begins',
      joinsWithBook: 'Members from where their lines begin',
      leavesOn: 'A member until %{date}, their last mark',
      leaves: 'Members until their last mark',
      ignoreMarks: 'Leave those marks out',
      held: 'Yes, import it',
      meeting: '%{title} at %{time}',
      offeredMeeting: 'The meeting offered',
      newMeeting: 'Add a meeting',
    },
    problems: {
      noDates:
        'No dates with people beside them were found. Put names down and dates such as 7/1 across, or the other way round',
      nobody: 'There is nobody to import beside these dates',
      tooManyMarks:
        'The book has more than %{max} different marks, such as “%{value}”. Move remarks out of the dates’ cells',
    },
  },
  ja: {
    doubts: {
      year: '「%{value}」は何年ですか？以降の日付もそれに合わせます（もっと前の年は、いちばん古い年を選ぶと表示されます）',
      writtenYears:
        '同じ年の12月のあとに%{date}があります。Excelが年を自動で補ったようです。年は合っていますか？',
      notADate:
        '「%{value}」の欄に印がありますが、日付として読めません。ファイルを直すか、「取り込まない」を選んでください',
      noDate:
        '日付のない欄に印があります。ファイルを直すか、「取り込まない」を選んでください',
      noName:
        '氏名のない欄に印があります。ファイルを直すか、「取り込まない」を選んでください',
      undatedSheet:
        'このシートには印がありますが、日付を読み取れません。ファイルを直すか、「取り込まない」を選んでください',
      mark: '「%{value}」はどの意味ですか？',
      blank: '空欄はどの意味ですか？',
      whichMember: '「%{name}」はどの会員ですか？',
      stranger:
        '「%{name}」は名簿にありません。どなたですか？在籍中の方は、先に名簿へ追加してください',
      conflict:
        '%{name}さんが2か所にあり、%{date}などの印が違います。どちらを使いますか？',
      beforeJoining: '%{name}さんに、入会日（%{date}）より前の記録があります',
      afterLeaving: '%{name}さんに、退会後の印があります（%{date}から）',
      staff:
        '%{name}さんは事務局職員ですが、%{date}から印があります。会員だった場合は、先に会員のページで区分を訂正してください',
      ahead:
        '%{date}の例会はまだ先ですが、印があります。年を確かめるか、「取り込まない」を選んでください',
      unmarked: '%{date}には出席・欠席の印がありません。例会はありましたか？',
      cancelled: '%{date}の例会は中止になっていますが、出席簿には印があります',
      secondMeeting:
        '%{date}の欄が複数あります。同じ日にもう1回例会がありましたか？',
      whichMeeting: '%{date}の印は、どの例会のものですか？',
      whichLaterMeeting:
        '%{date}の欄が複数あります。%{nth}つ目はどの例会のものですか？',
    },
    choices: {
      inYear: '%{year}年',
      sameYear: '候補の年',
      mdy: '%{month}月%{day}日',
      dmy: '%{month}月%{day}日',
      ignoreYears: 'いいえ、月日だけを使う',
      keepYears: 'はい、そのまま使う',
      member: '%{name}さんと同じ人',
      offeredMember: '候補の会員と同じ人',
      former: '退会者として追加',
      firstMark: '先のもの（%{mark}）',
      first: '先のもの',
      secondMark: 'あとのもの（%{mark}）',
      second: 'あとのもの',
      joinsOn: '最初の印の%{date}から在籍とする',
      joins: '最初の印の日から在籍とする',
      joinsWithBookOn: '欄が始まる%{date}から在籍とする',
      joinsWithBook: '欄が始まる日から在籍とする',
      leavesOn: '最後の印の%{date}まで在籍とする',
      leaves: '最後の印の日まで在籍とする',
      ignoreMarks: 'その印は取り込まない',
      held: 'はい、取り込む',
      meeting: '%{time}の「%{title}」',
      offeredMeeting: '候補の例会',
      newMeeting: '例会を追加',
    },
    problems: {
      noDates:
        '日付と氏名の表が見つかりません。縦に氏名、横に日付（7/1など）、またはその逆に並べてください',
      nobody: 'この日付の表には、取り込む会員がいません',
      tooManyMarks:
        '印の種類が%{max}を超えています（「%{value}」など）。メモは日付の欄の外へ移してください',
    },
  },
};
